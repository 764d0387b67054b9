import {
  addDays,
  DAY,
  dayIn,
  isWallTime,
  toInstant,
  toWallTime,
  type Instant,
  type WallTime,
} from '../time';
import { detailsOf, type MeetingDetails } from './details';
import type { Meeting } from './records';

const FOUR_WEEKS = 28 * DAY;

/** In UTC no clock changes, so sums there keep the time on the wall. */
const onTheWall = (wall: WallTime): number => toInstant(wall, 'UTC') as number;

const later = (wall: WallTime, by: number): WallTime =>
  toWallTime(onTheWall(wall) + by, 'UTC');

export function blankMeeting(timeZone: string, now: Instant): MeetingDetails {
  const day = addDays(dayIn(now, timeZone), 14);
  return {
    title: '',
    committeeId: null,
    start: `${day}T10:00`,
    end: `${day}T12:00`,
    timeZone,
    rsvpDeadline: null,
    location: null,
    videoUrl: null,
    invitesEveryone: true,
    attendeeIds: [],
    guestUserIds: [],
  };
}

/** The same meeting on the same weekday and hour, in steps of four weeks until it is ahead. */
export function nextMeetingLike(
  meeting: Meeting,
  now: Instant,
): MeetingDetails {
  const details = detailsOf(meeting);
  const behind = now + DAY - (meeting.rsvpDeadline ?? meeting.startAt);
  const by = Math.max(1, Math.ceil(behind / FOUR_WEEKS)) * FOUR_WEEKS;
  return {
    ...details,
    start: later(details.start, by),
    end: later(details.end, by),
    rsvpDeadline: details.rsvpDeadline && later(details.rsvpDeadline, by),
  };
}

/** The end that keeps a meeting's length when its start moves. Null while the start is half typed. */
export function endFollowing(
  original: { start: WallTime; end: WallTime },
  start: string,
): WallTime | null {
  return isWallTime(start)
    ? later(original.end, onTheWall(start) - onTheWall(original.start))
    : null;
}
