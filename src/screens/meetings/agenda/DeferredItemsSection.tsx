import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { carryAgendaItem } from '@domain/meetings/contracts';
import { formatMinutes } from '@domain/meetings/timetable';
import { formatInstant } from '@domain/time';
import { useAction, useTask } from '@hooks/useAction';
import { useDeferredItems } from '@hooks/useAgenda';
import type { TimelineProps } from './Timeline';

export function DeferredItemsSection({
  meeting,
  items,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useTask();
  const carry = useAction(carryAgendaItem);
  const offers = useDeferredItems(meeting, items);
  if (offers.length === 0) return null;
  return (
    <Section title={t('meetings.deferred.title')}>
      <RowGroup>
        {offers.map(({ item, from }) => (
          <Row
            compact
            key={item.id}
            icon={CalendarClock}
            tone="gold"
            title={item.title}
            detail={t('meetings.deferred.from', {
              length: formatMinutes(item.minutes),
              date: formatInstant(from.startAt, 'date'),
            })}
            control={
              <IconButton
                variant="tinted"
                icon={Plus}
                disabled={busy}
                label={t('meetings.deferred.add', { title: item.title })}
                onPress={() =>
                  run(() =>
                    carry({ meetingId: meeting.id, deferredItemId: item.id }),
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
