import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import { daysUntil } from '@domain/home/days';
import { meetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import type { Instant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoardTimeZone } from '@hooks/useBoard';
import { BookProgress } from '@screens/reader/BookProgress';
import type { Live } from '@typings/live';

export type NextMeetingSectionProps = {
  next: Live<Meeting | null>;
  now: Instant;
};

export function NextMeetingSection({
  next,
  now,
}: NextMeetingSectionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const zone = useBoardTimeZone();

  function countdownTo(meeting: Meeting): string {
    if (meetingStatusAt(meeting, now) === 'in_progress')
      return t('home.next.underWay');
    const count = daysUntil(meeting.startAt, now);
    return count === 0
      ? t('home.next.today')
      : t('home.next.inDays', { count });
  }

  return (
    <Section title={t('home.next.title')}>
      <Loaded
        compact
        live={next}
        empty={{
          icon: CalendarDays,
          title: t('home.next.none'),
          hint: t('home.next.noneHint'),
        }}
      >
        {meeting => (
          <Hero
            testID="next-meeting"
            status={countdownTo(meeting)}
            title={meeting.title}
            facts={[
              { icon: CalendarDays, text: meetingTime(meeting, zone).day },
              { icon: Clock, text: meetingTime(meeting, zone).hours },
              { icon: MapPin, text: meeting.location },
              {
                icon: Video,
                text:
                  !meeting.location && meeting.videoUrl
                    ? t('meetings.byVideo')
                    : null,
              },
            ]}
            onPress={() => navigate('Meeting', { meetingId: meeting.id })}
          >
            <BookProgress meeting={meeting} />
          </Hero>
        )}
      </Loaded>
    </Section>
  );
}
