import type { Notification } from '@domain/account/records';
import { database } from '../../functions/src/core/Reader';
import { transact } from '../../functions/src/core/Work';

/** The other samples tell everyone of a year's business at once. Each person has read all but the newest of a kind. */
export async function sampleAccount(): Promise<void> {
  const newestFirst = await database.list('notifications', {
    orderBy: ['createdAt', 'desc'],
  });
  const kinds = new Set<string>();
  const earlier: Notification[] = [];
  for (const notice of newestFirst) {
    const kind = [notice.boardId, notice.userId, notice.linkType].join();
    if (kinds.has(kind)) earlier.push(notice);
    kinds.add(kind);
  }
  await transact(work =>
    earlier.forEach(notice =>
      work.set('notifications', { ...notice, read: true }),
    ),
  );
}
