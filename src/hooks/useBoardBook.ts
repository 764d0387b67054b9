import { useEffect, useMemo } from 'react';
import { canOpen } from '@domain/access';
import {
  boardBookOf,
  tallyOf,
  totalOf,
  type BoardBook,
  type Tally,
} from '@domain/reader/book';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useAgenda } from './useAgenda';
import { useDeviceValue } from './useDeviceValue';
import { useList } from './useLive';
import { useMeetingPapers, usePapersById } from './usePapers';
import { useReadMarks } from './useReadMarks';
import { useForgetClosedPapers } from './useSavedCopies';
import { useMembership } from './useSession';

const NEWEST_PAPERS = 10;

const useTally = (
  meetingId: string,
): ReturnType<typeof useDeviceValue<Tally>> =>
  useDeviceValue<Tally>(`bookTally/${meetingId}`);

export function useBoardBook(meetingId: string): Live<BoardBook> {
  const membership = useMembership();
  const agenda = useAgenda(meetingId);
  const papers = useMeetingPapers(meetingId);
  const ids = papers.data?.map(({ id }) => id) ?? [];
  const marks = useReadMarks(ids);
  // The viewer asks for each paper by its id, and must find it saved that way.
  usePapersById(ids);
  useForgetClosedPapers(papers.data ?? []);

  const book = useMemo(
    () =>
      mapLive(allLive({ papers, agenda, marks }), parts =>
        boardBookOf(membership, parts),
      ),
    [membership, papers, agenda, marks],
  );
  const [, setTally] = useTally(meetingId);
  useEffect(() => {
    const open = book.data?.chapters.filter(({ state }) => state !== 'recused');
    if (open) setTally(open.map(({ paper, mark }) => tallyOf(paper, mark)));
  }, [book.data, setTally]);
  return book;
}

/**
 * The share of a book that has been read, for a fixed number of reads: its newest papers
 * as they are now, and the rest as this device last saw them. Null when that is not enough to tell.
 */
export function useBookPercent(meetingId: string): number | null {
  const membership = useMembership();
  const { boardId } = membership;
  const [tally] = useTally(meetingId);
  const newest = useList({
    boardId,
    collection: 'documents',
    where: [
      ['boardId', '==', boardId],
      ['meetingId', '==', meetingId],
    ],
    orderBy: ['publishedAt', 'desc'],
    limit: NEWEST_PAPERS,
    byAudience: true,
  }).data;
  const marks = useReadMarks(newest?.map(({ id }) => id) ?? []).data;
  if (!newest || !marks) return null;
  const allAttached = newest.length < NEWEST_PAPERS;
  if (!allAttached && !tally) return null;

  const { percent, pageCount } = totalOf([
    ...newest.flatMap((paper, index) =>
      canOpen(membership, paper) && !paper.withdrawn
        ? [tallyOf(paper, marks[index])]
        : [],
    ),
    ...(tally ?? []).filter(
      seen =>
        !newest.some(({ id }) => id === seen.id) &&
        !(allAttached && seen.meetingId === meetingId),
    ),
  ]);
  return pageCount > 0 ? percent : null;
}
