import { useMemo } from 'react';
import type { Folder, Paper, Version } from '@domain/documents/records';
import type { Meeting, MeetingStatus } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import type { Filter } from '@domain/selection';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { allLive, mapLive } from '@utils/live';
import { useAgenda } from './useAgenda';
import {
  useList,
  useLists,
  usePages,
  useRecord,
  useRecords,
  type Paged,
} from './useLive';
import { useMeeting } from './useMeetings';
import { useMembership } from './useSession';

const PAST_MEETINGS = 16;

const papersWhere = (
  boardId: string,
  ...filters: Filter<keyof Paper>[]
): ListSource<'documents'> => ({
  boardId,
  collection: 'documents',
  where: [['boardId', '==', boardId], ...filters],
  byAudience: true,
});

export function useFolders(): Live<Folder[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'folders',
    where: [['boardId', '==', boardId]],
  });
}

/** By title, with numbers in their natural order. */
export function useFolderPapers(folderId: string): Paged<Paper> {
  const { boardId } = useMembership();
  return usePages({
    ...papersWhere(boardId, ['folderId', '==', folderId]),
    orderBy: ['sortKey', 'asc'],
    savedAs: `folder-${folderId}`,
  });
}

/** On the whole board, or in one folder. */
export function useNewestPapers(
  limit: number,
  folderId?: string,
): Live<Paper[]> {
  const { boardId } = useMembership();
  return useList({
    ...papersWhere(
      boardId,
      folderId ? ['folderId', '==', folderId] : ['withdrawn', '==', false],
    ),
    orderBy: ['publishedAt', 'desc'],
    limit,
  });
}

/** Meetings still to be held, the last few that were, and the one already chosen however old it is. */
export function useLinkableMeetings(chosenId: string | null): Meeting[] {
  const { boardId } = useMembership();
  const chosen = useMeeting(chosenId).data;
  const withStatus = (
    ...statuses: MeetingStatus[]
  ): ListSource<'meetings'> => ({
    boardId,
    collection: 'meetings',
    where: [
      ['boardId', '==', boardId],
      ['status', 'in', statuses],
    ],
  });
  const listed =
    useLists<'meetings'>([
      {
        ...withStatus('draft', 'scheduled', 'in_progress'),
        orderBy: ['startAt', 'asc'],
      },
      {
        ...withStatus('completed'),
        orderBy: ['startAt', 'desc'],
        limit: PAST_MEETINGS,
      },
    ]).data?.flat() ?? [];
  return !chosen || listed.some(({ id }) => id === chosenId)
    ? listed
    : [...listed, chosen];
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
    ...papersWhere(boardId, ['meetingId', '==', meetingId]),
    orderBy: ['sortKey', 'asc'],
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
