import { isRsvpOpen } from '@domain/meetings/rsvp';
import { meetingStatusAt } from '@domain/meetings/status';
import type { Sweep } from '../core/area';
import { sweepEach } from '../core/sweeps';
import { remindUnanswered } from './invitations';

export const startDueMeetings: Sweep = now =>
  sweepEach(
    'meetings',
    {
      where: [
        ['status', '==', 'scheduled'],
        ['startAt', '<=', now],
      ],
    },
    (work, meeting) =>
      work.set('meetings', {
        ...meeting,
        status: meetingStatusAt(meeting, now),
      }),
  );

export const sendDueReminders: Sweep = now =>
  sweepEach(
    'meetings',
    { where: [['remindAt', '<=', now]] },
    async (work, meeting) => {
      work.set('meetings', { ...meeting, remindAt: null });
      if (isRsvpOpen(meeting, now)) await remindUnanswered(work, meeting);
    },
  );
