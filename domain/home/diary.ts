import { isOverdue } from '../actionItems/due';
import type { ActionItem } from '../actionItems/records';
import type { Meeting } from '../meetings/records';
import type { Board } from '../people/records';
import { dayIn, type Day, type Instant } from '../time';

export interface BoardBusiness {
  board: Board;
  meetings: Meeting[];
  actionItems: ActionItem[];
}

interface Dated {
  id: string;
  board: Board;
  /** Null for an overdue action item. */
  day: Day | null;
}

export interface MeetingEntry extends Dated {
  meeting: Meeting;
  declined: boolean;
  clashes: { board: Board; meeting: Meeting }[];
}

export type DiaryEntry = MeetingEntry | (Dated & { item: ActionItem });

const overlap = (a: Meeting, b: Meeting): boolean =>
  a.id !== b.id && a.startAt < b.endAt && b.startAt < a.endAt;

/** Overdue items, then day by day with meetings before action items. A declined meeting clashes with nothing. */
export function diaryOf(
  boards: BoardBusiness[],
  declinedIds: string[],
  now: Instant,
  zone: string,
): DiaryEntry[] {
  const meetings = boards
    .flatMap(({ board, meetings: own }) =>
      own.map(meeting => ({
        board,
        meeting,
        declined: declinedIds.includes(meeting.id),
      })),
    )
    .sort((a, b) => a.meeting.startAt - b.meeting.startAt);
  const items = boards
    .flatMap(({ board, actionItems }) =>
      actionItems.map(item => ({ board, item })),
    )
    .sort((a, b) => a.item.dueDate.localeCompare(b.item.dueDate));

  return [
    ...meetings.map(entry => ({
      ...entry,
      id: entry.meeting.id,
      day: dayIn(entry.meeting.startAt, zone),
      clashes: meetings.filter(
        other =>
          !entry.declined &&
          !other.declined &&
          overlap(entry.meeting, other.meeting),
      ),
    })),
    ...items.map(({ board, item }) => ({
      id: item.id,
      board,
      item,
      day: isOverdue(item, dayIn(now, board.timeZone)) ? null : item.dueDate,
    })),
  ].sort((a, b) => (a.day ?? '').localeCompare(b.day ?? ''));
}
