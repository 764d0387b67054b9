import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import {
  CHOICES,
  type Resolution,
  type Tally,
} from '@domain/decisions/records';
import { isWritten } from '@domain/decisions/voting';
import { deviceTimeZone, formatInstant } from '@domain/time';
import { useBoard, useCommittees } from '@hooks/useBoard';
import { useMeeting } from '@hooks/useMeetings';
import { useNow } from '@hooks/useNow';
import { choiceTag, standingOf } from './standing';

export type ResolutionHeroProps = { resolution: Resolution; tally?: Tally };

export function ResolutionHero({
  resolution,
  tally,
}: ResolutionHeroProps): ReactElement {
  const { t } = useTranslation();
  const { title, threshold, deadline, closedAt } = resolution;
  const meeting = useMeeting(resolution.meetingId).data;
  const { committeeId } = meeting ?? resolution;
  const board = useBoard().data;
  const committee = useCommittees().data?.find(({ id }) => id === committeeId);
  const end = closedAt ?? deadline;

  return (
    <Hero
      testID="resolution-hero"
      status={standingOf(resolution, useNow()).label}
      title={title}
      subtitle={isWritten(resolution) ? t('decisions.written') : null}
      facts={[
        { icon: CalendarDays, text: meeting?.title },
        {
          icon: Users,
          text: meeting ? null : (committeeId ? committee : board)?.name,
        },
        { icon: Scale, text: t(`decisions.thresholds.${threshold}`) },
        {
          icon: Clock,
          text: end
            ? t(closedAt ? 'decisions.closed' : 'decisions.closes', {
                time: formatInstant(end, 'dateTimeWithZone', deviceTimeZone()),
              })
            : null,
        },
      ]}
      figures={
        tally &&
        CHOICES.map(choice => ({
          ...choiceTag(choice),
          value: tally[choice],
        }))
      }
    />
  );
}
