import type { ActionItem } from '@domain/actionItems/records';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useList, useRecord } from './useLive';
import { useMeeting } from './useMeetings';
import { useMembership } from './useSession';

const MEETINGS_OFFERED = 40;

/** Read through the rules, so a meeting that is hidden from the person is null. */
export function useActionItemSource({
  meetingId,
  agendaItemId: id,
}: Pick<ActionItem, 'meetingId' | 'agendaItemId'>): {
  meeting: Meeting | null;
  agendaItem: AgendaItem | null;
} {
  const { boardId } = useMembership();
  const meeting = useMeeting(meetingId).data ?? null;
  const agendaItem = useRecord(
    meeting && id ? { boardId, collection: 'agendaItems', id } : null,
  );
  return { meeting, agendaItem: agendaItem.data ?? null };
}

/** The meetings that an administrator can name as an item's source, latest first. */
export function useSourceChoices(current: Meeting | null): Meeting[] {
  const { boardId } = useMembership();
  const { data: latest = [] } = useList({
    boardId,
    collection: 'meetings',
    where: [['boardId', '==', boardId]],
    orderBy: ['startAt', 'desc'],
    limit: MEETINGS_OFFERED,
  });
  return !current || latest.some(({ id }) => id === current.id)
    ? latest
    : [...latest, current];
}
