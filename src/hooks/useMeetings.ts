import type {
  Attendance,
  Meeting,
  MeetingStatus,
} from '@domain/meetings/records';
import { OPEN_STATUSES } from '@domain/meetings/status';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList, usePages, useRecord, type Paged } from './useLive';
import { useMembership } from './useSession';

export type MeetingPeriod = 'upcoming' | 'past';

const meetingsThatAre = (
  boardId: string,
  statuses: MeetingStatus[],
  direction: 'asc' | 'desc',
): ListSource<'meetings'> => ({
  boardId,
  collection: 'meetings',
  where: [
    ['boardId', '==', boardId],
    ['status', 'in', statuses],
  ],
  orderBy: ['startAt', direction],
  byAudience: true,
});

/** Published meetings that have not been ended or cancelled, soonest first. */
export const comingMeetings = (boardId: string): ListSource<'meetings'> =>
  meetingsThatAre(boardId, ['scheduled', 'in_progress'], 'asc');

/** Administrators' upcoming meetings include the drafts. */
export function useMeetingList(period: MeetingPeriod): Paged<Meeting> {
  const { boardId, role } = useMembership();
  const sources = {
    upcoming:
      role === 'admin'
        ? meetingsThatAre(boardId, OPEN_STATUSES, 'asc')
        : comingMeetings(boardId),
    past: meetingsThatAre(boardId, ['completed', 'cancelled'], 'desc'),
  };
  return usePages({ ...sources[period], savedAs: period }, 15);
}

export function useMeeting(id: string | null): Live<Meeting | null> {
  const { boardId } = useMembership();
  return useRecord(id ? { boardId, collection: 'meetings', id } : null);
}

export function useAttendance(meetingId: string): Live<Attendance[]> {
  const { boardId } = useMembership();
  return useList({ boardId, collection: 'attendance', parentId: meetingId });
}
