import { isNarrower, paperAudience } from '@domain/access';
import type { Paper } from '@domain/documents/records';
import { sortKey, titleKey } from '@domain/documents/titles';
import type { AgendaItem } from '@domain/meetings/records';
import type { Work } from '../core/Work';
import { minutesFollow } from '../minutes/parts';
import { retractHiddenNotices } from './inbox';

/** A presenter gains a paper only once the meeting is published. */
async function presentersOf(
  work: Work,
  items: AgendaItem[],
): Promise<string[]> {
  const presenters = await Promise.all(
    items.map(async ({ presenterUserId, meetingId }) =>
      presenterUserId && (await work.get('meetings', meetingId))?.publishedAt
        ? [presenterUserId]
        : [],
    ),
  );
  return presenters.flat().sort();
}

/** The only way to write a paper: who may see and open it is derived here. */
export async function storePaper(
  work: Work,
  paper: Omit<Paper, 'audience' | 'recusedUserIds' | 'titleKey' | 'sortKey'>,
): Promise<Paper> {
  const linksIt = {
    where: [['documentIds', 'array-contains', paper.id]],
  } as const;
  const [before, items, resolutions] = await Promise.all([
    work.get('documents', paper.id),
    work.list('agendaItems', linksIt),
    work.list('resolutions', linksIt),
  ]);

  const stored = work.set('documents', {
    ...paper,
    titleKey: titleKey(paper.title),
    sortKey: sortKey(paper.title),
    audience: paperAudience(paper, await presentersOf(work, items)),
    recusedUserIds: [
      ...new Set(
        [...items, ...resolutions, paper.minutesAccess].flatMap(
          business => business?.recusedUserIds ?? [],
        ),
      ),
    ],
  });
  if (before && isNarrower(stored, before))
    await retractHiddenNotices(work, stored.id);
  await minutesFollow(
    work,
    [...items, ...resolutions].map(({ meetingId }) => meetingId),
  );
  return stored;
}

/** Call it after changing the presenter, recusals or papers of an agenda item or resolution. */
export async function refreshPapers(
  work: Work,
  documentIds: string[],
): Promise<void> {
  await Promise.all(
    [...new Set(documentIds)].map(async id =>
      storePaper(work, await work.require('documents', id)),
    ),
  );
}
