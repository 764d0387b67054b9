import { useCallback, useMemo } from 'react';
import type { DirectoryCard } from '@domain/people/records';
import { t } from '@domain/text';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useList } from './useLive';
import { useMembership } from './useSession';

export type Colleague = DirectoryCard & { fullName: string };

const isColleague = (card: DirectoryCard): card is Colleague =>
  card.status === 'active' && card.fullName !== null;

/** Everyone who is or was on the active board. */
export function useCards(): Live<DirectoryCard[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'directory',
    where: [['boardId', '==', boardId]],
  });
}

/** The active board's present people, by name. */
export function useColleagues(): Live<Colleague[]> {
  const cards = useCards();
  return useMemo(
    () =>
      mapLive(cards, all =>
        all
          .filter(isColleague)
          .sort((a, b) => a.fullName.localeCompare(b.fullName)),
      ),
    [cards],
  );
}

/** Null for someone who has left the board or asked for deletion. */
export function useColleague(userId: string): Live<Colleague | null> {
  return mapLive(
    useColleagues(),
    all => all.find(card => card.userId === userId) ?? null,
  );
}

/** Names anyone who is or was on the active board. Records hold ids, never names. */
export function useNameOf(): (userId: string) => string {
  const { data } = useCards();
  return useCallback(
    userId =>
      data
        ? (data.find(card => card.userId === userId)?.fullName ??
          t('common.formerMember'))
        : '…',
    [data],
  );
}
