import type { StoredRecord } from '@domain/collections';
import { withWrites } from '@domain/selection';
import type { EditedRecord, OutboxEntry } from '@typings/outbox';
import type { Source } from '@typings/source';

/** A list, one record, or null for a record that is missing or refused. */
export type SourceData = StoredRecord[] | StoredRecord | null;

/** Lays the outbox's writes over records from the server, except over newer ones. */
export function withUnsent(
  source: Source,
  data: SourceData,
  entries: OutboxEntry[],
): SourceData {
  const relevant = entries.filter(
    entry =>
      entry.collection === source.collection &&
      entry.parentId === source.parentId &&
      // A refused note is still its owner's to read; a refused RSVP is not their answer.
      (!entry.refused || entry.collection === 'annotations'),
  );
  if (relevant.length === 0) return data;

  const records = Array.isArray(data) ? data : data ? [data] : [];
  const storedAt = new Map(
    records.map(record => [record.id, (record as EditedRecord).updatedAt]),
  );
  const writes = new Map(
    relevant
      .filter(
        ({ record, stamp }) =>
          stamp === null || stamp >= (storedAt.get(record.id) ?? 0),
      )
      .map(({ record }) => [record.id, record]),
  );
  if (writes.size === 0) return data;
  return 'id' in source
    ? (writes.get(source.id) ?? data)
    : withWrites(records, writes, source);
}
