import { useMemo } from 'react';
import type { DirectoryCard } from '@domain/people/records';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { directoryOf, namesFrom, useCardsOf } from './useCard';
import { useList } from './useLive';
import { useMembership } from './useSession';

export type Colleague = DirectoryCard & { fullName: string };

const isColleague = (card: DirectoryCard): card is Colleague =>
  card.status === 'active' && card.fullName !== null;

const colleaguesAmong = (cards: DirectoryCard[]): Colleague[] =>
  cards
    .filter(isColleague)
    .sort((a, b) => a.fullName.localeCompare(b.fullName));

/** Everyone who is or was on the active board. */
export function useCards(): Live<DirectoryCard[]> {
  return useList(directoryOf(useMembership().boardId));
}

/** The active board's present people, by name. */
export function useColleagues(): Live<Colleague[]> {
  const cards = useCards();
  return useMemo(() => mapLive(cards, colleaguesAmong), [cards]);
}

/** Those of these people who are still on the board, by name. */
export function useColleaguesAmong(userIds: string[]): Live<Colleague[]> {
  return mapLive(useCardsOf(userIds), colleaguesAmong);
}

/** Null for someone who has left the board or asked for deletion. */
export function useColleague(userId: string): Live<Colleague | null> {
  return mapLive(useColleaguesAmong([userId]), ([card = null]) => card);
}

/** Names anyone who is or was on the active board. Records hold ids, never names. */
export function useNameOf(): (userId: string) => string {
  const { data } = useCards();
  return useMemo(() => namesFrom(data), [data]);
}
