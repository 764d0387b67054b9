import * as contracts from '@domain/meetings/contracts';
import type { Meeting } from '@domain/meetings/records';
import { refreshPapers, storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import type { Work } from '../core/Work';
import { agendaOf } from './agenda';
import { requireTimeToAnswer } from './checkDetails';
import { afterStep, onMeeting } from './meetingRules';
import { storeMeeting } from './storeMeeting';

async function releaseHeldPapers(work: Work, meetingId: string): Promise<void> {
  const papers = await work.list('documents', {
    where: [['meetingId', '==', meetingId]],
  });
  await Promise.all(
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
export async function publish(work: Work, draft: Meeting): Promise<void> {
  const after = {
    ...afterStep(draft, 'publish', work.now),
    publishedAt: work.now,
  };
  requireTimeToAnswer(after, work.now);
  await storeMeeting(work, { before: draft, after });
  await releaseHeldPapers(work, draft.id);
  const items = await agendaOf(work, draft.id);
  await refreshPapers(
    work,
    items.flatMap(item => item.documentIds),
  );
}

export const publishMeeting = boardAction(contracts.publishMeeting, {
  ...onMeeting,
  run: ({ work, target }) => publish(work, target),
});
