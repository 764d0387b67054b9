import type { Paper } from '@domain/documents/records';
import { useList } from './useLive';
import { useMembership } from './useSession';

/** The papers uploaded for a meeting, by title, and then the board's others, newest first. */
export function useLinkablePapers(meetingId: string | null): Paper[] {
  const { boardId } = useMembership();
  const papers = {
    boardId,
    collection: 'documents',
    byAudience: true,
  } as const;
  const onBoard = ['boardId', '==', boardId] as const;
  const { data: own = [] } = useList(
    meetingId
      ? { ...papers, where: [onBoard, ['meetingId', '==', meetingId]] }
      : null,
  );
  const { data: all = [] } = useList({ ...papers, where: [onBoard] });
  const others = all
    .filter(paper => !own.some(({ id }) => id === paper.id))
    .sort((a, b) => b.publishedAt - a.publishedAt);
  const byTitle = [...own].sort((a, b) =>
    a.title.localeCompare(b.title, undefined, { numeric: true }),
  );
  return [...byTitle, ...others].filter(paper => !paper.withdrawn);
}
