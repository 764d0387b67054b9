import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Text } from '@components/common/Text';
import type { Meeting } from '@domain/meetings/records';
import { useBookPercent } from '@hooks/useBoardBook';

export type BookProgressProps = { meeting: Meeting };

/** The reading bar on a navy hero. */
export function BookProgress({ meeting }: BookProgressProps): ReactNode {
  const { t } = useTranslation();
  const percent = useBookPercent(meeting.id);
  if (percent === null) return null;
  return (
    <Stack gap="xs">
      <Inline justify="space-between">
        <Text variant="caption" color="onNavyMuted">
          {t('reader.book.title')}
        </Text>
        <Text variant="captionStrong" color="onNavy">
          {t('reader.percentRead', { percent })}
        </Text>
      </Inline>
      <Meter
        onNavy
        fraction={percent / 100}
        label={t('reader.book.progress')}
      />
    </Stack>
  );
}
