import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import { RSVPS, type Meeting } from '@domain/meetings/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useAttendance } from '@hooks/useMeetings';

export type AttendeesSectionProps = { meeting: Meeting };

export function AttendeesSection({
  meeting,
}: AttendeesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: attendance = [] } = useAttendance(meeting.id);
  const tally = RSVPS.flatMap(rsvp => {
    const total = attendance.filter(answer => answer.rsvp === rsvp).length;
    return total > 0 ? [t(`meetings.rsvp.tally.${rsvp}`, { total })] : [];
  });
  return (
    <Section title={t('meetings.attendees.title')}>
      <RowCard
        icon={Users}
        title={t('meetings.attendees.people', {
          count: meeting.attendeeIds.length,
        })}
        detail={tally.join(' · ')}
        onPress={() =>
          navigation.navigate('Attendees', { meetingId: meeting.id })
        }
      />
    </Section>
  );
}
