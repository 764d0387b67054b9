import { OUTSTANDING } from '@domain/actionItems/due';
import { t } from '@domain/text';
import { administratorIds } from '../access/members';
import type { Lifecycle } from '../core/area';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';

async function unassignItemsOf(
  work: Work,
  boardId: string,
  userId: string,
): Promise<void> {
  const items = await work.list('actionItems', {
    where: [
      ['boardId', '==', boardId],
      ['ownerUserId', '==', userId],
      ['status', 'in', OUTSTANDING],
    ],
    orderBy: ['dueDate', 'asc'],
  });
  if (items.length === 0) return;
  for (const item of items)
    work.set('actionItems', { ...item, ownerUserId: null });

  await notify(work, await administratorIds(work, boardId), {
    boardId,
    topic: 'actionItems',
    title: t('actionItems.notices.unassigned', { count: items.length }),
    body: t('actionItems.notices.ownerLeft'),
    link: { type: 'actionItem', id: items[0].id },
  });
}

export const actionItemsLifecycle: Lifecycle = {
  async membershipsChanged(work, boardId, changes) {
    for (const { after } of changes)
      if (after.status === 'removed')
        await unassignItemsOf(work, boardId, after.userId);
  },
};
