import type { Membership } from '@domain/people/records';
import type { Work } from '../core/Work';

/** Rules cannot hide a field, so colleagues read this card and never the profile. */
export async function storeDirectoryCard(
  work: Work,
  membership: Membership,
): Promise<void> {
  const {
    id,
    boardId,
    userId,
    role,
    title,
    status,
    votes,
    committeeIds,
    grants,
  } = membership;
  const [user, account] = await Promise.all([
    work.get('users', userId),
    work.get('accounts', userId),
  ]);
  const named = account?.hidden ? null : user;
  const current = status === 'active' ? named : null;
  const reachable = current?.contactVisible ? current : null;
  work.set('directory', {
    id,
    boardId,
    userId,
    role,
    title,
    status,
    votes,
    committeeIds,
    grants,
    fullName: named?.fullName ?? null,
    photoKey: current?.photoUrl ?? null,
    email: reachable?.email ?? null,
    phone: reachable?.phone ?? null,
  });
}

/** Brings a person's card on every board up to date with their profile. */
export async function refreshDirectoryCards(
  work: Work,
  userId: string,
): Promise<void> {
  const memberships = await work.list('memberships', {
    where: [['userId', '==', userId]],
  });
  await Promise.all(
    memberships.map(membership => storeDirectoryCard(work, membership)),
  );
}
