import { auth } from '../core/firebase';
import { defineJob } from '../core/jobs';
import { database } from '../core/Reader';

async function activeBoardIds(userId: string): Promise<string[]> {
  const memberships = await database.list('memberships', {
    where: [
      ['userId', '==', userId],
      ['status', '==', 'active'],
    ],
  });
  return memberships.map(({ boardId }) => boardId).sort();
}

/** Lists the person's active boards in their token. */
export async function syncClaims(userId: string): Promise<void> {
  const boards = await activeBoardIds(userId);
  try {
    await auth().setCustomUserClaims(userId, { boards });
  } catch (error) {
    if ((error as { code?: string }).code === 'auth/user-not-found') return;
    throw error;
  }
  // Auth has no transactions: a slower run may just have overwritten a newer one.
  if ((await activeBoardIds(userId)).join() !== boards.join())
    await syncClaims(userId);
}

export const claimsJob = defineJob<string>('claims', syncClaims);
