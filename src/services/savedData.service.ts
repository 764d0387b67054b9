import { QueryClient } from '@tanstack/react-query';
import type { CollectionName, StoredRecord } from '@domain/collections';
import type { OutboxEntry } from '@typings/outbox';
import type { Source } from '@typings/source';
import type { DeviceMemory } from './deviceMemory.service';
import { withUnsent, type SourceData } from './overlay';
import { scopeOf } from './scope';

interface Saved {
  source: Source;
  data: SourceData;
}

export interface SavedData {
  queryClient: QueryClient;
  read(key: string): SourceData | undefined;
  write(key: string, source: Source, data: SourceData): void;
  /** Every saved copy of a collection's records, from whichever list. */
  allOf(scope: string, collection: CollectionName): StoredRecord[];
  /** Adds a sent write to the saved lists that it belongs in, listened to or not. */
  absorb(entry: OutboxEntry): void;
  /** Drops a record, and all that hangs on it, from everything saved in a scope. */
  forget(scope: string, recordId: string, sparing?: CollectionName): void;
  /** Removes everything under a person's or a board's scope, drafts included. */
  purge(scope: string): void;
}

const recordsIn = (scope: string): string => `${scope}/records`;

export function savedKey(userId: string, source: Source): string {
  const name =
    'id' in source
      ? source.id
      : (source.savedAs ??
        JSON.stringify([source.where, source.orderBy, source.limit]));
  return `${recordsIn(scopeOf(userId, source.boardId))}/${source.collection}/${source.parentId ?? ''}/${name}`;
}

/** TanStack Query, persisted one query at a time so that a change rewrites only itself. */
export function createSavedData(memory: DeviceMemory): SavedData {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });

  /** What the device holds, so that nothing is parsed twice or written again unchanged. */
  const persisted = new Map<string, Saved>();

  function load(key: string): Saved | undefined {
    const saved = persisted.get(key) ?? memory.read<Saved>(key);
    if (saved) persisted.set(key, saved);
    return saved;
  }

  function write(key: string, source: Source, latest: SourceData): void {
    // The cache keeps its own copy of whatever is equal.
    queryClient.setQueryData([key], latest);
    const data = queryClient.getQueryData<SourceData>([key]) ?? null;
    if (persisted.get(key)?.data === data) return;
    persisted.set(key, { source, data });
    if (memory.write(key, { source, data })) return;
    // An outdated copy could show a title that is now hidden.
    persisted.delete(key);
    memory.remove(key);
  }

  function revise(
    folder: string,
    change: (saved: Saved, key: string) => SourceData,
  ): void {
    for (const key of memory.keysUnder(folder)) {
      const saved = load(key);
      if (!saved?.source) continue;
      const data = change(saved, key);
      if (data !== saved.data) write(key, saved.source, data);
    }
  }

  return {
    queryClient,
    write,
    read: key => queryClient.getQueryData<SourceData>([key]) ?? load(key)?.data,
    allOf: (scope, collection) =>
      memory
        .keysUnder(`${recordsIn(scope)}/${collection}`)
        .flatMap(key => load(key)?.data ?? []),
    absorb(entry) {
      const folder = `${recordsIn(scopeOf(entry.userId, entry.record.boardId))}/${entry.collection}`;
      revise(folder, ({ source, data }) => withUnsent(source, data, [entry]));
    },
    forget(scope, recordId, sparing) {
      const isLost = (
        record: StoredRecord & { documentId?: string },
      ): boolean => record.id === recordId || record.documentId === recordId;
      revise(recordsIn(scope), ({ source, data }, key) => {
        if (source.collection === sparing) return data;
        if (!Array.isArray(data))
          return data && (key.includes(recordId) || isLost(data)) ? null : data;
        if (key.includes(recordId)) return [];
        return data.some(isLost)
          ? data.filter(record => !isLost(record))
          : data;
      });
    },
    purge(scope) {
      persisted.clear();
      memory.keysUnder(scope).forEach(memory.remove);
      queryClient.removeQueries({
        predicate: ({ queryKey }) =>
          String(queryKey[0]).startsWith(`${scope}/`),
      });
    },
  };
}
