import { useMemo } from 'react';
import type { Meeting } from '@domain/meetings/records';
import { MINUTE } from '@domain/time';
import type { Arrangements, TravelPlan } from '@domain/travel/records';
import { rosterOf, type RosterEntry } from '@domain/travel/roster';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useCards, useNameOf } from './useDirectory';
import { useList, useRecord } from './useLive';
import { useAttendance } from './useMeetings';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useMembership } from './useSession';

export function useMyTravelPlan(meetingId: string): Live<TravelPlan | null> {
  const { boardId, userId } = useMembership();
  return useRecord({
    boardId,
    collection: 'travelPlans',
    parentId: meetingId,
    id: userId,
  });
}

export function useTravelChanges(meetingId: string): {
  save(arrangements: Arrangements): Promise<void>;
  remove(): Promise<void>;
} {
  const { records } = useServices();
  const { boardId, userId } = useMembership();
  return {
    save: arrangements =>
      records.set(
        'travelPlans',
        { ...arrangements, id: userId, boardId, meetingId, userId },
        meetingId,
      ),
    remove: () => records.remove('travelPlans', userId, meetingId),
  };
}

export function useTravelRoster(meeting: Meeting): Live<RosterEntry[]> {
  const attendance = useAttendance(meeting.id);
  const plans = useList({
    boardId: meeting.boardId,
    collection: 'travelPlans',
    parentId: meeting.id,
  });
  const names = useCards();
  const nameOf = useNameOf();
  const now = useNow(MINUTE);
  return useMemo(
    () =>
      mapLive(allLive({ attendance, plans, names }), parts =>
        rosterOf({ ...parts, meeting }, nameOf, now),
      ),
    [attendance, meeting, nameOf, names, now, plans],
  );
}
