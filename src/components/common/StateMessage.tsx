import type { ReactElement } from 'react';
import { Button } from '@components/buttons/Button';
import type { Tone } from '@theme/colors';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { RowCard } from './RowCard';
import { Text } from './Text';

export type StateMessageProps = {
  icon: Glyph;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** One row, for a section of a page. */
  compact?: boolean;
};

/** What stands where there is nothing to show: empty, failed or not saved. */
export function StateMessage({
  icon,
  title,
  hint,
  tone = 'navy',
  action,
  compact,
}: StateMessageProps): ReactElement {
  const button = action && <Button variant="outlined" compact {...action} />;
  if (compact)
    return (
      <RowCard compact icon={icon} tone={tone} title={title} detail={hint}>
        {button}
      </RowCard>
    );
  return (
    <Stack align="center" padding="lg">
      <IconTile icon={icon} tone={tone} size={65} />
      <Stack gap="xs">
        <Text variant="bar" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="secondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {button}
    </Stack>
  );
}
