import type { RowProps } from '@components/common/Row';
import { Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { Engagement } from '@domain/reader/engagement';
import { pageRanges } from '@domain/reader/reading';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';

/** The parts of a row that say how far one person has read one version. */
export function engagementRow(
  { reading, readEarlier }: Engagement,
  pageCount: number,
): Pick<RowProps, 'tag' | 'children'> {
  if (!reading)
    return {
      tag: readEarlier ? (
        <Tag tone="gold" label={t('reader.engagement.readEarlier')} />
      ) : (
        <Tag tone="grey" label={t('reader.notOpened')} />
      ),
    };
  const { pages, percent, lastOpenedAt, secondsSpent } = reading;
  const label = t('reader.percentRead', { percent });
  return {
    tag: <Tag tone={percent === 100 ? 'green' : 'navy'} label={label} />,
    children: (
      <Stack gap="xs">
        <Meter fraction={percent / 100} label={label} tone="green" />
        <Text variant="detail" color="secondary">
          {t('reader.engagement.pagesViewed', {
            count: pages.length,
            ranges: pageRanges(pages),
            pageCount,
          })}{' '}
          ·{' '}
          {t('reader.engagement.minutes', {
            count: Math.max(1, Math.round(secondsSpent / 60)),
          })}
        </Text>
        <Text variant="detail" color="secondary">
          {t('reader.engagement.lastOpened', {
            time: formatInstant(lastOpenedAt, 'dateTime'),
          })}
        </Text>
      </Stack>
    ),
  };
}
