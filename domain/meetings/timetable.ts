import { t } from '../text';
import { formatInstant, MINUTE, type Instant } from '../time';
import { timeUsedAt } from './agenda';
import type { AgendaItem, Meeting } from './records';

type Started = Pick<Meeting, 'startAt' | 'startedAt'>;

const allotted = (item: AgendaItem): number =>
  item.status === 'deferred' ? 0 : item.minutes * MINUTE;

const sum = (amounts: number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);

/** Deferred items take no time. */
export const totalMinutes = (items: AgendaItem[]): number =>
  sum(items.map(allotted)) / MINUTE;

export const meetingMinutes = ({
  startAt,
  endAt,
}: Pick<Meeting, 'startAt' | 'endAt'>): number =>
  Math.round((endAt - startAt) / MINUTE);

/** When the item at an index is due, if all before it keep to their time. */
export function clockTimeOf(
  meeting: Started,
  items: AgendaItem[],
  index: number,
): Instant {
  return (
    (meeting.startedAt ?? meeting.startAt) +
    totalMinutes(items.slice(0, index)) * MINUTE
  );
}

/** How much later than planned the agenda ends if the rest keeps to its time. Negative is ahead. */
export function minutesLate(
  meeting: Started,
  items: AgendaItem[],
  now: Instant,
): number {
  const left = items
    .filter(item => item.status !== 'done')
    .map(item => Math.max(0, allotted(item) - timeUsedAt(item, now)));
  return (
    Math.trunc(
      (now + sum(left) - clockTimeOf(meeting, items, items.length)) / MINUTE,
    ) || 0
  );
}

/** `45 min`, `2 h` or `2 h 30 min`. */
export function formatMinutes(total: number): string {
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  if (parts.hours === 0) return t('meetings.length.minutes', parts);
  return t(
    parts.minutes === 0 ? 'meetings.length.hours' : 'meetings.length.both',
    parts,
  );
}

/** An item's clock time on this device and its length: `10:15 · 30 min`. */
export function formatSlot(
  meeting: Started,
  items: AgendaItem[],
  item: AgendaItem,
): string {
  const length = formatMinutes(item.minutes);
  if (item.status === 'deferred') return length;
  return t('meetings.agenda.slot', {
    time: formatInstant(
      clockTimeOf(meeting, items, items.indexOf(item)),
      'time',
    ),
    length,
  });
}
