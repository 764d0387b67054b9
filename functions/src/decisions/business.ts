import type { Declaration, Resolution } from '@domain/decisions/records';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { refreshPapers } from '../access/papers';
import type { Reader } from '../core/Reader';
import type { Work } from '../core/Work';
import { minutesFollow } from '../minutes/parts';
import { decideIfDue } from './decide';
import { refreshVotes, resolutionsOf } from './votes';

type Place = Pick<Declaration, 'meetingId' | 'agendaItemId' | 'resolutionId'>;

/** What a conflict is declared on: an agenda item with its resolutions, or one written resolution. */
export interface Business {
  title: string;
  place: Place;
  /** The record whose audience may know of it. */
  home: Meeting | Resolution;
  item: AgendaItem | null;
  resolutions: Resolution[];
}

export const placeOfItem = ({ id, meetingId }: AgendaItem): Place => ({
  meetingId,
  agendaItemId: id,
  resolutionId: null,
});

export const placeOfWritten = ({ id }: Resolution): Place => ({
  meetingId: null,
  agendaItemId: null,
  resolutionId: id,
});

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

export const declarationId = (place: Place, userId: string): string =>
  `${place.agendaItemId ?? place.resolutionId}_${userId}`;

export const declarationsOn = (
  reader: Reader,
  field: 'agendaItemId' | 'resolutionId',
  id: string,
): Promise<Declaration[]> =>
  reader.list('declarations', { where: [[field, '==', id]] });

export function storeDeclaration(
  work: Work,
  place: Place,
  declaration: Omit<Declaration, 'id' | keyof Place>,
): void {
  work.set('declarations', {
    ...declaration,
    ...place,
    id: declarationId(place, declaration.userId),
  });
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
  if (item) work.set('agendaItems', changed(item));
  for (const resolution of resolutions) {
    const stored = work.set('resolutions', changed(resolution));
    if (stored.status === 'open') await refreshVotes(work, stored);
  }
  await refreshPapers(
    work,
    [item, ...resolutions].flatMap(part => part?.documentIds ?? []),
  );
  await minutesFollow(work, [item?.meetingId]);
}
