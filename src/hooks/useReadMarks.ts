import type { Membership } from '@domain/people/records';
import { readMarkId, type ReadMark } from '@domain/reader/records';
import type { Live } from '@typings/live';
import type { RecordSource } from '@typings/source';
import { useRecord, useRecords } from './useLive';
import { useMembership } from './useSession';

const markOf = (
  { boardId, userId }: Membership,
  documentId: string,
): RecordSource<'readMarks'> => ({
  boardId,
  collection: 'readMarks',
  id: readMarkId(documentId, userId),
});

/** Null until the person has opened the paper. */
export function useReadMark(documentId: string): Live<ReadMark | null> {
  return useRecord(markOf(useMembership(), documentId));
}

export function useReadMarks(documentIds: string[]): Live<(ReadMark | null)[]> {
  const membership = useMembership();
  return useRecords(documentIds.map(id => markOf(membership, id)));
}
