import type { CollectionName, Collections } from '@domain/collections';
import { FileStoreError } from '@domain/FileStoreError';
import type { Instant } from '@domain/time';
import type { EditedRecord, OutboxEntry } from '@typings/outbox';
import type { CrashReporter, QueueStorage } from '@typings/platform';
import type { Clock } from './clock.service';
import { isRefusedByRules } from './failures';
import type { Records } from './records.service';
import { scopeOf } from './scope';

const FOLDER = 'outbox';
const RETRY_AFTER = 10_000;

export interface Outbox {
  entries(): OutboxEntry[];
  subscribe(listener: () => void): () => void;
  /**
   * Saves a write and then sends it, replacing a queued one of the same record.
   * Leave `updatedAt` as it was on the edited copy, or 0 on a new record.
   */
  put<Name extends CollectionName>(
    name: Name,
    record: Collections[Name] & EditedRecord,
    parentId?: string,
  ): Promise<void>;
  discard(entry: OutboxEntry): Promise<void>;
  send(): Promise<void>;
  /** Loads a person's unsent work. */
  open(userId: string): Promise<void>;
  purge(scope: string): Promise<void>;
}

interface Parts {
  storage: QueueStorage;
  records: Pick<Records, 'set' | 'fetchOne'>;
  clock: Pick<Clock, 'measureOffset'>;
  crashReporter: CrashReporter;
  isOnline(): boolean;
  onSent(entry: OutboxEntry): void;
  deviceTime?(): Instant;
}

const keyOf = ({ userId, collection, parentId, record }: OutboxEntry): string =>
  `${FOLDER}/${scopeOf(userId, record.boardId)}/${collection}/${parentId ?? ''}/${record.id}`;

/** Each entry has its own key, so a damaged one cannot take the others with it. */
export function createOutbox({
  storage,
  records,
  clock,
  crashReporter,
  isOnline,
  onSent,
  deviceTime = Date.now,
}: Parts): Outbox {
  const queued = new Map<string, OutboxEntry>();
  const listeners = new Set<() => void>();
  let snapshot: OutboxEntry[] = [];
  let owner = '';
  let sending = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function publish(): void {
    snapshot = [...queued.values()];
    listeners.forEach(listener => listener());
  }

  /** Does nothing when a newer edit has taken the entry's place meanwhile. */
  async function replace(
    entry: OutboxEntry,
    next: OutboxEntry | null,
  ): Promise<void> {
    const key = keyOf(entry);
    if (queued.get(key) !== entry) return;
    if (next) queued.set(key, next);
    else queued.delete(key);
    publish();
    // A full device must not stop work from reaching the server.
    await (
      next
        ? storage.setItem(key, JSON.stringify(next))
        : storage.removeItem(key)
    ).catch(error => crashReporter.capture(error, 'sync'));
  }

  async function deliver(waiting: OutboxEntry, offset: number): Promise<void> {
    const corrected = Math.min(waiting.editedAt, deviceTime()) + offset;
    const stamp =
      waiting.stamp ?? Math.max(corrected, waiting.record.updatedAt + 1);
    const entry = { ...waiting, stamp };
    const { collection, parentId } = entry;
    await replace(waiting, entry);
    let record: EditedRecord = { ...entry.record, updatedAt: stamp };
    try {
      await records.set(
        collection,
        record as Collections[CollectionName],
        parentId,
      );
    } catch (error) {
      if (!isRefusedByRules(error)) throw error;
      const stored = (await records.fetchOne({
        boardId: record.boardId,
        collection,
        parentId,
        id: record.id,
      })) as EditedRecord | null;
      if (!stored || stored.updatedAt < stamp) {
        crashReporter.capture(
          new Error(`A write to ${collection} was refused`),
          'sync',
        );
        return replace(entry, { ...entry, refused: true });
      }
      record = stored;
    }
    if (queued.has(keyOf(entry)))
      onSent({ ...entry, record, stamp: record.updatedAt });
    await replace(entry, null);
  }

  async function sendWaiting(): Promise<void> {
    clearTimeout(retry);
    const waiting = snapshot.filter(entry => !entry.refused);
    if (waiting.length === 0 || !isOnline()) return;
    try {
      const offset = await clock.measureOffset();
      for (const entry of waiting)
        if (queued.get(keyOf(entry)) === entry) await deliver(entry, offset);
    } catch (error) {
      crashReporter.capture(error, 'sync');
      if (queued.size > 0) retry = setTimeout(send, RETRY_AFTER);
    }
  }

  function send(): Promise<void> {
    sending = sending.then(sendWaiting);
    return sending;
  }

  const storedKeys = async (scope: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter(key =>
      key.startsWith(`${FOLDER}/${scope}/`),
    );

  async function load(key: string): Promise<void> {
    const text = await storage.getItem(key);
    try {
      const entry: OutboxEntry = JSON.parse(text ?? '');
      if (!queued.has(keyOf(entry))) queued.set(key, entry);
    } catch {
      crashReporter.capture(new Error('An unsent write is damaged'), 'sync');
    }
  }

  return {
    send,
    entries: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async put(collection, edited, parentId) {
      const entry: OutboxEntry = {
        userId: owner,
        collection,
        parentId,
        record: edited,
        editedAt: deviceTime(),
        stamp: null,
        refused: false,
      };
      const key = keyOf(entry);
      const earlier = queued.get(key);
      entry.record = {
        ...edited,
        updatedAt: Math.max(
          edited.updatedAt,
          earlier?.stamp ?? earlier?.record.updatedAt ?? 0,
        ),
      };
      queued.set(key, entry);
      publish();
      try {
        await storage.setItem(key, JSON.stringify(entry));
      } catch {
        await send();
        if (queued.has(key)) throw new FileStoreError('full');
      }
      void send();
    },
    discard: entry => replace(entry, null),
    async open(userId) {
      owner = userId;
      await Promise.all((await storedKeys(userId)).map(load));
      publish();
      void send();
    },
    async purge(scope) {
      for (const key of queued.keys())
        if (key.startsWith(`${FOLDER}/${scope}/`)) queued.delete(key);
      if (queued.size === 0) clearTimeout(retry);
      publish();
      await Promise.all(
        (await storedKeys(scope)).map(key => storage.removeItem(key)),
      );
    },
  };
}
