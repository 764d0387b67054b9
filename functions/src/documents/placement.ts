import type { Paper, PaperAccess } from '@domain/documents/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Work } from '../core/Work';

export function requireChangeable(paper: Paper): void {
  if (paper.minutesAccess)
    throw new Refusal(t('documents.minutesAreFinal'), { field: 'title' });
}

/** Leaders reach a committee's paper only through a seat on it. */
export async function checkedAccess(
  work: Work,
  boardId: string,
  { accessCommitteeIds, visibleToLeaders }: PaperAccess,
): Promise<PaperAccess> {
  await Promise.all(
    accessCommitteeIds.map(id =>
      work.requireOnBoard('committees', id, boardId),
    ),
  );
  return {
    accessCommitteeIds,
    visibleToLeaders: visibleToLeaders && accessCommitteeIds.length === 0,
  };
}

/** A draft meeting holds back a paper that members have not had yet, and never takes one away. */
export async function checkedMeetingLink(
  work: Work,
  boardId: string,
  meetingId: string | null,
  isCirculating: boolean,
): Promise<Pick<Paper, 'meetingId' | 'heldForDraft'>> {
  const meeting = meetingId
    ? await work.requireOnBoard('meetings', meetingId, boardId)
    : null;
  return {
    meetingId,
    heldForDraft: meeting?.publishedAt === null && !isCirculating,
  };
}
