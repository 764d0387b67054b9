import { useMemo, useState } from 'react';
import { canOpen, canSee } from '@domain/access';
import type { CollectionName, Collections } from '@domain/collections';
import {
  matchingNotes,
  type BoardMatches,
} from '@domain/compare/search/boardSearch';
import { patternFor, unquoted } from '@domain/compare/search/find';
import type { Paper } from '@domain/documents/records';
import { matchesSearch } from '@domain/fold';
import type { Meeting } from '@domain/meetings/records';
import {
  recordsOnDevice,
  searchSavedTexts,
  type TextCache,
} from '@services/search.service';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { allLive, mapLive } from '@utils/live';
import { useDeviceWork } from './useDeviceWork';
import { useList } from './useLive';
import { useServices } from './useServices';
import { useMembership, useOnline } from './useSession';

/** A whole list; offline, whatever any screen has saved of it. */
function useAllKnown<Name extends CollectionName>(
  source: ListSource<Name>,
  recencyOf: (record: Collections[Name]) => number,
): Live<Collections[Name][]> {
  const services = useServices();
  const membership = useMembership();
  const online = useOnline();
  const list = useList(source);
  const { collection } = source;
  return useMemo(() => {
    if (online) return list;
    const data = recordsOnDevice(services, membership, collection, recencyOf);
    return { status: 'ready', data, retry: list.retry };
  }, [list, online, collection, services, membership, recencyOf]);
}

const versionCountOf = (paper: Paper): number => paper.versionCount;
const updatedAtOf = (note: { updatedAt: number }): number => note.updatedAt;

/** Newest first. */
export function useSearchablePapers(): Live<Paper[]> {
  const membership = useMembership();
  const { boardId } = membership;
  const papers = useAllKnown(
    {
      boardId,
      collection: 'documents',
      where: [['boardId', '==', boardId]],
      byAudience: true,
    },
    versionCountOf,
  );
  return useMemo(
    () =>
      mapLive(papers, all =>
        all
          .filter(paper => !paper.withdrawn && canSee(membership, paper))
          .sort((a, b) => b.publishedAt - a.publishedAt),
      ),
    [papers, membership],
  );
}

/** Latest first. They grow with the years, so they are read only once `wanted`. */
export function useSearchableMeetings(wanted: boolean): Live<Meeting[]> {
  const { boardId } = useMembership();
  const meetings = useList(
    wanted
      ? {
          boardId,
          collection: 'meetings',
          where: [['boardId', '==', boardId]],
          byAudience: true,
        }
      : null,
  );
  return mapLive(meetings, all =>
    [...all].sort((a, b) => b.startAt - a.startAt),
  );
}

/** Changing `round` searches again, as when more text has been saved. */
export function useSearch(typed: string, round: number): Live<BoardMatches> {
  const services = useServices();
  const membership = useMembership();
  const { boardId, userId } = membership;
  const [cache] = useState<TextCache>(() => new Map());
  const papers = useSearchablePapers();
  const annotations = useAllKnown(
    {
      boardId,
      collection: 'annotations',
      where: [
        ['boardId', '==', boardId],
        ['userId', '==', userId],
      ],
    },
    updatedAtOf,
  );

  const pattern = patternFor(typed);
  const readable = useMemo(
    () => papers.data?.filter(paper => canOpen(membership, paper)) ?? [],
    [papers, membership],
  );
  const inText = useDeviceWork(
    [
      'search',
      pattern?.source,
      round,
      papers.data?.length,
      readable.map(paper => paper.currentVersionId + paper.title).join(),
    ],
    papers.data && pattern
      ? signal =>
          searchSavedTexts(
            services,
            membership,
            { papers: papers.data, pattern, cache },
            signal,
          )
      : null,
    { keepsLast: true },
  );

  return useMemo(
    () =>
      mapLive(allLive({ papers, annotations, inText }), parts => {
        const words = unquoted(typed);
        return {
          ...parts.inText,
          titles: parts.papers.filter(({ title }) =>
            matchesSearch(title, words),
          ),
          notes: matchingNotes(parts.annotations, readable, words),
        };
      }),
    [papers, annotations, inText, readable, typed],
  );
}
