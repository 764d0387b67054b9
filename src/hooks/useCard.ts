import { membershipId } from '@domain/ids';
import type { DirectoryCard } from '@domain/people/records';
import type { Live } from '@typings/live';
import { useRecord } from './useLive';
import { useSession } from './useSession';

/** One person's directory card on the active board, without loading the directory. */
export function useCard(userId: string | null): Live<DirectoryCard | null> {
  const { activeBoardId: boardId } = useSession();
  return useRecord(
    boardId && userId
      ? { boardId, collection: 'directory', id: membershipId(boardId, userId) }
      : null,
  );
}
