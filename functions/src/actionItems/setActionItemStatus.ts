import { setActionItemStatus } from '@domain/actionItems/contracts';
import { isOutstanding, statusChange } from '@domain/actionItems/due';
import { activeMember } from '../access/members';
import { boardAction } from '../core/action';
import { minutesFollow } from '../minutes/parts';
import { tellOwner } from './tellOwner';

/** For administrators. Owners write the status of their own items themselves. */
export const setActionItemStatusAction = boardAction(setActionItemStatus, {
  allow: 'admin',
  target: (reader, { actionItemId }) =>
    reader.require('actionItems', actionItemId),
  audit: ({ target }) => target.title,
  async run({ work, caller, target, input: { status } }) {
    if (status === target.status) return;
    const item = work.set('actionItems', {
      ...target,
      ...statusChange(status, work.now),
    });
    if (status === 'cancelled')
      await tellOwner(work, item, 'cancelled', caller.userId);
    else if (isOutstanding(item) && !isOutstanding(target)) {
      const owner =
        item.ownerUserId &&
        (await activeMember(work, item.boardId, item.ownerUserId));
      // A closed item keeps the name of an owner who has left; an open one needs another.
      if (owner) await tellOwner(work, item, 'reopened', caller.userId);
      else work.set('actionItems', { ...item, ownerUserId: null });
    }
    await minutesFollow(work, [item.meetingId]);
  },
});
