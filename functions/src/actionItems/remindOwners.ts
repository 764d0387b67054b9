import { isOutstanding } from '@domain/actionItems/due';
import type { Sweep } from '../core/area';
import { sweepEach } from '../core/sweeps';
import { tellOwner } from './tellOwner';

const PER_SWEEP = 200;

export const remindOwners: Sweep = now =>
  sweepEach(
    'actionItems',
    { where: [['remindAt', '<=', now]], limit: PER_SWEEP },
    async (work, item) => {
      work.set('actionItems', { ...item, remindAt: null });
      if (isOutstanding(item)) await tellOwner(work, item, 'due');
    },
  );
