import { t } from '@domain/text';
import { administratorIds } from '../access/members';
import { logAction } from '../core/auditLog';
import { auth } from '../core/firebase';
import { defineJob } from '../core/jobs';
import { notify } from '../core/notify';
import { database } from '../core/Reader';
import { eraseAll, transact, type Work } from '../core/Work';
import { lifecycles } from '../lifecycles';
import { eraseInvitations } from '../people/erasure';
import { removeFromBoard } from '../people/removal';
import { erasePhotos } from './photoFiles';

/** Only the mail names the person: the notice and the log entry outlive the erasure. */
async function leaveBoard(work: Work, membershipId: string): Promise<void> {
  const membership = await work.require('memberships', membershipId);
  if (membership.status === 'removed') return;
  const { boardId, userId, role } = membership;
  const title = membership.title || t(`common.roles.${role}`);
  const name = (await work.get('users', userId))?.fullName ?? title;
  await removeFromBoard(work, membership);
  await notify(work, await administratorIds(work, boardId), {
    boardId,
    topic: 'board',
    title: t('account.deletion.notice.title'),
    body: t('account.deletion.notice.body', { title }),
    link: { type: 'person', id: userId },
    mail: () => ({ text: t('account.deletion.notice.mail', { name }) }),
  });
  logAction(
    work,
    { boardId, actorId: userId, action: 'people.eraseAccount' },
    title,
  );
}

/** Every step is safe to repeat, so a run that fails half way is simply run again. */
async function eraseAccount(userId: string): Promise<void> {
  const theirs = { where: [['userId', '==', userId]] } as const;
  for (const { id } of await database.list('memberships', theirs))
    await transact(work => leaveBoard(work, id));

  for (const lifecycle of lifecycles) await lifecycle.eraseUser?.(userId);

  // Invitations are found by address, which goes with the profile.
  const user = await database.get('users', userId);
  if (user) await eraseInvitations(user.email);
  await transact(work => {
    work.delete('users', userId);
    work.delete('settings', userId);
  });
  // After the profile, from which a password reset would make the login again.
  await auth()
    .deleteUser(userId)
    .catch(error => {
      if (error.code !== 'auth/user-not-found') throw error;
    });

  await Promise.all([
    eraseAll('jobs', { where: [['userIds', 'array-contains', userId]] }),
    eraseAll('notifications', theirs),
    eraseAll('notifications', { where: [['aboutUserId', '==', userId]] }),
    eraseAll('receipts', theirs),
  ]);
  await erasePhotos(userId);

  await transact(async work => {
    const request = await work.require('deletionRequests', userId);
    work.set('deletionRequests', { ...request, status: 'done' });
  });
}

/** Enqueued without `userIds`, or it would erase itself before it has finished. */
export const eraseAccountJob = defineJob<string>('eraseAccount', eraseAccount);
