import { skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { canSee, type Restricted } from '@domain/access';
import type { CollectionName, Collections } from '@domain/collections';
import type { Membership } from '@domain/people/records';
import { withUnsent, type SourceData } from '@services/overlay';
import { savedKey } from '@services/savedData.service';
import type { Live } from '@typings/live';
import type { ListSource, RecordSource, Source } from '@typings/source';
import { mapLive } from '@utils/live';
import { useUnsent } from './useOutbox';
import { useServices } from './useServices';
import { useOnline, useSession } from './useSession';

const dataOfEach = (
  results: { data: SourceData | undefined }[],
): (SourceData | undefined)[] => results.map(({ data }) => data);

const isBlank = (data: SourceData | undefined): boolean =>
  data === undefined || (Array.isArray(data) && data.length === 0);

/** A list that was saved under wider grants may hold records that are now hidden. */
function stillVisible(
  source: Source,
  data: SourceData,
  memberships: Membership[] | null,
): SourceData {
  if ('id' in source || !source.byAudience || !Array.isArray(data)) return data;
  const viewer = memberships?.find(({ boardId }) => boardId === source.boardId);
  return data.filter(
    record => viewer && canSee(viewer, record as unknown as Restricted),
  );
}

/** The one way to read: listener → persisted query cache → hook, with unsent writes on top. */
function useSources(wanted: Source[]): Live<SourceData[]> {
  const { live, saved } = useServices();
  const { userId, memberships } = useSession();
  const online = useOnline();
  const signature = JSON.stringify(wanted);
  const sources = useMemo<Source[]>(() => JSON.parse(signature), [signature]);
  const unsent = useUnsent(sources[0]?.collection);
  const [failed, setFailed] = useState<Source[]>([]);

  useEffect(() => {
    const releases = sources.map(source =>
      live.watch(source, hasFailed =>
        setFailed(before => {
          if (before.includes(source) === hasFailed) return before;
          return hasFailed
            ? [...before, source]
            : before.filter(other => other !== source);
        }),
      ),
    );
    return () => releases.forEach(release => release());
  }, [live, sources, userId]);

  const queries = useMemo(
    () =>
      sources.map(source => {
        const key = savedKey(userId ?? '', source);
        return {
          queryKey: [key],
          queryFn: skipToken as typeof skipToken,
          initialData: () => saved.read(key),
        };
      }),
    [saved, sources, userId],
  );
  const stored = useQueries({
    queries,
    combine: dataOfEach as (results: unknown[]) => (SourceData | undefined)[],
  });

  return useMemo(() => {
    const retry = live.retryFailed;
    if (
      sources.some(
        (source, index) => failed.includes(source) && isBlank(stored[index]),
      )
    )
      return { status: 'error', data: undefined, retry };
    if (stored.includes(undefined))
      return { status: online ? 'loading' : 'offline', data: undefined, retry };
    const data = sources.map((source, index) =>
      stillVisible(
        source,
        withUnsent(source, stored[index] ?? null, unsent),
        memberships,
      ),
    );
    return { status: 'ready', data, retry };
  }, [live, sources, failed, stored, online, unsent, memberships]);
}

/** Several lists of one collection, such as one for each board. */
export function useLists<Name extends CollectionName>(
  sources: ListSource<Name>[],
): Live<Collections[Name][][]> {
  return useSources(sources) as Live<Collections[Name][][]>;
}

/** Several records of one collection. One that is missing or refused is null. */
export function useRecords<Name extends CollectionName>(
  sources: RecordSource<Name>[],
): Live<(Collections[Name] | null)[]> {
  return useSources(sources) as Live<(Collections[Name] | null)[]>;
}

/** Without a source, the list is ready and empty. */
export function useList<Name extends CollectionName>(
  source: ListSource<Name> | null,
): Live<Collections[Name][]> {
  const lists = useLists(source ? [source] : []);
  return useMemo(() => mapLive(lists, ([list = []]) => list), [lists]);
}

/** Null when the record is missing or refused, or there is no source. */
export function useRecord<Name extends CollectionName>(
  source: RecordSource<Name> | null,
): Live<Collections[Name] | null> {
  const found = useRecords(source ? [source] : []);
  return useMemo(() => mapLive(found, ([record = null]) => record), [found]);
}

export interface Paged<Item> {
  list: Live<Item[]>;
  /** Undefined once the whole list is loaded. */
  loadMore: (() => void) | undefined;
}

/** A list that grows by a page at a time, for collections that grow with the years. */
export function usePages<Name extends CollectionName>(
  source: ListSource<Name> & { savedAs: string },
  pageSize = 25,
): Paged<Collections[Name]> {
  const [limits, setLimits] = useState<Record<string, number>>({});
  const limit = limits[source.savedAs] ?? pageSize;
  const list = useList({ ...source, limit });
  const mayHaveMore = (list.data?.length ?? 0) >= limit;
  return {
    list,
    loadMore: mayHaveMore
      ? () => setLimits({ ...limits, [source.savedAs]: limit + pageSize })
      : undefined,
  };
}
