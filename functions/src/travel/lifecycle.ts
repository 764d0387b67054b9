import type { Lifecycle } from '../core/area';
import { eraseAll } from '../core/Work';

export const travelLifecycle: Lifecycle = {
  async membershipsChanged(work, boardId, changes) {
    for (const { after } of changes) {
      if (after.status !== 'removed') continue;
      const plans = await work.list('travelPlans', {
        where: [['userId', '==', after.userId]],
      });
      for (const plan of plans)
        if (plan.boardId === boardId)
          work.delete('travelPlans', plan.id, plan.meetingId);
    }
  },
  eraseUser: userId =>
    eraseAll('travelPlans', { where: [['userId', '==', userId]] }),
};
