import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { IconButton } from '@components/buttons/IconButton';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';

export type StepperProps = {
  status: string;
  detail?: string | false;
  /** From 0; null before the first step. */
  current: number | null;
  count: number;
  labels: { previous: string; next: string };
  onStep(index: number): void;
};

/** Says where the reader is among changes or matches, and steps through them in a circle. */
export function Stepper({
  status,
  detail,
  current,
  count,
  labels,
  onStep,
}: StepperProps): ReactElement {
  return (
    <Inline>
      <Stack grow gap="none" role="status" aria-live="polite">
        <Text variant="strong">{status}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        variant="tinted"
        icon={ChevronUp}
        label={labels.previous}
        disabled={count === 0}
        onPress={() => onStep(((current ?? 0) + count - 1) % count)}
      />
      <IconButton
        variant="gold"
        icon={ChevronDown}
        label={labels.next}
        disabled={count === 0}
        onPress={() => onStep(((current ?? -1) + 1) % count)}
      />
    </Inline>
  );
}
