import { DAY, type Instant } from '../time';
import type { Meeting } from './records';

type Deadline = Pick<Meeting, 'rsvpDeadline' | 'startAt'>;

const REMINDER_LEAD = DAY;

export const rsvpClosesAt = (meeting: Deadline): Instant =>
  meeting.rsvpDeadline ?? meeting.startAt;

/** Whether attendees may still answer for themselves. The rules make the same check. */
export function isRsvpOpen(
  meeting: Deadline & Pick<Meeting, 'status'>,
  now: Instant,
): boolean {
  return meeting.status === 'scheduled' && now < rsvpClosesAt(meeting);
}

/** A day before answers close, or halfway there at short notice. */
export function reminderTime(meeting: Deadline, now: Instant): Instant {
  const closesAt = rsvpClosesAt(meeting);
  return Math.max(closesAt - REMINDER_LEAD, Math.round((now + closesAt) / 2));
}

/** Whether an administrator may record an attendee's answer, which no deadline stops. */
export const takesAnswers = ({ status }: Pick<Meeting, 'status'>): boolean =>
  status !== 'draft' && status !== 'cancelled';
