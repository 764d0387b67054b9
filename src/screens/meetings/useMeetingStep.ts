import { useTranslation } from 'react-i18next';
import {
  cancelMeeting,
  endMeeting,
  publishMeeting,
  startMeeting,
} from '@domain/meetings/contracts';
import type { Meeting } from '@domain/meetings/records';
import type { MeetingStep } from '@domain/meetings/status';
import { formatInstant, HOUR } from '@domain/time';
import { useTask } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';

const CONTRACTS = {
  publish: publishMeeting,
  start: startMeeting,
  end: endMeeting,
  cancel: cancelMeeting,
};

/** Moves a meeting to its next state. None of the steps can be undone, so each asks first. */
export function useMeetingStep(meeting: Meeting): {
  busy: boolean;
  take(step: MeetingStep): void;
} {
  const { t } = useTranslation();
  const { call, clock } = useServices();
  const { run, busy } = useTask();

  function messageFor(step: MeetingStep): string {
    if (step === 'publish' && meeting.startAt <= clock.now())
      return t('meetings.startsInPast.message');
    if (step === 'start' && meeting.startAt > clock.now() + HOUR)
      return t('meetings.steps.start.earlyMessage', {
        start: formatInstant(meeting.startAt, 'dateTime'),
      });
    if (step === 'cancel' && meeting.status === 'draft')
      return t('meetings.steps.cancel.draftMessage');
    return t(`meetings.steps.${step}.message`);
  }

  return {
    busy,
    take: step =>
      run(() => call(CONTRACTS[step], { meetingId: meeting.id }), {
        ask: {
          title: t(`meetings.steps.${step}.question`),
          message: messageFor(step),
          confirmLabel: t(`meetings.steps.${step}.action`),
          cancelLabel: t('meetings.steps.notNow'),
          destructive: step === 'cancel',
        },
        done: t(`meetings.steps.${step}.done`),
      }),
  };
}
