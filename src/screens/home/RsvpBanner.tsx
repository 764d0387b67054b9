import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import type { Meeting } from '@domain/meetings/records';
import { isRsvpOpen } from '@domain/meetings/rsvp';
import { formatInstant, type Instant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMyAnswers } from '@hooks/useDiary';

export type RsvpBannerProps = { meetings: Meeting[]; now: Instant };

export function RsvpBanner({
  meetings,
  now,
}: RsvpBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const answers = useMyAnswers(
    meetings.filter(meeting => isRsvpOpen(meeting, now)),
  );
  const meetingId = answers.find(({ rsvp }) => rsvp === 'pending')?.meetingId;
  const meeting = meetings.find(({ id }) => id === meetingId);
  if (!meeting) return null;
  const { id, title, rsvpDeadline, startAt } = meeting;
  return (
    <Banner
      tone="gold"
      icon={CalendarCheck}
      title={t('home.rsvp.title')}
      text={t(rsvpDeadline ? 'home.rsvp.closes' : 'home.rsvp.open', {
        title,
        date: formatInstant(rsvpDeadline ?? startAt, 'dateTime'),
      })}
      onPress={() => navigate('Meeting', { meetingId: id })}
    />
  );
}
