import type { ActionName } from '@domain/contract';
import { MAX_BOARDS_PER_PERSON } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { votesAs } from '@domain/people/voting';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { storeMemberships } from '../access/memberships';
import { logAction } from '../core/auditLog';
import type { Work } from '../core/Work';

/** Puts a person on a board by their own act, and logs it there. */
export async function admit(
  work: Work,
  action: ActionName,
  {
    boardId,
    userId,
    role,
    title,
  }: Pick<Membership, 'boardId' | 'userId' | 'role' | 'title'>,
): Promise<void> {
  const [account, held] = await Promise.all([
    work.require('accounts', userId),
    work.list('memberships', {
      where: [
        ['userId', '==', userId],
        ['status', '==', 'active'],
      ],
    }),
  ]);
  if (account.hidden) throw new Refusal(t('people.errors.beingDeleted'));
  if (held.length >= MAX_BOARDS_PER_PERSON)
    throw new Refusal(
      t('people.errors.tooManyBoards', { max: MAX_BOARDS_PER_PERSON }),
    );
  await storeMemberships(work, boardId, [
    { userId, role, title, status: 'active', votes: votesAs(role) },
  ]);
  logAction(
    work,
    { boardId, actorId: userId, action },
    t(`common.roles.${role}`),
  );
}
