import { useCallback, useMemo } from 'react';
import type { DirectoryCard } from '@domain/people/records';
import { t } from '@domain/text';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useList } from './useLive';
import { useMembership } from './useSession';

export type Colleague = DirectoryCard & { fullName: string };

function useCards(): Live<DirectoryCard[]> {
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
          .filter(
            (card): card is Colleague =>
              card.status === 'active' && card.fullName !== null,
          )
          .sort((a, b) => a.fullName.localeCompare(b.fullName)),
      ),
    [cards],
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
