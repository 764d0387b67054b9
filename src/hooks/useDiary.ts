import { diaryOf, type DiaryEntry } from '@domain/home/diary';
import { comingFrom } from '@domain/home/next';
import type { Attendance, Meeting } from '@domain/meetings/records';
import { deviceTimeZone, MINUTE, type Instant } from '@domain/time';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { allLive, mapLive } from '@utils/live';
import { myOutstandingItems } from './useActionItems';
import { useMyBoards } from './useBoard';
import { useList, useLists, useRecords } from './useLive';
import { comingMeetings } from './useMeetings';
import { useNow } from './useNow';
import { useMembership, useUserId } from './useSession';

const MEETINGS_ON_HOME = 2;

/** Leaves out old meetings that are "in progress" only because nobody ended them. */
function meetingsAhead(boardId: string, now: Instant): ListSource<'meetings'> {
  const { where = [], ...source } = comingMeetings(boardId);
  return {
    ...source,
    where: [...where, ['endAt', '>', comingFrom(now)]],
    orderBy: ['endAt', 'asc'],
    savedAs: 'ahead',
  };
}

export function useNextMeetings(now: Instant): Live<Meeting[]> {
  return useList({
    ...meetingsAhead(useMembership().boardId, now),
    limit: MEETINGS_ON_HOME,
    savedAs: 'next',
  });
}

/** The person's own answers to those of the meetings that they are invited to. */
export function useMyAnswers(meetings: Meeting[]): Attendance[] {
  const id = useUserId();
  const { data = [] } = useRecords(
    meetings
      .filter(({ attendeeIds }) => attendeeIds.includes(id))
      .map(({ boardId, id: parentId }) => ({
        boardId,
        collection: 'attendance',
        parentId,
        id,
      })),
  );
  return data.filter(answer => answer !== null);
}

/** Each board is asked on its own, and the answers meet only on this device. */
export function useDiary(): Live<DiaryEntry[]> {
  const now = useNow(MINUTE);
  const boards = useMyBoards();
  const mine = boards.data ?? [];
  const meetings = useLists(
    mine.map(({ board }) => meetingsAhead(board.id, now)),
  );
  const actionItems = useLists(
    mine.map(({ membership }) => myOutstandingItems(membership)),
  );
  const declinedIds = useMyAnswers(meetings.data?.flat() ?? [])
    .filter(({ rsvp }) => rsvp === 'no')
    .map(({ meetingId }) => meetingId);

  return mapLive(allLive({ boards, meetings, actionItems }), all =>
    diaryOf(
      all.boards.map(({ board, membership: { role, userId } }, index) => ({
        board,
        meetings: all.meetings[index].filter(
          ({ attendeeIds }) => role === 'admin' || attendeeIds.includes(userId),
        ),
        actionItems: all.actionItems[index],
      })),
      declinedIds,
      now,
      deviceTimeZone(),
    ),
  );
}
