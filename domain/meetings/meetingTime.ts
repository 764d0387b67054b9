import { t } from '../text';
import { formatInstant, placeOf } from '../time';
import type { Meeting } from './records';

type Span = Pick<Meeting, 'startAt' | 'endAt'>;

export interface MeetingTime {
  /** `Thu 18 Mar 2027` */
  day: string;
  /** `13:00–15:00 (09:00–11:00 New York)`, or `09:00–11:00 New York time` where both clocks agree. */
  hours: string;
}

function onClocksOf({ startAt, endAt }: Span, zone?: string): MeetingTime {
  const day = formatInstant(startAt, 'weekdayDate', zone);
  const endsThatDay = formatInstant(endAt, 'weekdayDate', zone) === day;
  return {
    day,
    hours: t(endsThatDay ? 'meetings.time.hours' : 'meetings.time.days', {
      start: formatInstant(startAt, 'time', zone),
      end: formatInstant(endAt, endsThatDay ? 'time' : 'dateTime', zone),
    }),
  };
}

/** In local time, with the board's beside it. `localZone` is the device's unless given. */
export function meetingTime(
  meeting: Span,
  boardZone: string,
  localZone?: string,
): MeetingTime {
  const local = onClocksOf(meeting, localZone);
  const board = onClocksOf(meeting, boardZone);
  const place = placeOf(boardZone);
  const there =
    board.day === local.day
      ? board.hours
      : t('meetings.time.whole', { ...board });
  return {
    day: local.day,
    hours:
      there === local.hours
        ? t('meetings.time.oneZone', { hours: there, place })
        : t('meetings.time.twoZones', { hours: local.hours, there, place }),
  };
}

/** `meetingTime` as one line. */
export function formatMeetingTime(
  meeting: Span,
  boardZone: string,
  localZone?: string,
): string {
  return t('meetings.time.whole', {
    ...meetingTime(meeting, boardZone, localZone),
  });
}
