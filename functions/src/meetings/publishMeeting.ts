import type { Paper } from '@domain/documents/records';
import * as contracts from '@domain/meetings/contracts';
import type { Meeting } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import { refreshPapers, storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import type { Work } from '../core/Work';
import { announceReleased } from '../documents/announcePaper';
import { agendaOf } from './agenda';
import { requireTimeToAnswer } from './checkDetails';
import { afterStep, onMeeting } from './meetingRules';
import { storeMeeting } from './storeMeeting';

async function releaseHeldPapers(
  work: Work,
  meetingId: string,
): Promise<Paper[]> {
  const papers = await work.list('documents', {
    where: [['meetingId', '==', meetingId]],
  });
  return Promise.all(
    papers
      .filter(paper => paper.heldForDraft)
      .map(paper =>
        storePaper(work, {
          ...paper,
          heldForDraft: false,
          publishedAt: work.now,
        }),
      ),
  );
}

/** Invites the attendees, releases the papers held for the draft, and gives presenters theirs. */
export async function publish(
  work: Work,
  caller: Membership,
  draft: Meeting,
): Promise<void> {
  const after = {
    ...afterStep(draft, 'publish', work.now),
    publishedAt: work.now,
  };
  requireTimeToAnswer(after, work.now);
  await storeMeeting(work, { before: draft, after });
  await announceReleased(work, caller, await releaseHeldPapers(work, draft.id));
  const items = await agendaOf(work, draft.id);
  await refreshPapers(
    work,
    items.flatMap(item => item.documentIds),
  );
}

export const publishMeeting = boardAction(contracts.publishMeeting, {
  ...onMeeting,
  run: ({ work, caller, target }) => publish(work, caller, target),
});
