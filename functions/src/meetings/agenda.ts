import type { Paper } from '@domain/documents/records';
import { newId } from '@domain/ids';
import { AGENDA_LIMITS } from '@domain/meetings/agenda';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { activeMembers, requireActiveMember } from '../access/members';
import { refreshPapers } from '../access/papers';
import { notFound, type Reader } from '../core/Reader';
import type { Work } from '../core/Work';
import { carryDeclarations } from '../decisions/meetingChanges';
import { wrongState } from './meetingRules';

type ItemDetails = Pick<
  AgendaItem,
  'title' | 'presenterUserId' | 'minutes' | 'documentIds'
>;

interface ItemTarget {
  boardId: string;
  meeting: Meeting;
  items: AgendaItem[];
  item: AgendaItem;
}

export function agendaOf(
  reader: Reader,
  meetingId: string,
): Promise<AgendaItem[]> {
  return reader.list('agendaItems', {
    where: [['meetingId', '==', meetingId]],
    orderBy: ['position', 'asc'],
  });
}

/** For an administrator's action on one item, which it gets with its meeting and whole agenda. */
export const onAgendaItem = {
  allow: 'admin',
  async target(
    reader: Reader,
    { meetingId, agendaItemId }: { meetingId: string; agendaItemId: string },
  ): Promise<ItemTarget> {
    const [meeting, items] = await Promise.all([
      reader.require('meetings', meetingId),
      agendaOf(reader, meetingId),
    ]);
    const item = items.find(({ id }) => id === agendaItemId);
    if (!item) throw notFound();
    return { boardId: meeting.boardId, meeting, items, item };
  },
  audit: ({ target }: { target: ItemTarget }): string => target.item.title,
} as const;

/** An agenda can be corrected after its meeting, until the minutes are approved. */
export async function requireOpenAgenda(
  work: Work,
  meeting: Meeting,
): Promise<void> {
  if (meeting.status === 'cancelled') throw wrongState(meeting, work.now);
  if (
    meeting.status === 'completed' &&
    (await work.get('minutes', meeting.id))?.status === 'approved'
  )
    throw new Refusal(t('meetings.errors.minutesApproved'));
}

/** Checks the presenter and the papers, and returns the papers. */
export async function checkItemDetails(
  reader: Reader,
  boardId: string,
  { presenterUserId, documentIds }: ItemDetails,
): Promise<Paper[]> {
  if (presenterUserId)
    await requireActiveMember(reader, boardId, presenterUserId);
  return Promise.all(
    documentIds.map(id => reader.requireOnBoard('documents', id, boardId)),
  );
}

export function storeChangedItems(
  work: Work,
  before: AgendaItem[],
  after: AgendaItem[],
): void {
  for (const item of after)
    if (!before.includes(item)) work.set('agendaItems', item);
}

export async function appendItems(
  work: Work,
  meeting: Meeting,
  additions: (ItemDetails & Partial<AgendaItem>)[],
): Promise<AgendaItem[]> {
  await requireOpenAgenda(work, meeting);
  const { length } = await agendaOf(work, meeting.id);
  if (length + additions.length > AGENDA_LIMITS.items)
    throw new Refusal(
      t('meetings.errors.agendaFull', { max: AGENDA_LIMITS.items }),
    );
  const items = additions.map((details, index) =>
    work.set('agendaItems', {
      id: newId(),
      boardId: meeting.boardId,
      meetingId: meeting.id,
      position: length + index + 1,
      status: 'pending',
      recusedUserIds: [],
      discussingSince: null,
      timeUsed: 0,
      copiedFromId: null,
      ...details,
    }),
  );
  await refreshPapers(
    work,
    items.flatMap(item => item.documentIds),
  );
  return items;
}

/** Only a deferred item is the same business again, so only it brings its papers and recusals. */
export async function copyItems(
  work: Work,
  meeting: Meeting,
  originals: AgendaItem[],
): Promise<void> {
  const people = await activeMembers(work, meeting.boardId);
  const copies = await appendItems(
    work,
    meeting,
    originals.map(item => ({
      copiedFromId: item.id,
      title: item.title,
      minutes: item.minutes,
      presenterUserId:
        people.find(({ userId }) => userId === item.presenterUserId)?.userId ??
        null,
      documentIds: item.status === 'deferred' ? item.documentIds : [],
      recusedUserIds: item.status === 'deferred' ? item.recusedUserIds : [],
    })),
  );
  for (const [index, original] of originals.entries())
    if (original.status === 'deferred')
      await carryDeclarations(work, original.id, copies[index]);
}
