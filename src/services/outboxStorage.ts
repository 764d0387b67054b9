import { z } from 'zod';
import type { OutboxEntry } from '@typings/outbox';
import type { QueueStorage } from '@typings/platform';
import { scopeOf } from './scope';

const SPARE = '#spare';

const folderOf = (scope: string): string => `outbox/${scope}/`;

export const keyOf = ({
  userId,
  collection,
  parentId,
  record,
}: Pick<
  OutboxEntry,
  'userId' | 'collection' | 'parentId' | 'record'
>): string =>
  `${folderOf(scopeOf(userId, record.boardId))}${collection}/${parentId ?? ''}/${record.id}`;

export const isInScope = (key: string, scope: string): boolean =>
  key.startsWith(folderOf(scope));

const storedEntry = z.object({
  userId: z.string(),
  collection: z.string(),
  parentId: z.string().optional(),
  record: z.looseObject({
    id: z.string(),
    boardId: z.string(),
    updatedAt: z.int(),
  }),
  editedAt: z.int(),
  offsetAtEdit: z.int(),
  stamp: z.int().nullable(),
  refused: z.boolean(),
});

export interface OutboxStorage {
  /** Rejects when the device is full. */
  save(entry: OutboxEntry): Promise<void>;
  remove(key: string): Promise<void>;
  /** A damaged key has no copy that can be read. */
  load(
    scope: string,
  ): Promise<{ entries: OutboxEntry[]; damagedKeys: string[] }>;
  clear(scope: string): Promise<void>;
}

/** Each entry is kept twice, under keys of its own, so that one damaged value loses nothing. */
export function createOutboxStorage(storage: QueueStorage): OutboxStorage {
  let last: Promise<unknown> = Promise.resolve();

  /** AsyncStorage may finish calls in any order. */
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = last.then(step);
    last = result.catch(() => undefined);
    return result;
  }

  const keysIn = async (scope: string): Promise<string[]> => [
    ...new Set(
      (await storage.getAllKeys())
        .filter(key => isInScope(key, scope))
        .map(key => key.replace(SPARE, '')),
    ),
  ];

  async function readCopy(
    key: string,
    suffix: string,
  ): Promise<OutboxEntry | null> {
    try {
      const text = await storage.getItem(key + suffix);
      const entry = storedEntry.parse(JSON.parse(text ?? '')) as OutboxEntry;
      return keyOf(entry) === key ? entry : null;
    } catch {
      return null;
    }
  }

  async function removeCopies(key: string): Promise<void> {
    await storage.removeItem(key + SPARE);
    await storage.removeItem(key);
  }

  return {
    save: entry =>
      inTurn(async () => {
        const [key, text] = [keyOf(entry), JSON.stringify(entry)];
        await storage.setItem(key, text);
        // Room for one copy is enough.
        await storage.setItem(key + SPARE, text).catch(() => undefined);
      }),
    remove: key => inTurn(() => removeCopies(key)),
    load: scope =>
      inTurn(async () => {
        const keys = await keysIn(scope);
        const found = await Promise.all(
          keys.map(
            async key => (await readCopy(key, '')) ?? readCopy(key, SPARE),
          ),
        );
        return {
          entries: found.filter(entry => entry !== null),
          damagedKeys: keys.filter((_, index) => !found[index]),
        };
      }),
    clear: scope =>
      inTurn(async () => {
        await Promise.all((await keysIn(scope)).map(removeCopies));
      }),
  };
}
