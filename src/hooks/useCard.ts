import { membershipId } from '@domain/ids';
import type { DirectoryCard } from '@domain/people/records';
import { t } from '@domain/text';
import { savedKey } from '@services/savedData.service';
import type { Live } from '@typings/live';
import type { ListSource, RecordSource } from '@typings/source';
import { mapLive } from '@utils/live';
import { useRecord, useRecords } from './useLive';
import { useServices } from './useServices';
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

/** Reads only these people's cards. Until they come, and offline, a saved directory stands in. */
export function useCardsOf(userIds: string[]): Live<DirectoryCard[]> {
  const { saved } = useServices();
  const { boardId, userId } = useMembership();
  const wanted = [...new Set(userIds)];
  const cards = mapLive(
    useRecords(wanted.map(id => cardOf(boardId, id))),
    found => found.filter(card => card !== null),
  );
  if (cards.status === 'ready') return cards;
  const directory = saved.read(savedKey(userId, directoryOf(boardId))) ?? [];
  const data = (directory as DirectoryCard[]).filter(card =>
    wanted.includes(card.userId),
  );
  return data.length === wanted.length
    ? { ...cards, status: 'ready', data }
    : cards;
}

export function namesFrom(
  cards: DirectoryCard[] | undefined,
): (userId: string) => string {
  const names = new Map(cards?.map(card => [card.userId, card.fullName]));
  return userId =>
    cards ? (names.get(userId) ?? t('common.formerMember')) : '…';
}

/** Like `useNameOf`, without reading the whole directory. */
export const useNamesOf = (userIds: string[]): ((userId: string) => string) =>
  namesFrom(useCardsOf(userIds).data);
