import { useMemo } from 'react';
import type { Folder, Paper, Version } from '@domain/documents/records';
import type { Membership } from '@domain/people/records';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { allLive, mapLive } from '@utils/live';
import { useAgenda } from './useAgenda';
import { useList, useRecord, useRecords } from './useLive';
import { useMembership } from './useSession';

export function useFolders(): Live<Folder[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'folders',
    where: [['boardId', '==', boardId]],
  });
}

export function usePaper(id: string | null): Live<Paper | null> {
  const { boardId } = useMembership();
  return useRecord(id ? { boardId, collection: 'documents', id } : null);
}

/** Those of the papers that the person may see. One query for all would be refused whole. */
export function usePapersById(ids: string[]): Live<Paper[]> {
  const { boardId } = useMembership();
  const found = useRecords(
    ids.map(id => ({ boardId, collection: 'documents', id })),
  );
  return useMemo(
    () => mapLive(found, papers => papers.filter(paper => paper !== null)),
    [found],
  );
}

/** A meeting's papers in agenda order, then those that no item links. */
export function useMeetingPapers(meetingId: string): Live<Paper[]> {
  const { boardId } = useMembership();
  const agenda = useAgenda(meetingId);
  const linked = usePapersById([
    ...new Set(agenda.data?.flatMap(item => item.documentIds)),
  ]);
  const attached = useList({
    boardId,
    collection: 'documents',
    where: [
      ['boardId', '==', boardId],
      ['meetingId', '==', meetingId],
    ],
    byAudience: true,
  });
  return useMemo(
    () =>
      mapLive(allLive({ agenda, linked, attached }), parts =>
        [
          ...new Map(
            [...parts.linked, ...parts.attached].map(paper => [
              paper.id,
              paper,
            ]),
          ).values(),
        ].filter(paper => !paper.withdrawn),
      ),
    [agenda, linked, attached],
  );
}

/** Newest first. Only administrators get the withdrawn ones. */
export function versionsOf(
  { boardId, role }: Pick<Membership, 'boardId' | 'role'>,
  documentId: string,
): ListSource<'versions'> {
  const ofPaper = ['documentId', '==', documentId] as const;
  return {
    boardId,
    collection: 'versions',
    where: role === 'admin' ? [ofPaper] : [ofPaper, ['withdrawn', '==', false]],
    orderBy: ['version', 'desc'],
  };
}

export function useVersions(documentId: string): Live<Version[]> {
  return useList(versionsOf(useMembership(), documentId));
}
