import type { z } from 'zod';
import type { actionItemFields } from '@domain/actionItems/contracts';
import { isOutstanding, reminderFor } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { newId } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { retractNotice } from '../access/inbox';
import { activeMember } from '../access/members';
import { notFound } from '../core/Reader';
import type { Work } from '../core/Work';
import { minutesFollow } from '../minutes/parts';
import { ownerNoticeKey, tellOwner, type News } from './tellOwner';

type Fields = z.output<typeof actionItemFields>;

async function checkOwner(
  work: Work,
  boardId: string,
  userId: string,
): Promise<void> {
  if (!(await activeMember(work, boardId, userId)))
    throw new Refusal(t('actionItems.ownerNotOnBoard'), {
      field: 'ownerUserId',
    });
}

async function checkSource(
  work: Work,
  boardId: string,
  { meetingId, agendaItemId }: Fields,
): Promise<void> {
  if (meetingId) await work.requireOnBoard('meetings', meetingId, boardId);
  if (
    agendaItemId &&
    (await work.require('agendaItems', agendaItemId)).meetingId !== meetingId
  )
    throw notFound();
}

/** Creates an item, or edits `before`, and tells its owner what concerns them. */
export async function storeActionItem(
  work: Work,
  { boardId, userId: actorId }: Membership,
  fields: Fields,
  before?: ActionItem,
): Promise<ActionItem> {
  const changed = (...names: (keyof Fields)[]): boolean =>
    names.some(name => fields[name] !== before?.[name]);
  const news: News = changed('ownerUserId') ? 'assigned' : 'changed';
  if (changed('ownerUserId'))
    await checkOwner(work, boardId, fields.ownerUserId);
  if (changed('meetingId', 'agendaItemId'))
    await checkSource(work, boardId, fields);

  const { timeZone } = await work.require('boards', boardId);
  const item = work.set('actionItems', {
    ...(before ?? {
      id: newId(),
      boardId,
      status: 'open',
      completedAt: null,
      remindAt: null,
    }),
    ...fields,
    ...(changed('dueDate') && {
      remindAt: reminderFor(fields.dueDate, timeZone, work.now),
    }),
  });

  if (before && changed('ownerUserId'))
    await retractNotice(work, item.id, ownerNoticeKey(item));
  if (
    isOutstanding(item) &&
    changed('ownerUserId', 'dueDate', 'title', 'details')
  )
    await tellOwner(work, item, news, actorId);
  await minutesFollow(work, [before?.meetingId, item.meetingId]);
  return item;
}
