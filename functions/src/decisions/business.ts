import type { Resolution } from '@domain/decisions/records';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { retractHiddenNotices } from '../access/inbox';
import { refreshPapers } from '../access/papers';
import type { Work } from '../core/Work';
import { minutesFollow } from '../minutes/parts';
import { decideIfDue } from './decide';
import { placeOfItem, placeOfWritten, type Place } from './declarations';
import { refreshVotes, resolutionsOf } from './votes';

/** What a conflict is declared on: an agenda item with its resolutions, or one written resolution. */
export interface Business {
  title: string;
  place: Place;
  /** The record whose audience may know of it. */
  home: Meeting | Resolution;
  item: AgendaItem | null;
  resolutions: Resolution[];
}

export async function businessOf(
  work: Work,
  subject: AgendaItem | Resolution,
): Promise<Business> {
  if ('position' in subject) {
    const [home, resolutions] = await Promise.all([
      work.require('meetings', subject.meetingId),
      resolutionsOf(work, 'agendaItemId', subject.id),
    ]);
    const place = placeOfItem(subject);
    return { title: subject.title, place, home, item: subject, resolutions };
  }
  if (subject.agendaItemId)
    return businessOf(
      work,
      await work.require('agendaItems', subject.agendaItemId),
    );
  // A recusal that comes after the deadline must not reach the count.
  const home = await decideIfDue(work, subject);
  const place = placeOfWritten(home);
  return { title: home.title, place, home, item: null, resolutions: [home] };
}

/** Shuts a person out of the business's votes, papers and discussion, or lets them back in. */
export async function storeRecusal(
  work: Work,
  { item, resolutions }: Business,
  userId: string,
  recused: boolean,
): Promise<void> {
  const changed = <Part extends AgendaItem | Resolution>(part: Part): Part => ({
    ...part,
    recusedUserIds: [
      ...part.recusedUserIds.filter(id => id !== userId),
      ...(recused ? [userId] : []),
    ],
  });
  if (item) {
    work.set('agendaItems', changed(item));
    await retractHiddenNotices(work, item.meetingId);
  }
  for (const resolution of resolutions) {
    const stored = work.set('resolutions', changed(resolution));
    if (stored.status === 'open') await refreshVotes(work, stored);
    await retractHiddenNotices(work, stored.id);
  }
  await refreshPapers(
    work,
    [item, ...resolutions].flatMap(part => part?.documentIds ?? []),
  );
  await minutesFollow(work, [item?.meetingId]);
}
