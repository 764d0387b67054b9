import type { Paper } from '@domain/documents/records';
import type { Meeting } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import type { ViewEvent } from '@domain/reader/records';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { useList, useLists, usePages, type Paged } from './useLive';
import { comingMeetings } from './useMeetings';
import { useMembership } from './useSession';

const MEETINGS_SHOWN = 4;

type Whose = 'mine' | 'everyone';

const eventsOf = (
  { boardId, userId }: Membership,
  documentId: string,
  whose: Whose,
): ListSource<'viewEvents'> => ({
  boardId,
  collection: 'viewEvents',
  where: [
    ['boardId', '==', boardId],
    ['documentId', '==', documentId],
    ...(whose === 'mine' ? [['userId', '==', userId] as const] : []),
  ],
});

/** Only administrators may ask for everyone's. */
export function useViewEvents(
  documentId: string,
  whose: Whose,
): Live<ViewEvent[]> {
  return useList(eventsOf(useMembership(), documentId, whose));
}

/** For administrators: everyone's events, paper by paper. */
export function useViewEventsOfEach(
  documentIds: string[],
): Live<ViewEvent[][]> {
  const membership = useMembership();
  return useLists(documentIds.map(id => eventsOf(membership, id, 'everyone')));
}

/** The next few meetings, and the board's papers from the newest. */
export function useEngagementSubjects(): {
  meetings: Live<Meeting[]>;
  papers: Paged<Paper>;
} {
  const { boardId } = useMembership();
  return {
    meetings: useList({ ...comingMeetings(boardId), limit: MEETINGS_SHOWN }),
    papers: usePages({
      boardId,
      collection: 'documents',
      where: [['boardId', '==', boardId]],
      orderBy: ['publishedAt', 'desc'],
      byAudience: true,
      savedAs: 'engagement',
    }),
  };
}
