import type { Lifecycle } from '../core/area';
import { refreshParts } from './parts';

/** Drafts hold ids and no names, and approved minutes keep theirs, so a data deletion has nothing to erase. */
export const minutesLifecycle: Lifecycle = {
  async membershipsChanged(work, boardId) {
    const circulated = await work.list('minutes', {
      where: [
        ['boardId', '==', boardId],
        ['status', '==', 'circulated'],
      ],
    });
    await Promise.all(circulated.map(minutes => refreshParts(work, minutes)));
  },
};
