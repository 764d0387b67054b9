import { comingFrom } from '@domain/home/next';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { retractHiddenNotices } from '../access/inbox';
import type { Work } from '../core/Work';
import {
  declarationsOn,
  dropDeclaration,
  placeOfItem,
  storeDeclaration,
} from './declarations';
import { deleteDraft } from './drafts';
import { currentElectorate } from './electorate';
import { refreshVotes, resolutionsOf } from './votes';

/** Call it after storing a meeting. Its resolutions take its audience, and an open vote keeps it from ending. */
export async function resolutionsFollowMeeting(
  work: Work,
  meeting: Meeting,
): Promise<void> {
  const { id, audience } = meeting;
  for (const resolution of await resolutionsOf(work, 'meetingId', id)) {
    const { status, title } = resolution;
    if (
      status === 'open' &&
      meetingStatusAt(meeting, work.now) !== 'in_progress'
    )
      throw new Refusal(t('decisions.errors.voteStillOpen', { title }));
    if (status === 'draft' || resolution.audience.join() === audience.join())
      continue;
    const stored = work.set('resolutions', { ...resolution, audience });
    await retractHiddenNotices(work, stored.id);
    if (status === 'open') await refreshVotes(work, stored);
  }
}

/** Call it after storing a meeting. Its roll call takes the present voters and quorum, unless the meeting is long over. */
export async function rollCallFollowsMeeting(
  work: Work,
  meeting: Meeting,
): Promise<void> {
  if (meeting.endAt <= comingFrom(work.now)) return;
  const rollCall = await work.get('rollCalls', meeting.id);
  if (rollCall)
    work.set('rollCalls', {
      ...rollCall,
      ...(await currentElectorate(work, meeting)),
    });
}

/** Call it when deleting an agenda item. One that was put to a vote is part of the record, and is refused. */
export async function dropItemDecisions(
  work: Work,
  item: AgendaItem,
): Promise<void> {
  for (const resolution of await resolutionsOf(work, 'agendaItemId', item.id)) {
    if (resolution.status !== 'draft')
      throw new Refusal(t('decisions.errors.itemHasVotes'));
    await deleteDraft(work, resolution);
  }
  for (const declared of await declarationsOn(work, 'agendaItemId', item.id))
    await dropDeclaration(work, declared);
}

/** Call it when an item is carried to another meeting with its `recusedUserIds`. Its drafts move along. */
export async function carryDeclarations(
  work: Work,
  fromItemId: string,
  to: AgendaItem,
): Promise<void> {
  for (const declared of await declarationsOn(work, 'agendaItemId', fromItemId))
    storeDeclaration(work, placeOfItem(to), declared);
  const place = { meetingId: to.meetingId, agendaItemId: to.id };
  for (const draft of await resolutionsOf(work, 'agendaItemId', fromItemId))
    if (draft.status === 'draft')
      work.set('resolutions', { ...draft, ...place });
}
