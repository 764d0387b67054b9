import { DAY, dayIn, deviceTimeZone, type Day, type Instant } from '../time';

/** Negative when `to` is the earlier. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** By the device's calendar, so tomorrow morning is one day away even late at night. */
export function daysUntil(instant: Instant, now: Instant): number {
  const zone = deviceTimeZone();
  return Math.max(0, daysBetween(dayIn(now, zone), dayIn(instant, zone)));
}
