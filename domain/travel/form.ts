import { z } from 'zod';
import {
  day,
  instantOf,
  optionalText,
  orBlank,
  TEXT_LIMITS,
  wallTime,
} from '../fields';
import { t } from '../text';
import { toWallTime, type Instant } from '../time';
import { TRAVEL_MODES, type Arrangements } from './records';

export const NO_TRAVEL_NEEDED: Arrangements = {
  notNeeded: true,
  arriveAt: null,
  departAt: null,
  mode: 'other',
  carrier: null,
  bookingRef: null,
  hotelName: null,
  checkIn: null,
  checkOut: null,
  notes: null,
};

export type TravelValues = Partial<
  Record<Exclude<keyof Arrangements, 'notNeeded'>, string | null>
>;

const inOrder = <Value extends string | number>(
  first: Value | null,
  second: Value | null,
): boolean => first === null || second === null || first <= second;

/** Times are typed as the clocks at the meeting show them. */
export const travelForm = (
  zone: string,
): z.ZodType<Arrangements, TravelValues> =>
  z
    .object({
      arriveAt: orBlank(wallTime),
      departAt: orBlank(wallTime),
      mode: z.enum(TRAVEL_MODES, t('travel.errors.mode')),
      carrier: optionalText(TEXT_LIMITS.name),
      bookingRef: optionalText(TEXT_LIMITS.name),
      hotelName: optionalText(TEXT_LIMITS.title),
      checkIn: orBlank(day),
      checkOut: orBlank(day),
      notes: optionalText(TEXT_LIMITS.paragraph),
    })
    .transform((typed, context) => {
      const instant = (field: 'arriveAt' | 'departAt'): Instant | null =>
        typed[field] === null
          ? null
          : instantOf(typed[field], zone, field, context);
      return {
        ...typed,
        notNeeded: false,
        arriveAt: instant('arriveAt'),
        departAt: instant('departAt'),
      };
    })
    .refine(plan => inOrder(plan.arriveAt, plan.departAt), {
      path: ['departAt'],
      error: t('travel.errors.departsFirst'),
    })
    .refine(plan => inOrder(plan.checkIn, plan.checkOut), {
      path: ['checkOut'],
      error: t('travel.errors.checksOutFirst'),
    });

export function travelValuesOf(plan: Arrangements, zone: string): TravelValues {
  const wall = (instant: Instant | null): string =>
    instant === null ? '' : toWallTime(instant, zone);
  return {
    arriveAt: wall(plan.arriveAt),
    departAt: wall(plan.departAt),
    mode: plan.notNeeded ? '' : plan.mode,
    carrier: plan.carrier ?? '',
    bookingRef: plan.bookingRef ?? '',
    hotelName: plan.hotelName ?? '',
    checkIn: plan.checkIn ?? '',
    checkOut: plan.checkOut ?? '',
    notes: plan.notes ?? '',
  };
}
