import type { Day, Instant } from '../time';

export const ACTION_ITEM_STATUSES = [
  'open',
  'in_progress',
  'done',
  'cancelled',
] as const;
export type ActionItemStatus = (typeof ACTION_ITEM_STATUSES)[number];

export interface ActionItem {
  id: string;
  boardId: string;
  meetingId: string | null;
  agendaItemId: string | null;
  title: string;
  details: string | null;
  /** Null when its owner has left the board and it awaits another. */
  ownerUserId: string | null;
  dueDate: Day;
  status: ActionItemStatus;
  completedAt: Instant | null;
  /** When its owner is told that it falls due; null once that has passed. */
  remindAt: Instant | null;
}

export interface ActionItemCollections {
  actionItems: ActionItem;
}
