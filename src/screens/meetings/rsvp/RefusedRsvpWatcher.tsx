import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useRefusedAnswer } from '@hooks/useRsvp';

/** Tells the person, on whatever screen, that a queued RSVP came too late, and then drops it. */
export function RefusedRsvpWatcher(): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const openBoard = useOpenBoard();
  const refused = useRefusedAnswer();

  const tell = useEffectEvent(async () => {
    if (!refused) return;
    const { answer, meeting, discard } = refused;
    const invited = meeting?.attendeeIds.includes(answer.userId);
    const wantsMeeting = await confirm({
      title: t('meetings.rsvp.refused.title'),
      message: invited
        ? t('meetings.rsvp.refused.late', {
            title: meeting?.title,
            answer: t(`meetings.rsvp.answers.${answer.rsvp}`),
          })
        : t('meetings.rsvp.refused.uninvited'),
      confirmLabel: t(meeting ? 'meetings.rsvp.refused.open' : 'common.done'),
      cancelLabel: t('common.close'),
    });
    await discard();
    if (wantsMeeting && meeting)
      openBoard(meeting.boardId, {
        name: 'Meeting',
        params: { meetingId: meeting.id },
      });
  });
  useEffect(() => {
    void tell();
  }, [refused?.answer]);

  return null;
}
