import { SUCCESSOR_WAIT_DAYS, successorsFor } from '@domain/account/deletion';
import { NO_SIGN_IN_LIMIT, type SignInLimit } from '@domain/account/records';
import { t } from '@domain/text';
import { DAY } from '@domain/time';
import { refreshDirectoryCards } from '../access/directoryCards';
import { notify } from '../core/notify';
import { sweepEach } from '../core/sweeps';
import type { Work } from '../core/Work';
import { eraseAccountJob } from './erasure';

/** Outlives the account, since its last token is valid for up to an hour. */
const CLOSED: SignInLimit = {
  signInsValidFrom: Number.MAX_SAFE_INTEGER,
  keptSignIn: null,
};

async function boardsNeedingSuccessor(
  work: Work,
  userId: string,
): Promise<string[]> {
  const administered = await work.list('memberships', {
    where: [
      ['userId', '==', userId],
      ['role', '==', 'admin'],
    ],
  });
  const boardIds: string[] = [];
  for (const { boardId } of administered) {
    const cards = await work.list('directory', {
      where: [['boardId', '==', boardId]],
    });
    if (successorsFor(userId, cards).length > 0) boardIds.push(boardId);
  }
  return boardIds;
}

async function hideProfile(work: Work, userId: string): Promise<void> {
  const [request, account] = await Promise.all([
    work.require('deletionRequests', userId),
    work.get('accounts', userId),
  ]);
  if (account?.hidden) return;
  work.set('deletionRequests', { ...request, requestedAt: work.now });
  work.set('accounts', {
    id: userId,
    ...NO_SIGN_IN_LIMIT,
    ...account,
    hidden: true,
  });
  await refreshDirectoryCards(work, userId);
  for (const boardId of await boardsNeedingSuccessor(work, userId)) {
    await notify(work, [userId], {
      boardId,
      topic: 'board',
      title: t('account.deletion.successorNotice.title'),
      body: t('account.deletion.successorNotice.body'),
      link: { type: 'person', id: userId },
    });
  }
}

async function closeAccount(work: Work, userId: string): Promise<void> {
  const [request, account] = await Promise.all([
    work.require('deletionRequests', userId),
    work.require('accounts', userId),
  ]);
  if (account.signInsValidFrom === CLOSED.signInsValidFrom) return;
  const canWait = work.now < request.requestedAt + SUCCESSOR_WAIT_DAYS * DAY;
  if (canWait && (await boardsNeedingSuccessor(work, userId)).length > 0)
    return;
  work.set('accounts', { ...account, ...CLOSED });
  eraseAccountJob.enqueue(work, userId);
}

/** Hides the profile at once, and starts the erasure unless a board would lose its last administrator. */
export async function advanceDeletion(
  work: Work,
  userId: string,
): Promise<void> {
  await hideProfile(work, userId);
  await closeAccount(work, userId);
}

/** Takes up requests that waited for a successor, or whose trigger failed. */
export function advanceDeletions(): Promise<void> {
  return sweepEach(
    'deletionRequests',
    { where: [['status', '==', 'received']] },
    (work, { userId }) => advanceDeletion(work, userId),
  );
}
