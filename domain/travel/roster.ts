import { tableCsv, type Column } from '../csv';
import type { Attendance, Meeting, Rsvp } from '../meetings/records';
import { t } from '../text';
import { placeOf, toWallTime, type Instant } from '../time';
import { travelGaps, type Occasion, type TravelGap } from './gaps';
import type { Arrangements, TravelPlan } from './records';

export interface RosterEntry {
  /** The attendee's. */
  id: string;
  name: string;
  rsvp: Rsvp;
  plan: TravelPlan | null;
  gaps: TravelGap[];
}

interface RosterParts {
  meeting: Occasion & Pick<Meeting, 'attendeeIds'>;
  attendance: Attendance[];
  plans: TravelPlan[];
}

function rankOf({ gaps, plan, rsvp }: RosterEntry): number {
  if (gaps.length > 0) return 0;
  if (rsvp === 'no') return 3;
  return plan ? 1 : 2;
}

/** Every attendee: gaps first, then those with a plan, and those who declined last. */
export function rosterOf(
  { meeting, attendance, plans }: RosterParts,
  nameOf: (userId: string) => string,
  now: Instant,
): RosterEntry[] {
  return meeting.attendeeIds
    .map(id => {
      const rsvp =
        attendance.find(answer => answer.id === id)?.rsvp ?? 'pending';
      const plan = plans.find(stored => stored.id === id) ?? null;
      return {
        id,
        name: nameOf(id),
        rsvp,
        plan,
        gaps: travelGaps(meeting, rsvp, plan, now),
      };
    })
    .sort((a, b) => rankOf(a) - rankOf(b) || a.name.localeCompare(b.name));
}

const modeText = (plan: Arrangements): string =>
  t(plan.notNeeded ? 'travel.notNeeded' : `travel.modes.${plan.mode}`);

export function rosterCsv(roster: RosterEntry[], zone: string): string {
  const time = (instant?: Instant | null): string | undefined =>
    instant ? toWallTime(instant, zone).replace('T', ' ') : undefined;
  const inZone = (label: string): string => `${label} (${placeOf(zone)})`;
  const columns: Column<RosterEntry>[] = [
    [t('travel.roster.name'), ({ name }) => name],
    [t('travel.roster.rsvp'), ({ rsvp }) => t(`travel.rsvp.${rsvp}`)],
    [
      t('travel.roster.flags'),
      ({ gaps }) => gaps.map(gap => t(`travel.gaps.${gap}`)).join('; '),
    ],
    [inZone(t('travel.fields.arriveAt')), ({ plan }) => time(plan?.arriveAt)],
    [inZone(t('travel.fields.departAt')), ({ plan }) => time(plan?.departAt)],
    [t('travel.fields.mode'), ({ plan }) => plan && modeText(plan)],
  ];
  for (const field of [
    'carrier',
    'bookingRef',
    'hotelName',
    'checkIn',
    'checkOut',
    'notes',
  ] as const)
    columns.push([t(`travel.fields.${field}`), ({ plan }) => plan?.[field]]);

  return tableCsv(columns, roster);
}
