import { canSee } from '@domain/access';
import { threadOf } from '@domain/discussion/threads';
import type { Lifecycle, MembershipChange } from '../core/area';
import { eraseAll, type Work } from '../core/Work';
import { loadDiscussed } from './subjects';

async function retractNoticesOfLostSubjects(
  work: Work,
  { before, after }: MembershipChange,
): Promise<void> {
  // A removal empties the whole inbox.
  if (!before || after.status !== 'active') return;
  if (
    before.role === after.role &&
    before.grants.every(grant => after.grants.includes(grant))
  )
    return;
  const notices = await work.list('notifications', {
    where: [
      ['boardId', '==', after.boardId],
      ['userId', '==', after.userId],
      ['linkType', 'in', ['thread', 'announcement']],
    ],
  });
  await Promise.all(
    notices.map(async ({ id, linkId, threadId }) => {
      const subject = threadId
        ? await loadDiscussed(work, threadOf(threadId))
        : await work.get('announcements', linkId);
      if (!subject || !canSee(after, subject)) work.delete('notifications', id);
    }),
  );
}

export const discussionLifecycle: Lifecycle = {
  async membershipsChanged(work, _boardId, changes) {
    await Promise.all(
      changes.map(change => retractNoticesOfLostSubjects(work, change)),
    );
  },
  async usesCommittee(work, committeeId) {
    const found = await work.list('announcements', {
      where: [['committeeId', '==', committeeId]],
      limit: 1,
    });
    return found.length > 0;
  },
  async eraseUser(userId) {
    const theirs = { where: [['userId', '==', userId]] } as const;
    await eraseAll('comments', theirs);
    await eraseAll('threadMarks', theirs);
  },
};
