import type { Lifecycle } from '../core/area';
import { eraseAll } from '../core/Work';

export const discussionLifecycle: Lifecycle = {
  usesCommittee: (work, id) =>
    work.has('announcements', ['committeeId', '==', id]),
  async eraseUser(userId) {
    const theirs = { where: [['userId', '==', userId]] } as const;
    await eraseAll('comments', theirs);
    await eraseAll('threadMarks', theirs);
  },
};
