import type { CollectionName, Collections } from '@domain/collections';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import type { EditedRecord, OutboxEntry } from '@typings/outbox';
import type { CrashReporter, QueueStorage } from '@typings/platform';
import type { Clock } from './clock.service';
import { stampOf, writeUnlessSuperseded } from './outboxDelivery';
import { createOutboxStorage, isInScope, keyOf } from './outboxStorage';
import type { Records } from './records.service';

const RETRY_AFTER = 10_000;
const AT_ONCE = 8;
/** Earlier than any edit, so the rules accept it only for a record that does not exist. */
const OFFER_STAMP = 1;
/** The app writes these by itself, so a refused one is not the person's to decide on. */
const BOOKKEEPING: CollectionName[] = ['viewEvents', 'readMarks'];

type Write = <Name extends CollectionName>(
  name: Name,
  record: Collections[Name] & EditedRecord,
  parentId?: string,
) => Promise<void>;

export interface Outbox {
  entries(): OutboxEntry[];
  /** How many saved writes could not be read back. */
  damagedCount(): number;
  subscribe(listener: () => void): () => void;
  /**
   * Saves a write and then sends it, replacing a queued one of the same record.
   * Leave `updatedAt` as it was on the edited copy, or 0 on a new record.
   */
  put: Write;
  /** As `put`, but gives way to any copy that is queued or on the server. */
  offer: Write;
  /** Saves a write for the next start to send, in case the app is killed before its `put`. */
  stash: Write;
  /** Tries a refused write again. */
  retry(entry: OutboxEntry): Promise<void>;
  discard(entry: OutboxEntry): Promise<void>;
  discardDamaged(): Promise<void>;
  send(): Promise<void>;
  /** Loads a person's unsent work. */
  open(userId: string): Promise<void>;
  purge(scope: string): Promise<void>;
}

interface Parts {
  storage: QueueStorage;
  records: Pick<Records, 'set' | 'fetchOne'>;
  clock: Clock;
  crashReporter: CrashReporter;
  isOnline(): boolean;
  onSent(entry: OutboxEntry): void;
  deviceTime?(): Instant;
}

export function createOutbox({
  records,
  clock,
  deviceTime = Date.now,
  ...parts
}: Parts): Outbox {
  const storage = createOutboxStorage(parts.storage);
  const queued = new Map<string, OutboxEntry>();
  /** A screen may edit a copy that it took before the last edit was sent. */
  const lastStamps = new Map<string, Instant>();
  const listeners = new Set<() => void>();
  let snapshot: OutboxEntry[] = [];
  let damagedKeys: string[] = [];
  let owner = '';
  let sending = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const report = (error: unknown): void =>
    parts.crashReporter.capture(error, 'sync');
  const isCurrent = (entry: OutboxEntry): boolean =>
    queued.get(keyOf(entry)) === entry;

  function publish(): void {
    snapshot = [...queued.values()];
    listeners.forEach(listener => listener());
  }

  function hold(entry: OutboxEntry): void {
    queued.set(keyOf(entry), entry);
    lastStamps.set(keyOf(entry), entry.stamp ?? entry.record.updatedAt);
  }

  /** Does nothing when a newer edit has taken the entry's place meanwhile. */
  async function replace(
    entry: OutboxEntry,
    next: OutboxEntry | null,
  ): Promise<void> {
    if (!isCurrent(entry)) return;
    if (next) hold(next);
    else queued.delete(keyOf(entry));
    publish();
    // A full device must not stop work from reaching the server.
    await (next ? storage.save(next) : storage.remove(keyOf(entry))).catch(
      report,
    );
  }

  async function deliver(waiting: OutboxEntry, offset: number): Promise<void> {
    if (!isCurrent(waiting)) return;
    const stamp = waiting.stamp ?? stampOf(waiting, deviceTime(), offset);
    const entry = { ...waiting, stamp };
    await replace(waiting, entry);
    const record = await writeUnlessSuperseded(records, entry, stamp);
    if (record && queued.has(keyOf(entry)))
      parts.onSent({ ...entry, record, stamp: record.updatedAt });
    if (record || BOOKKEEPING.includes(entry.collection))
      return replace(entry, null);
    report(new Error(`A write to ${entry.collection} was refused`));
    await replace(entry, { ...entry, refused: true });
  }

  async function sendWaiting(): Promise<void> {
    clearTimeout(timer);
    const waiting = snapshot.filter(entry => !entry.refused);
    if (waiting.length === 0 || !parts.isOnline()) return;
    const offset = await clock.measureOffset();
    const failures: unknown[] = [];
    // One write that keeps failing holds up no other; many mean that the server is away.
    while (waiting.length > 0 && failures.length < AT_ONCE)
      await Promise.all(
        waiting
          .splice(0, AT_ONCE)
          .map(entry =>
            deliver(entry, offset).catch(error => failures.push(error)),
          ),
      );
    if (failures.length > 0) throw failures[0];
  }

  function send(): Promise<void> {
    sending = sending.then(sendWaiting).catch(error => {
      report(error);
      if (queued.size > 0) timer = setTimeout(send, RETRY_AFTER);
    });
    return sending;
  }

  async function enqueue(entry: OutboxEntry): Promise<void> {
    hold(entry);
    publish();
    try {
      await storage.save(entry);
      void send();
    } catch {
      await send();
      if (queued.has(keyOf(entry)))
        throw new Refusal(t('reader.unsent.deviceFull'), {
          code: 'resource-exhausted',
        });
    }
  }

  const writing =
    (keep: (entry: OutboxEntry) => Promise<void>): Write =>
    async (collection, record, parentId) => {
      // Screens still save as they close after a sign-out.
      if (!owner) return;
      const place = { userId: owner, collection, parentId, record };
      const updatedAt = Math.max(
        record.updatedAt,
        lastStamps.get(keyOf(place)) ?? 0,
      );
      const believedNow = clock.now();
      const editedAt = deviceTime();
      await keep({
        ...place,
        record: { ...record, updatedAt },
        editedAt,
        offsetAtEdit: believedNow - editedAt,
        stamp: null,
        refused: false,
      });
    };

  function drop(scope: string): void {
    for (const key of queued.keys())
      if (isInScope(key, scope)) queued.delete(key);
    damagedKeys = damagedKeys.filter(key => !isInScope(key, scope));
    if (queued.size === 0) clearTimeout(timer);
    publish();
  }

  async function load(userId: string): Promise<void> {
    const found = await storage.load(userId);
    found.entries.filter(entry => !queued.has(keyOf(entry))).forEach(hold);
    damagedKeys = found.damagedKeys;
    if (damagedKeys.length > 0) report(new Error('An unsent write is damaged'));
    publish();
    void send();
  }

  return {
    send,
    entries: () => snapshot,
    damagedCount: () => damagedKeys.length,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    put: writing(enqueue),
    offer: writing(async entry => {
      if (!queued.has(keyOf(entry)))
        await enqueue({ ...entry, stamp: OFFER_STAMP });
    }),
    stash: writing(storage.save),
    retry: entry => replace(entry, { ...entry, refused: false }).then(send),
    discard: entry => replace(entry, null),
    async discardDamaged() {
      await Promise.all(
        damagedKeys.filter(key => !queued.has(key)).map(storage.remove),
      );
      damagedKeys = [];
      publish();
    },
    open(userId) {
      owner = userId;
      return load(userId).catch(report);
    },
    async purge(scope) {
      if (scope === owner) owner = '';
      drop(scope);
      await storage.clear(scope);
      // A load that was under way has brought some back.
      drop(scope);
    },
  };
}
