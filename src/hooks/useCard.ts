import { membershipId } from '@domain/ids';
import type { DirectoryCard } from '@domain/people/records';
import { t } from '@domain/text';
import type { Live } from '@typings/live';
import type { ListSource, RecordSource } from '@typings/source';
import { useRecord, useRecords } from './useLive';
import { useMembership, useSession } from './useSession';

const cardOf = (
  boardId: string,
  userId: string,
): RecordSource<'directory'> => ({
  boardId,
  collection: 'directory',
  id: membershipId(boardId, userId),
});

export const directoryOf = (boardId: string): ListSource<'directory'> => ({
  boardId,
  collection: 'directory',
  where: [['boardId', '==', boardId]],
});

/** One person's directory card on the active board, or on the first while none is chosen. */
export function useCard(userId: string | null): Live<DirectoryCard | null> {
  const { activeBoardId, memberships } = useSession();
  const boardId = activeBoardId ?? memberships?.[0]?.boardId;
  return useRecord(boardId && userId ? cardOf(boardId, userId) : null);
}

/** Like `useNameOf`, but reads only these people's cards and not the whole directory. */
export function useNamesOf(userIds: string[]): (userId: string) => string {
  const { boardId } = useMembership();
  const wanted = [...new Set(userIds)];
  const { data } = useRecords(wanted.map(userId => cardOf(boardId, userId)));
  return userId =>
    data
      ? (data[wanted.indexOf(userId)]?.fullName ?? t('common.formerMember'))
      : '…';
}
