import type { ReadMark } from '@domain/reader/records';
import type { Live } from '@typings/live';
import { useRecord } from './useLive';
import { useMembership } from './useSession';

/** Null until the person has opened the paper. */
export function useReadMark(documentId: string): Live<ReadMark | null> {
  const { boardId, userId } = useMembership();
  return useRecord({
    boardId,
    collection: 'readMarks',
    id: `${documentId}_${userId}`,
  });
}
