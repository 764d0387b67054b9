import type { AgendaItem } from '@domain/meetings/records';
import type { Live } from '@typings/live';
import { useList } from './useLive';
import { useMembership } from './useSession';

export function useAgenda(meetingId: string): Live<AgendaItem[]> {
  const { boardId } = useMembership();
  return useList({
    boardId,
    collection: 'agendaItems',
    where: [['meetingId', '==', meetingId]],
    orderBy: ['position', 'asc'],
  });
}
