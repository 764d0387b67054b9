import { canOpen } from '@domain/access';
import type { Paper } from '@domain/documents/records';
import { useReadMark } from '@hooks/useReadMarks';
import { useMembership } from '@hooks/useSession';

export type PaperStatus = 'recused' | 'withdrawn' | 'held' | 'new';

/** What sets a paper apart for this person. It is new until they have opened its current version. */
export function usePaperStatus(paper: Paper): PaperStatus | null {
  const membership = useMembership();
  const mark = useReadMark(paper.id);
  if (!canOpen(membership, paper)) return 'recused';
  if (paper.withdrawn) return 'withdrawn';
  if (paper.heldForDraft) return 'held';
  const isUnread =
    mark.status === 'ready' && (mark.data?.version ?? 0) < paper.currentVersion;
  return isUnread ? 'new' : null;
}
