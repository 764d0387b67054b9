import type { Board, Committee, Membership } from '@domain/people/records';
import { deviceTimeZone } from '@domain/time';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useIsJoining } from './useJoining';
import { useList, useRecord, useRecords } from './useLive';
import { useMembership, useOnline, useSession } from './useSession';

export function useBoard(): Live<Board | null> {
  const { boardId } = useMembership();
  return useRecord({ boardId, collection: 'boards', id: boardId });
}

/** Every board that the person can use, by name. */
export function useMyBoards(): Live<
  { board: Board; membership: Membership }[]
> {
  const { memberships } = useSession();
  const online = useOnline();
  const joining = useIsJoining();
  const boards = useRecords(
    (memberships ?? []).map(({ boardId }) => ({
      boardId,
      collection: 'boards',
      id: boardId,
    })),
  );
  if (!memberships || joining)
    return {
      status: online ? 'loading' : 'offline',
      data: undefined,
      retry: boards.retry,
    };
  return mapLive(boards, found =>
    found
      .flatMap((board, index) =>
        board ? [{ board, membership: memberships[index] }] : [],
      )
      .sort((a, b) => a.board.name.localeCompare(b.board.name)),
  );
}

/** A board that the person administers, preferring the active one. */
export function useAdministeredBoardId(): string | undefined {
  const { memberships, activeBoardId } = useSession();
  const boardIds = (memberships ?? [])
    .filter(({ role }) => role === 'admin')
    .map(({ boardId }) => boardId);
  return boardIds.find(id => id === activeBoardId) ?? boardIds[0];
}

export function useBoardTimeZone(): string {
  return useBoard().data?.timeZone ?? deviceTimeZone();
}

export function useCommittees(): Live<Committee[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'committees',
    where: [['boardId', '==', boardId]],
    orderBy: ['name', 'asc'],
  });
}

export function useCommittee(id: string | null): Live<Committee | null> {
  return mapLive(
    useCommittees(),
    all => all.find(committee => committee.id === id) ?? null,
  );
}
