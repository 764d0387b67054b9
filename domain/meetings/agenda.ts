import type { Instant } from '../time';
import type { AgendaItem, AgendaStatus, MeetingStatus } from './records';

export const AGENDA_LIMITS = { items: 100, minutes: 720, papers: 30 } as const;

/** The statuses that an item may be given in each state of its meeting. */
export const ITEM_STATUSES_WHILE: Record<MeetingStatus, AgendaStatus[]> = {
  draft: ['deferred', 'pending'],
  scheduled: ['deferred', 'pending'],
  in_progress: ['discussing', 'done', 'deferred', 'pending'],
  completed: ['done', 'deferred', 'pending'],
  cancelled: [],
};

// Each change below returns the very same object for an item that it leaves alone.

export function renumbered(items: AgendaItem[]): AgendaItem[] {
  return items.map((item, index) =>
    item.position === index + 1 ? item : { ...item, position: index + 1 },
  );
}

/** A position past the end means the last, since the agenda may have shrunk meanwhile. */
export function withItemMoved(
  items: AgendaItem[],
  itemId: string,
  position: number,
): AgendaItem[] {
  const order = items.filter(item => item.id !== itemId);
  order.splice(position - 1, 0, ...items.filter(item => item.id === itemId));
  return renumbered(order);
}

export function timeUsedAt(item: AgendaItem, now: Instant): number {
  return item.timeUsed + Math.max(0, now - (item.discussingSince ?? now));
}

/** One item is discussed at a time: taking up another finishes it. */
export function withItemStatus(
  items: AgendaItem[],
  itemId: string,
  status: AgendaStatus,
  now: Instant,
): AgendaItem[] {
  const marked = (item: AgendaItem, next: AgendaStatus): AgendaItem =>
    item.status === next
      ? item
      : {
          ...item,
          status: next,
          timeUsed: timeUsedAt(item, now),
          discussingSince: next === 'discussing' ? now : null,
        };
  return items.map(item => {
    if (item.id === itemId) return marked(item, status);
    return status === 'discussing' && item.status === 'discussing'
      ? marked(item, 'done')
      : item;
  });
}

export const currentItem = (items: AgendaItem[]): AgendaItem | undefined =>
  items.find(item => item.status === 'discussing');

export const nextItem = (items: AgendaItem[]): AgendaItem | undefined =>
  items.find(item => item.status === 'pending');

/** Items deferred at earlier meetings that no agenda has taken up since. */
export function stillDeferred(
  earlier: AgendaItem[],
  agenda: AgendaItem[],
): AgendaItem[] {
  const takenUp = new Set(
    [...earlier, ...agenda].map(item => item.copiedFromId),
  );
  return earlier.filter(
    item => item.status === 'deferred' && !takenUp.has(item.id),
  );
}
