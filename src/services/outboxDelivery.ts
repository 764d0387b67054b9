import type { CollectionName, Collections } from '@domain/collections';
import type { Instant } from '@domain/time';
import type { EditedRecord, OutboxEntry } from '@typings/outbox';
import { isRefusedByRules } from './failures';
import type { Records } from './records.service';

/**
 * When an edit was made by the server's clock, and always after what it edited.
 * If the device's clock was reset meanwhile, either offset may be the true one;
 * the later time that has already passed is taken.
 */
export function stampOf(
  { editedAt, offsetAtEdit, record }: OutboxEntry,
  deviceNow: Instant,
  offset: number,
): Instant {
  const now = deviceNow + offset;
  const possible = [editedAt + offset, editedAt + offsetAtEdit].filter(
    time => time <= now,
  );
  return Math.max(
    ...(possible.length > 0 ? possible : [now]),
    record.updatedAt + 1,
  );
}

/** Resolves to what the server then holds, which may be a later edit, or to null when it refuses. */
export async function writeUnlessSuperseded(
  records: Pick<Records, 'set' | 'fetchOne'>,
  { collection, parentId, record }: OutboxEntry,
  stamp: Instant,
): Promise<EditedRecord | null> {
  const stamped = { ...record, updatedAt: stamp };
  try {
    await records.set(
      collection,
      stamped as Collections[CollectionName],
      parentId,
    );
    return stamped;
  } catch (error) {
    if (!isRefusedByRules(error)) throw error;
  }
  const { boardId, id } = record;
  const stored = (await records.fetchOne({
    boardId,
    collection,
    parentId,
    id,
  })) as EditedRecord | null;
  return stored && stored.updatedAt >= stamp ? stored : null;
}
