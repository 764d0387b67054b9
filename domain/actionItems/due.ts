import { toInstant, type Day, type Instant } from '../time';
import type { ActionItem, ActionItemStatus } from './records';

export const OUTSTANDING: ActionItemStatus[] = ['open', 'in_progress'];
export const CLOSED: ActionItemStatus[] = ['done', 'cancelled'];
export const DUE_SOON_DAYS = 14;
const REMINDER_TIME = '08:00';

export const isOutstanding = ({
  status,
}: Pick<ActionItem, 'status'>): boolean => OUTSTANDING.includes(status);

/** `today` is the date in the board's time zone, wherever the reader is. */
export function isOverdue(
  item: Pick<ActionItem, 'status' | 'dueDate'>,
  today: Day,
): boolean {
  return isOutstanding(item) && item.dueDate < today;
}

/** The board's morning on the due date, or null when that has passed. */
export function reminderFor(
  dueDate: Day,
  boardZone: string,
  now: Instant,
): Instant | null {
  const morning = toInstant(`${dueDate}T${REMINDER_TIME}`, boardZone);
  return morning !== null && morning > now ? morning : null;
}

export function statusChange(
  status: ActionItemStatus,
  now: Instant,
): Pick<ActionItem, 'status' | 'completedAt'> {
  return { status, completedAt: status === 'done' ? now : null };
}
