import type { Membership } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { activeMembers } from '../access/members';
import type { Reader } from '../core/Reader';

/** An administrator who has asked for deletion does not count as another. */
async function isLastAdministrator(
  reader: Reader,
  { boardId, userId, role, status }: Membership,
): Promise<boolean> {
  if (role !== 'admin' || status !== 'active') return false;
  const others = (await activeMembers(reader, boardId)).filter(
    member => member.role === 'admin' && member.userId !== userId,
  );
  const accounts = await Promise.all(
    others.map(other => reader.get('accounts', other.userId)),
  );
  return accounts.every(account => account?.hidden);
}

export async function requireAnotherAdministrator(
  reader: Reader,
  membership: Membership,
): Promise<void> {
  if (!(await isLastAdministrator(reader, membership))) return;
  const { name } = await reader.require('boards', membership.boardId);
  throw new Refusal(t('people.errors.lastAdministrator', { board: name }));
}
