import type { Instant } from '../time';
import type { Meeting, MeetingStatus } from './records';

/** A meeting starts by the clock, before the sweep stores that it has. */
export function meetingStatusAt(
  meeting: Pick<Meeting, 'status' | 'startAt'>,
  now: Instant,
): MeetingStatus {
  return meeting.status === 'scheduled' && now >= meeting.startAt
    ? 'in_progress'
    : meeting.status;
}
