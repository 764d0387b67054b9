import { canOpen, paperAudience, type Viewer } from '../access';
import type { Paper } from '../documents/records';

/** The item's papers that stay shut to its presenter even once the meeting is published. */
export function papersShutTo(
  presenter: Viewer,
  meetingId: string,
  papers: Paper[],
): Paper[] {
  return papers.filter(paper => {
    const heldForDraft = paper.heldForDraft && paper.meetingId !== meetingId;
    const audience = paperAudience({ ...paper, heldForDraft }, [
      presenter.userId,
    ]);
    return !canOpen(presenter, { ...paper, audience });
  });
}
