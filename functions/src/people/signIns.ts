import { isSignInValid } from '@domain/access';
import type { SignInLimit } from '@domain/account/records';
import type { Membership } from '@domain/people/records';
import type { Instant } from '@domain/time';
import { storeMemberships } from '../access/memberships';
import type { Work } from '../core/Work';

/** Tokens give whole seconds, so a sign-in made earlier in this second must end too. */
const nextSecond = (now: Instant): number => Math.floor(now / 1000) + 1;

/** A sign-in that was already ended cannot bring itself back by being the kept one. */
function tightened(
  limit: SignInLimit,
  now: Instant,
  kept: number | null,
): SignInLimit {
  return {
    signInsValidFrom: nextSecond(now),
    keptSignIn: kept !== null && isSignInValid(limit, kept) ? kept : null,
  };
}

export async function endSignInsOnBoard(
  work: Work,
  membership: Membership,
  kept: number | null = null,
): Promise<void> {
  await storeMemberships(work, membership.boardId, [
    { userId: membership.userId, ...tightened(membership, work.now, kept) },
  ]);
}

/** Ends a person's sign-ins everywhere, except the one whose `auth_time` is `kept`. */
export async function endSignIns(
  work: Work,
  userId: string,
  kept: number | null = null,
): Promise<void> {
  const [account, memberships] = await Promise.all([
    work.get('accounts', userId),
    work.list('memberships', { where: [['userId', '==', userId]] }),
  ]);
  if (account)
    work.set('accounts', { ...account, ...tightened(account, work.now, kept) });
  await Promise.all(
    memberships
      .filter(({ status }) => status === 'active')
      .map(membership => endSignInsOnBoard(work, membership, kept)),
  );
}
