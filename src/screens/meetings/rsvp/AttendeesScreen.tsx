import BellRing from 'lucide-react-native/icons/bell-ring';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Figures } from '@components/common/Figures';
import { LiveList } from '@components/common/LiveList';
import { Text } from '@components/common/Text';
import { remindAttendees } from '@domain/meetings/contracts';
import { RSVPS, type Meeting, type Rsvp } from '@domain/meetings/records';
import { isRsvpOpen, takesAnswers } from '@domain/meetings/rsvp';
import { useAction } from '@hooks/useAction';
import { useColleagues, useNameOf } from '@hooks/useDirectory';
import { useAttendance, useMeeting } from '@hooks/useMeetings';
import { useNow } from '@hooks/useNow';
import { useIsAdmin } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { Live } from '@typings/live';
import type { ScreenProps } from '@typings/routes';
import { useReminder } from '@screens/shared/useReminder';
import { allLive, mapLive } from '@utils/live';
import { RSVP_TONES } from '../tones';
import { AttendeeRow, type Attendee } from './AttendeeRow';

function useAttendees(meeting: Meeting): Live<Attendee[]> {
  const nameOf = useNameOf();
  const parts = allLive({
    answers: useAttendance(meeting.id),
    cards: useColleagues(),
  });
  return mapLive(parts, ({ answers, cards }) =>
    meeting.attendeeIds
      .map(id => ({
        id,
        name: nameOf(id),
        card: cards.find(({ userId }) => userId === id),
        rsvp: answers.find(({ userId }) => userId === id)?.rsvp ?? 'pending',
      }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  );
}

function RemindButton({
  meetingId,
  count,
}: {
  meetingId: string;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const remind = useAction(remindAttendees);
  const reminder = useReminder(
    () => remind({ meetingId }),
    t('meetings.remind.message', { count }),
  );
  return (
    <Button icon={BellRing} label={t('common.reminder.action')} {...reminder} />
  );
}

function Attendees({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const attendees = useAttendees(meeting);
  const editable = useIsAdmin() && takesAnswers(meeting);
  const countOf = (rsvp: Rsvp): number =>
    attendees.data?.filter(attendee => attendee.rsvp === rsvp).length ?? 0;
  const canRemind =
    isRsvpOpen(meeting, useNow()) && editable && countOf('pending') > 0;

  const tally = attendees.data && meeting.publishedAt !== null && (
    <>
      <Figures
        figures={RSVPS.map(rsvp => ({
          label: t(`meetings.rsvp.answers.${rsvp}`),
          value: countOf(rsvp),
          tone: RSVP_TONES[rsvp],
        }))}
      />
      {editable && (
        <Text variant="detail" color="secondary">
          {t('meetings.attendees.adminHint')}
        </Text>
      )}
    </>
  );

  return (
    <Page
      title={t('meetings.attendees.title')}
      subtitle={meeting.title}
      footer={
        canRemind && (
          <RemindButton meetingId={meeting.id} count={countOf('pending')} />
        )
      }
    >
      <LiveList
        live={attendees}
        header={tally}
        empty={{ icon: Users, title: t('meetings.attendees.empty') }}
        renderItem={attendee => (
          <AttendeeRow
            meeting={meeting}
            attendee={attendee}
            editable={editable}
          />
        )}
      />
    </Page>
  );
}

export function AttendeesScreen({
  route,
}: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('meetings.attendees.title')}
      live={useMeeting(route.params.meetingId)}
    >
      {meeting => <Attendees meeting={meeting} />}
    </PageWhenLoaded>
  );
}
