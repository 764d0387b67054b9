import { stillDeferred } from '@domain/meetings/agenda';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { savedKey } from '@services/savedData.service';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList, useLists, useRecord } from './useLive';
import { useServices } from './useServices';
import { useIsAdmin, useMembership } from './useSession';

/** A deferred item is offered to this many of the meetings that follow. */
const MEETINGS_LOOKED_BACK = 3;

const agendaOf = (
  boardId: string,
  meetingId: string,
): ListSource<'agendaItems'> => ({
  boardId,
  collection: 'agendaItems',
  where: [['meetingId', '==', meetingId]],
  orderBy: ['position', 'asc'],
});

export function useAgenda(meetingId: string): Live<AgendaItem[]> {
  return useList(agendaOf(useMembership().boardId, meetingId));
}

/** Asks the server at once, without waiting for the listener to reconnect. */
export function useRefreshAgenda(meetingId: string): () => Promise<void> {
  const { records, saved, live } = useServices();
  const { boardId, userId } = useMembership();
  return async () => {
    const source = agendaOf(boardId, meetingId);
    saved.write(
      savedKey(userId, source),
      source,
      await records.fetchList(source),
    );
    live.retryFailed();
  };
}

export function useCanEditAgenda({ id, boardId, status }: Meeting): boolean {
  const isAdmin = useIsAdmin();
  const minutes = useRecord(
    isAdmin && status === 'completed'
      ? { boardId, collection: 'minutes', id }
      : null,
  );
  return (
    isAdmin && status !== 'cancelled' && minutes.data?.status !== 'approved'
  );
}

/** What the same board or committee deferred lately. Only for administrators. */
export function useDeferredItems(
  meeting: Meeting,
  agenda: AgendaItem[],
): { item: AgendaItem; from: Meeting }[] {
  const { boardId, committeeId, startAt } = meeting;
  const { data: earlier = [] } = useList({
    boardId,
    collection: 'meetings',
    where: [
      ['boardId', '==', boardId],
      ['committeeId', '==', committeeId],
      ['status', 'in', ['draft', 'scheduled', 'in_progress', 'completed']],
      ['startAt', '<', startAt],
    ],
    orderBy: ['startAt', 'desc'],
    limit: MEETINGS_LOOKED_BACK,
    savedAs: `before-${meeting.id}`,
  });
  const { data: agendas = [] } = useLists(
    earlier.map(({ id }) => agendaOf(boardId, id)),
  );
  const waiting = stillDeferred(agendas.flat(), agenda);
  return earlier.flatMap(from =>
    waiting
      .filter(item => item.meetingId === from.id)
      .map(item => ({ item, from })),
  );
}
