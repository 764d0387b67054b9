import type { Attendance, Meeting } from '@domain/meetings/records';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList, useRecord } from './useLive';
import { useMembership } from './useSession';

/** Published meetings that have not been ended or cancelled, soonest first. */
export const comingMeetings = (boardId: string): ListSource<'meetings'> => ({
  boardId,
  collection: 'meetings',
  where: [
    ['boardId', '==', boardId],
    ['status', 'in', ['scheduled', 'in_progress']],
  ],
  orderBy: ['startAt', 'asc'],
  byAudience: true,
});

export function useMeeting(id: string | null): Live<Meeting | null> {
  const { boardId } = useMembership();
  return useRecord(id ? { boardId, collection: 'meetings', id } : null);
}

export function useAttendance(meetingId: string): Live<Attendance[]> {
  const { boardId } = useMembership();
  return useList({ boardId, collection: 'attendance', parentId: meetingId });
}
