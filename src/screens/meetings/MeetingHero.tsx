import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@components/buttons/Button';
import { Hero } from '@components/common/Hero';
import { formatMeetingTime, meetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { isOpenMeeting, meetingStatusAt } from '@domain/meetings/status';
import { useTask } from '@hooks/useAction';
import { useAgenda } from '@hooks/useAgenda';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoardTimeZone, useCommittees } from '@hooks/useBoard';
import { useAttendance } from '@hooks/useMeetings';
import { useNow } from '@hooks/useNow';

const NOT_LOADED = '–';

export type MeetingHeroProps = { meeting: Meeting };

export function MeetingHero({ meeting }: MeetingHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run } = useTask();
  const { id: meetingId, timeZone, videoUrl } = meeting;
  const boardZone = useBoardTimeZone();
  const committee = useCommittees().data?.find(
    ({ id }) => id === meeting.committeeId,
  );
  const accepted = useAttendance(meetingId).data?.filter(
    ({ rsvp }) => rsvp === 'yes',
  );
  const agenda = useAgenda(meetingId).data;
  const { day, hours } = meetingTime(meeting, boardZone);
  const openAttendees = (): void =>
    navigation.navigate('Attendees', { meetingId });

  return (
    <Hero
      status={t(`meetings.status.${meetingStatusAt(meeting, useNow())}`)}
      title={meeting.title}
      subtitle={meeting.committeeId ? committee?.name : t('common.wholeBoard')}
      facts={[
        { icon: CalendarDays, text: day },
        { icon: Clock, text: hours },
        {
          icon: Globe,
          text:
            timeZone === boardZone
              ? null
              : formatMeetingTime(meeting, timeZone, timeZone),
        },
        { icon: MapPin, text: meeting.location },
      ]}
      figures={[
        {
          label: t('meetings.figures.invited'),
          value: meeting.attendeeIds.length,
          onPress: openAttendees,
        },
        {
          label: t('meetings.figures.accepted'),
          value: accepted?.length ?? NOT_LOADED,
          tone: 'green',
          onPress: openAttendees,
        },
        {
          label: t('meetings.figures.items'),
          value: agenda?.length ?? NOT_LOADED,
          onPress: () => navigation.navigate('Agenda', { meetingId }),
        },
      ]}
    >
      {videoUrl && isOpenMeeting(meeting) ? (
        <Button
          compact
          variant="onNavy"
          icon={Video}
          label={t('meetings.joinByVideo')}
          onPress={() => run(() => Linking.openURL(videoUrl))}
        />
      ) : null}
    </Hero>
  );
}
