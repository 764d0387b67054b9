import { isOutstanding } from '@domain/actionItems/due';
import type { Sweep } from '../core/area';
import { database } from '../core/Reader';
import { transact } from '../core/Work';
import { tellOwner } from './tellOwner';

const PER_SWEEP = 200;

export const remindOwners: Sweep = async now => {
  const due = await database.list('actionItems', {
    where: [['remindAt', '<=', now]],
    limit: PER_SWEEP,
  });
  for (const { id } of due) {
    await transact(async work => {
      const item = await work.require('actionItems', id);
      if (item.remindAt === null || item.remindAt > now) return;
      work.set('actionItems', { ...item, remindAt: null });
      if (isOutstanding(item)) await tellOwner(work, item, 'due');
    });
  }
};
