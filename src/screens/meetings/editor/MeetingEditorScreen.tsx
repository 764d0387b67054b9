import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { detailsOf } from '@domain/meetings/details';
import { blankMeeting, nextMeetingLike } from '@domain/meetings/suggestions';
import { useBoard } from '@hooks/useBoard';
import { useMeeting } from '@hooks/useMeetings';
import { useServices } from '@hooks/useServices';
import { useUserId } from '@hooks/useSession';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { MeetingForm } from './MeetingForm';

export function MeetingEditorScreen({
  route,
}: ScreenProps<'MeetingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { meetingId, duplicateOf } = route.params;
  const { clock } = useServices();
  const userId = useUserId();
  const board = useBoard();
  const meeting = useMeeting(meetingId ?? duplicateOf ?? null);

  if (!meetingId && !duplicateOf) {
    return (
      <PageWhenLoaded title={t('meetings.editor.new')} live={board}>
        {({ timeZone }) => (
          // Whoever calls a committee's meeting usually attends it.
          <MeetingForm
            initial={{
              ...blankMeeting(timeZone, clock.now()),
              guestUserIds: [userId],
            }}
          />
        )}
      </PageWhenLoaded>
    );
  }
  return (
    <PageWhenLoaded title={t('meetings.meeting')} live={meeting}>
      {stored =>
        duplicateOf ? (
          <MeetingForm
            initial={nextMeetingLike(stored, clock.now())}
            copyAgendaFrom={stored}
          />
        ) : (
          <MeetingForm initial={detailsOf(stored)} editing={stored} />
        )
      }
    </PageWhenLoaded>
  );
}
