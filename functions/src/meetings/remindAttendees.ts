import * as contracts from '@domain/meetings/contracts';
import { isRsvpOpen } from '@domain/meetings/rsvp';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { remindUnanswered } from './invitations';
import { onMeeting } from './meetingRules';

export const remindAttendees = boardAction(contracts.remindAttendees, {
  ...onMeeting,
  run({ work, target: meeting }) {
    if (!isRsvpOpen(meeting, work.now))
      throw new Refusal(t('meetings.errors.rsvpClosed'));
    return remindUnanswered(work, meeting);
  },
});
