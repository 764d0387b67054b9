import type { Membership } from '@domain/people/records';
import type { Annotation } from '@domain/reader/records';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList } from './useLive';
import { useMembership } from './useSession';

export const ownAnnotations = (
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

/** On every version of a paper, with unsent ones and the markers of deleted ones. */
export function useOwnAnnotations(documentId: string): Live<Annotation[]> {
  return useList(ownAnnotations(useMembership(), documentId));
}
