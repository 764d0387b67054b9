import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useAgenda } from '@hooks/useAgenda';
import { useMeeting } from '@hooks/useMeetings';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';

type Found = { meeting: Meeting; items: AgendaItem[]; item?: AgendaItem };

/** Null when the meeting is gone, or the item if one is named. */
export function useMeetingWithAgenda({
  meetingId,
  agendaItemId,
}: {
  meetingId: string;
  agendaItemId?: string;
}): Live<Found | null> {
  const parts = { meeting: useMeeting(meetingId), items: useAgenda(meetingId) };
  if (parts.meeting.data === null) return mapLive(parts.meeting, () => null);
  return mapLive(allLive(parts), ({ meeting, items }) => {
    const item = items.find(({ id }) => id === agendaItemId);
    return meeting && (item || !agendaItemId) ? { meeting, items, item } : null;
  });
}
