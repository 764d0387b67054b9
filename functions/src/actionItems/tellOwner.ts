import type { ActionItem } from '@domain/actionItems/records';
import { t } from '@domain/text';
import { formatDay } from '@domain/time';
import { activeMember } from '../access/members';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';

export type News = 'assigned' | 'changed' | 'cancelled' | 'reopened' | 'due';

export const ownerNoticeKey = ({ id }: ActionItem): string =>
  `actionItem-${id}`;

/** Never names the source meeting, which the owner may not be allowed to see. */
export async function tellOwner(
  work: Work,
  item: ActionItem,
  news: News,
  actorId?: string,
): Promise<void> {
  if (!item.ownerUserId || item.ownerUserId === actorId) return;
  // A closed item keeps an owner who has left the board.
  if (!(await activeMember(work, item.boardId, item.ownerUserId))) return;
  await notify(work, [item.ownerUserId], {
    boardId: item.boardId,
    topic: 'actionItems',
    title: t(`actionItems.notices.${news}`, { title: item.title }),
    body:
      news === 'cancelled'
        ? t('actionItems.notices.nothingToDo')
        : t('actionItems.notices.dueOn', {
            date: formatDay(item.dueDate, 'longDate'),
          }),
    link: { type: 'actionItem', id: item.id },
    key: ownerNoticeKey(item),
  });
}
