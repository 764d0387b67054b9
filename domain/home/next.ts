import type { Meeting } from '../meetings/records';
import { HOUR, type Instant } from '../time';

/** How long a meeting that nobody ended stays in view after its planned end. */
const OVERRUN = 6 * HOUR;

/** Meetings that end later than this are still to come. It moves hourly, so that queries stay the same. */
export const comingFrom = (now: Instant): Instant =>
  Math.floor(now / HOUR) * HOUR - OVERRUN;

/** The meeting that started last if one is under way, and otherwise the soonest. */
export function nextMeeting<Item extends Pick<Meeting, 'startAt' | 'endAt'>>(
  meetings: Item[],
  now: Instant,
): Item | null {
  // A list that was saved for offline use may be days old.
  const inOrder = meetings
    .filter(({ endAt }) => endAt > comingFrom(now))
    .sort((a, b) => a.startAt - b.startAt);
  return (
    inOrder.filter(({ startAt }) => startAt <= now).pop() ?? inOrder[0] ?? null
  );
}
