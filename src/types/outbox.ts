import type { CollectionName, StoredRecord } from '@domain/collections';
import type { Instant } from '@domain/time';

export type EditedRecord = StoredRecord & {
  boardId: string;
  updatedAt: Instant;
};

/** One write that is saved on the device and not yet accepted by the server. */
export interface OutboxEntry {
  userId: string;
  collection: CollectionName;
  parentId?: string;
  /** Its `updatedAt` is still that of the copy that was edited. */
  record: EditedRecord;
  /** By the device's clock. */
  editedAt: Instant;
  /** How far the server's clock was then thought to be ahead. */
  offsetAtEdit: number;
  /** The corrected time, fixed by the first try so that a resend is the same edit. */
  stamp: Instant | null;
  refused: boolean;
}
