import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { currentItem, nextItem, timeUsedAt } from '@domain/meetings/agenda';
import type { AgendaItem } from '@domain/meetings/records';
import { formatMinutes, minutesLate } from '@domain/meetings/timetable';
import { MINUTE, type Instant } from '@domain/time';
import { useNow } from '@hooks/useNow';
import type { TimelineProps } from './Timeline';

function PaceTag({ late }: { late: number }): ReactElement {
  const { t } = useTranslation();
  const length = formatMinutes(Math.abs(late));
  if (late > 0)
    return <Tag tone="red" label={t('meetings.live.late', { length })} />;
  return (
    <Tag
      tone="green"
      label={
        late < 0
          ? t('meetings.live.ahead', { length })
          : t('meetings.live.onTime')
      }
    />
  );
}

function TimeUsed({
  item,
  now,
}: {
  item: AgendaItem;
  now: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const used = timeUsedAt(item, now) / MINUTE;
  const over = used > item.minutes;
  const label = t('meetings.live.used', {
    used: Math.floor(used),
    allotted: item.minutes,
  });
  return (
    <Stack gap="sm">
      <Meter
        fraction={used / item.minutes}
        label={label}
        tone={over ? 'red' : 'gold'}
      />
      <Text variant="detailStrong" color={over ? 'redText' : 'secondary'}>
        {label}
      </Text>
    </Stack>
  );
}

/** Where a meeting in progress stands: the current item, its time used, and how late it runs. */
export function NowCard({ meeting, items }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const current = currentItem(items);
  const item = current ?? nextItem(items);
  if (!item)
    return (
      <Card stripe="green" testID="now-card">
        <Text variant="title">{t('meetings.live.finished')}</Text>
      </Card>
    );
  return (
    <Card stripe="gold" testID="now-card">
      <Inline wrap justify="space-between">
        <Text variant="label" color="goldText">
          {t(current ? 'meetings.live.now' : 'meetings.live.next', {
            position: item.position,
            total: items.length,
          })}
        </Text>
        <PaceTag late={minutesLate(meeting, items, now)} />
      </Inline>
      <Text variant="heading" aria-live="polite">
        {item.title}
      </Text>
      {current && <TimeUsed item={current} now={now} />}
    </Card>
  );
}
