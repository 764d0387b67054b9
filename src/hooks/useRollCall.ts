import { electorateOf, meetingElectorate } from '@domain/decisions/quorum';
import type { Electorate, RollCall } from '@domain/decisions/records';
import type { Attendance, Meeting } from '@domain/meetings/records';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useBoard, useCommittees } from './useBoard';
import { useColleagues } from './useDirectory';
import { useRecord } from './useLive';
import { useAttendance } from './useMeetings';
import { useMembership } from './useSession';

/** Null until it is first taken. */
export function useRollCall(meetingId: string | null): Live<RollCall | null> {
  const { boardId } = useMembership();
  return useRecord(
    meetingId ? { boardId, collection: 'rollCalls', id: meetingId } : null,
  );
}

/** Today's voters on a committee, or on the whole board. */
export function useElectorate(committeeId: string | null): Live<Electorate> {
  return mapLive(
    allLive({
      people: useColleagues(),
      board: useBoard(),
      committees: useCommittees(),
    }),
    ({ people, board, committees }) =>
      electorateOf(
        people,
        board ?? { quorum: null },
        committees.find(({ id }) => id === committeeId) ?? null,
      ),
  );
}

export interface Turnout {
  electorate: Electorate;
  rollCall: RollCall | null;
  attendance: Attendance[];
}

export function useTurnout(meeting: Meeting): Live<Turnout> {
  return mapLive(
    allLive({
      electorate: useElectorate(meeting.committeeId),
      rollCall: useRollCall(meeting.id),
      attendance: useAttendance(meeting.id),
    }),
    parts => ({
      ...parts,
      electorate: meetingElectorate(meeting, parts.rollCall, parts.electorate),
    }),
  );
}

/** Approved minutes lock the roll call and the declarations that they quote. */
export function useIsRecordLocked(meetingId: string | null): boolean {
  const { boardId } = useMembership();
  const minutes = useRecord(
    meetingId ? { boardId, collection: 'minutes', id: meetingId } : null,
  );
  return minutes.data?.status === 'approved';
}
