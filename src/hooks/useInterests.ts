import type {
  Declaration,
  DeclarationSubject,
  Interest,
} from '@domain/decisions/records';
import type { Live } from '@typings/live';
import { useList } from './useLive';
import { useMembership } from './useSession';

/** One person's register, or without a person the whole board's. */
export function useInterests(userId: string | null): Live<Interest[]> {
  const { boardId } = useMembership();
  const onBoard = ['boardId', '==', boardId] as const;
  return useList({
    boardId,
    collection: 'interests',
    where: userId ? [onBoard, ['userId', '==', userId]] : [onBoard],
  });
}

export function useDeclarations(
  { subjectType, subjectId }: DeclarationSubject,
  meetingId: string | null,
): Live<Declaration[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'declarations',
    // The rules follow an item's meeting, so the query has to name it.
    where: [
      ['meetingId', '==', meetingId],
      [`${subjectType}Id`, '==', subjectId],
    ],
  });
}
