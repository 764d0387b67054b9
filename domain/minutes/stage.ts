import type { Meeting } from '../meetings/records';
import { meetingStatusAt } from '../meetings/status';
import type { Instant } from '../time';

/** Minutes can be drafted from the moment that their meeting starts. */
export const hasStarted = (meeting: Meeting, now: Instant): boolean =>
  ['in_progress', 'completed'].includes(meetingStatusAt(meeting, now));
