import { useMemo } from 'react';
import type { Version } from '@domain/documents/records';
import { membershipId } from '@domain/ids';
import type { DirectoryCard, Membership } from '@domain/people/records';
import type { Annotation } from '@domain/reader/records';
import { t } from '@domain/text';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { allLive } from '@utils/live';
import { useList, useLists, useRecords } from './useLive';
import { useUnsent } from './useOutbox';
import { useMembership } from './useSession';

const ownAnnotations = (
  { boardId, userId }: Membership,
  documentId: string,
): ListSource<'annotations'> => ({
  boardId,
  collection: 'annotations',
  where: [
    ['boardId', '==', boardId],
    ['userId', '==', userId],
    ['documentId', '==', documentId],
  ],
});

const sharedAnnotations = ({
  boardId,
  id,
}: Version): ListSource<'annotations'> => ({
  boardId,
  collection: 'annotations',
  where: [
    ['versionId', '==', id],
    ['shared', '==', true],
  ],
});

/** On every version of a paper, with unsent ones and the markers of deleted ones. */
export function useOwnAnnotations(documentId: string): Live<Annotation[]> {
  return useList(ownAnnotations(useMembership(), documentId));
}

type NoteRecords = {
  own: Live<Annotation[][]>;
  shared: Live<Annotation[][]>;
  authors: Live<(DirectoryCard | null)[]>;
};

/** All that showing these versions' notes needs. To listen to it is also to save it on the device. */
export function useNoteRecords(versions: Version[]): NoteRecords {
  const membership = useMembership();
  const { boardId } = membership;
  const own = useLists(
    versions.map(({ documentId }) => ownAnnotations(membership, documentId)),
  );
  const shared = useLists(versions.map(sharedAnnotations));
  const authorIds = useMemo(
    () => [...new Set(shared.data?.flat().map(({ userId }) => userId))].sort(),
    [shared.data],
  );
  const authors = useRecords(
    authorIds.map(userId => ({
      boardId,
      collection: 'directory',
      id: membershipId(boardId, userId),
    })),
  );
  return { own, shared, authors };
}

export interface VersionNotes {
  /** The person's own and those that colleagues share, in page order. */
  all: Annotation[];
  byPage: Map<number, Annotation[]>;
  loaded: Live<object>;
  nameOf(authorId: string): string;
}

export function useVersionNotes(version: Version): VersionNotes {
  const { userId } = useMembership();
  const { own, shared, authors } = useNoteRecords([version]);
  const unsent = useUnsent('annotations');
  const notes = useMemo(() => {
    const all = [
      // The connection may have dropped after the paper arrived and before its notes did.
      ...(own.data?.[0] ?? unsent.map(({ record }) => record as Annotation)),
      ...(shared.data?.[0] ?? []).filter(note => note.userId !== userId),
    ]
      .filter(note => note.versionId === version.id && !note.deleted)
      .sort((a, b) => a.page - b.page);
    const byPage = new Map<number, Annotation[]>(
      all.map(({ page }) => [page, []]),
    );
    all.forEach(note => byPage.get(note.page)?.push(note));
    return { all, byPage };
  }, [own.data, shared.data, unsent, userId, version.id]);

  return {
    ...notes,
    loaded: allLive({ own, shared }),
    nameOf: authorId =>
      authors.data
        ? (authors.data.find(card => card?.userId === authorId)?.fullName ??
          t('common.formerMember'))
        : '…',
  };
}
