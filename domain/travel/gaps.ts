import type { Meeting, Rsvp } from '../meetings/records';
import { dayIn, HOUR, type Instant } from '../time';
import type { Arrangements } from './records';

export type TravelGap =
  'noTravel' | 'arrivesLate' | 'leavesEarly' | 'hotelDates';
export type Occasion = Pick<
  Meeting,
  'startAt' | 'endAt' | 'timeZone' | 'status'
>;

const NO_TRAVEL_NOTICE = 72 * HOUR;
/** A departure in the small hours needs no bed for that night. */
const SMALL_HOURS = 4 * HOUR;

function hotelMissesStay(plan: Arrangements, meeting: Occasion): boolean {
  const { hotelName, checkIn, checkOut } = plan;
  if (!hotelName && !checkIn && !checkOut) return false;
  const firstDay = dayIn(plan.arriveAt ?? meeting.startAt, meeting.timeZone);
  const lastDay = dayIn(
    (plan.departAt ?? meeting.endAt) - SMALL_HOURS,
    meeting.timeZone,
  );
  if (!checkIn || !checkOut) return firstDay < lastDay;
  return checkIn > firstDay || checkOut < lastDay;
}

export function planGaps(meeting: Occasion, plan: Arrangements): TravelGap[] {
  const gaps: TravelGap[] = [];
  if (plan.arriveAt !== null && plan.arriveAt > meeting.startAt)
    gaps.push('arrivesLate');
  if (plan.departAt !== null && plan.departAt < meeting.endAt)
    gaps.push('leavesEarly');
  if (hotelMissesStay(plan, meeting)) gaps.push('hotelDates');
  return gaps;
}

export function travelGaps(
  meeting: Occasion,
  rsvp: Rsvp,
  plan: Arrangements | null,
  now: Instant,
): TravelGap[] {
  if (rsvp === 'no' || meeting.status === 'cancelled') return [];
  if (plan) return planGaps(meeting, plan);
  return rsvp === 'yes' && now >= meeting.startAt - NO_TRAVEL_NOTICE
    ? ['noTravel']
    : [];
}
