import type { Day, Instant } from '../time';

export type ActionItemStatus = 'open' | 'in_progress' | 'done' | 'cancelled';

export interface ActionItem {
  id: string;
  boardId: string;
  meetingId: string | null;
  agendaItemId: string | null;
  title: string;
  /** Null when its owner has left the board and it awaits another. */
  ownerUserId: string | null;
  dueDate: Day;
  status: ActionItemStatus;
  completedAt: Instant | null;
}

export interface ActionItemCollections {
  actionItems: ActionItem;
}
