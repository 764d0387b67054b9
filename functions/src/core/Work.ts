import type { Transaction } from 'firebase-admin/firestore';
import {
  collectionPath,
  PARENT_COLLECTION,
  storedFields,
  type CollectionName,
  type Collections,
  type StoredRecord,
} from '@domain/collections';
import { newId } from '@domain/ids';
import { withWrites } from '@domain/selection';
import type { Instant } from '@domain/time';
import { firestore } from './firebase';
import { requireKnownFormat } from './format';
import { queryOf, Reader, type SelectionOf } from './Reader';

type Writes<Item> = Map<string, Item | null>;

/**
 * One transaction. Writes are held until the end and later reads see them, so
 * steps can be combined although Firestore wants every read before any write.
 */
export class Work extends Reader {
  readonly now: Instant = Date.now();
  private readonly writes = new Map<string, Writes<StoredRecord>>();
  private readonly reads = new Map<string, Promise<StoredRecord | null>>();

  async get<Name extends CollectionName>(
    name: Name,
    id: string,
    parentId?: string,
  ): Promise<Collections[Name] | null> {
    const written = this.writesTo(name, parentId).get(id);
    if (written !== undefined) return written;
    const path = `${collectionPath(name, parentId)}/${id}`;
    if (!this.reads.has(path))
      this.reads.set(path, super.get(name, id, parentId));
    return this.reads.get(path) as Promise<Collections[Name] | null>;
  }

  async list<Name extends CollectionName>(
    name: Name,
    selection: SelectionOf<Name>,
  ): Promise<Collections[Name][]> {
    const stored = await super.list(name, selection);
    const spansParents = PARENT_COLLECTION[name] && !selection.parentId;
    return spansParents
      ? stored
      : withWrites(stored, this.writesTo(name, selection.parentId), selection);
  }

  /** Creates or replaces the whole record. */
  set<Name extends CollectionName>(
    name: Name,
    record: Collections[Name],
    parentId?: string,
  ): Collections[Name] {
    this.writesTo(name, parentId).set(record.id, record);
    return record;
  }

  delete(name: CollectionName, id: string, parentId?: string): void {
    this.writesTo(name, parentId).set(id, null);
  }

  flushInto(transaction: Transaction): void {
    const jobIds = [...this.writesTo('jobs').values()].flatMap(job =>
      job?.attempts === 0 ? [job.id] : [],
    );
    if (jobIds.length > 0) this.set('jobBatches', { id: newId(), jobIds });
    for (const [path, records] of this.writes) {
      for (const [id, record] of records) {
        const target = firestore().collection(path).doc(id);
        if (record) transaction.set(target, storedFields(record));
        else transaction.delete(target);
      }
    }
  }

  private writesTo<Name extends CollectionName>(
    name: Name,
    parentId?: string,
  ): Writes<Collections[Name]> {
    const path = collectionPath(name, parentId);
    if (!this.writes.has(path)) this.writes.set(path, new Map());
    return this.writes.get(path) as Writes<Collections[Name]>;
  }
}

const ABORTED = 10;
const ATTEMPTS = 10;

/** A lock conflict inside a query surfaces under another code, which the SDK would not retry. */
function asRetryable(error: Error): never {
  throw /Transaction is invalid or closed/.test(error.message)
    ? Object.assign(error, { code: ABORTED })
    : error;
}

/** All of the steps' writes happen, or none. The steps may run more than once. */
export async function transact<Result>(
  steps: (work: Work) => Promise<Result> | Result,
): Promise<Result> {
  await requireKnownFormat();
  return firestore().runTransaction(
    async transaction => {
      const work = new Work(transaction);
      const result = await Promise.resolve(steps(work)).catch(asRetryable);
      work.flushInto(transaction);
      return result;
    },
    { maxAttempts: ATTEMPTS },
  );
}

const ERASE_BATCH = 400;

/** Deletes any number of records, in batches. Safe to run again after a failure. */
export async function eraseAll<Name extends CollectionName>(
  name: Name,
  selection: SelectionOf<Name>,
): Promise<void> {
  await requireKnownFormat();
  for (;;) {
    const { docs } = await queryOf(name, { ...selection, limit: ERASE_BATCH })
      .select()
      .get();
    if (docs.length === 0) return;
    const batch = firestore().batch();
    docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
