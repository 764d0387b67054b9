import type { Meeting } from '@domain/meetings/records';
import { isRsvpOpen } from '@domain/meetings/rsvp';
import { meetingStatusAt } from '@domain/meetings/status';
import type { Sweep } from '../core/area';
import { database, type SelectionOf } from '../core/Reader';
import { transact, type Work } from '../core/Work';
import { remindUnanswered } from './invitations';

/** Each meeting is read again in a transaction of its own, since it may have changed. */
async function forEachMeeting(
  where: SelectionOf<'meetings'>['where'],
  step: (work: Work, meeting: Meeting) => unknown,
): Promise<void> {
  for (const { id } of await database.list('meetings', { where }))
    await transact(async work =>
      step(work, await work.require('meetings', id)),
    );
}

export const startDueMeetings: Sweep = now =>
  forEachMeeting(
    [
      ['status', '==', 'scheduled'],
      ['startAt', '<=', now],
    ],
    (work, meeting) =>
      work.set('meetings', {
        ...meeting,
        status: meetingStatusAt(meeting, now),
      }),
  );

export const sendDueReminders: Sweep = now =>
  forEachMeeting([['remindAt', '<=', now]], async (work, meeting) => {
    if (meeting.remindAt === null || meeting.remindAt > now) return;
    work.set('meetings', { ...meeting, remindAt: null });
    if (isRsvpOpen(meeting, now)) await remindUnanswered(work, meeting);
  });
