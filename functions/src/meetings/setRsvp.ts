import * as contracts from '@domain/meetings/contracts';
import { takesAnswers } from '@domain/meetings/rsvp';
import { boardAction } from '../core/action';
import { notFound } from '../core/Reader';
import { onMeeting, wrongState } from './meetingRules';
import { storeRsvp } from './storeMeeting';

/** An administrator answers for an attendee, before or after the deadline. */
export const setRsvp = boardAction(contracts.setRsvp, {
  ...onMeeting,
  audit: ({ target, input }) => ({
    title: target.title,
    aboutUserId: input.userId,
  }),
  run({ work, target: meeting, input: { userId, rsvp } }) {
    if (!takesAnswers(meeting)) throw wrongState(meeting, work.now);
    if (!meeting.attendeeIds.includes(userId)) throw notFound();
    storeRsvp(work, meeting, userId, rsvp);
  },
});
