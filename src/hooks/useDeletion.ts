import { successorsFor } from '@domain/account/deletion';
import type { Board, DirectoryCard } from '@domain/people/records';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useMyBoards } from './useBoard';
import { directoryOf } from './useCard';
import { useLists, useRecord } from './useLive';
import { useServices } from './useServices';
import { useUserId } from './useSession';

/** A board whose only administrator is about to go. */
export interface Handover {
  board: Board;
  successors: DirectoryCard[];
}

export function useDeletionState(): Live<{
  requested: boolean;
  handovers: Handover[];
}> {
  const userId = useUserId();
  const request = useRecord({
    boardId: null,
    collection: 'deletionRequests',
    id: userId,
  });
  const boards = useMyBoards();
  const administered = (boards.data ?? []).filter(
    ({ membership }) => membership.role === 'admin',
  );
  const directories = useLists(
    administered.map(({ board }) => directoryOf(board.id)),
  );
  return mapLive(allLive({ request, boards, directories }), loaded => ({
    requested: loaded.request !== null,
    handovers: administered
      .map(({ board }, index) => ({
        board,
        successors: successorsFor(userId, loaded.directories[index]),
      }))
      .filter(({ successors }) => successors.length > 0),
  }));
}

/** Signs out too, which takes the person's data off this device. */
export function useRequestDeletion(): () => Promise<void> {
  const { records, clock, session } = useServices();
  const userId = useUserId();
  return async () => {
    await records.set('deletionRequests', {
      id: userId,
      userId,
      requestedAt: clock.now(),
      status: 'received',
    });
    await session.signOut();
  };
}
