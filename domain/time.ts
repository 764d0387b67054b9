import moment from 'moment-timezone';

/** Milliseconds since 1970 in UTC. Every stored moment is one. */
export type Instant = number;
/** A calendar date with no zone: `2027-06-01`. */
export type Day = string;
/** What a clock on the wall shows, with no zone: `2027-06-01T09:00`. */
export type WallTime = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAY_FORMAT = 'YYYY-MM-DD';
const WALL_FORMAT = 'YYYY-MM-DDTHH:mm';

const STYLES = {
  date: 'D MMM YYYY',
  weekdayDate: 'ddd D MMM YYYY',
  longDate: 'dddd D MMMM YYYY',
  time: 'HH:mm',
  timeWithZone: 'HH:mm z',
  dateTime: 'D MMM YYYY, HH:mm',
  dateTimeWithZone: 'ddd D MMM YYYY, HH:mm z',
  dayOfMonth: 'D',
  month: 'MMM',
} as const;
export type TimeStyle = keyof typeof STYLES;

export const isTimeZone = (name: string): boolean =>
  moment.tz.zone(name) !== null;
export const isDay = (text: string): boolean =>
  moment.utc(text, DAY_FORMAT, true).isValid();
export const isWallTime = (text: string): boolean =>
  moment.utc(text, WALL_FORMAT, true).isValid();

export const timeZoneNames = (): string[] => moment.tz.names();
export const deviceTimeZone = (): string => moment.tz.guess(true);

/** `America/New_York` reads as `New York`. */
export function placeOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function toWallTime(instant: Instant, zone: string): WallTime {
  return moment.tz(instant, zone).format(WALL_FORMAT);
}

/** Null when the clocks skip that time. A repeated time means its first occurrence. */
export function toInstant(wall: WallTime, zone: string): Instant | null {
  const instant = moment.tz(wall, WALL_FORMAT, true, zone).valueOf();
  return toWallTime(instant, zone) === wall ? instant : null;
}

export function dayIn(instant: Instant, zone: string): Day {
  return moment.tz(instant, zone).format(DAY_FORMAT);
}

export function addDays(day: Day, count: number): Day {
  return moment.utc(day).add(count, 'days').format(DAY_FORMAT);
}

/** In the device's own zone unless another is given. */
export function formatInstant(
  instant: Instant,
  style: TimeStyle,
  zone?: string,
): string {
  return (zone ? moment.tz(instant, zone) : moment(instant)).format(
    STYLES[style],
  );
}

export function formatDay(day: Day, style: TimeStyle = 'date'): string {
  return moment.utc(day).format(STYLES[style]);
}
