import { grantsOf, seesLess } from '@domain/access';
import { NO_SIGN_IN_LIMIT, type SignInLimit } from '@domain/account/records';
import { membershipId } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { votesAs } from '@domain/people/voting';
import type { MembershipChange } from '../core/area';
import type { Work } from '../core/Work';
import { lifecycles } from '../lifecycles';
import { claimsJob } from './claims';
import { storeDirectoryCard } from './directoryCards';
import { pruneInboxJob } from './inbox';

export type MembershipEdit = Pick<Membership, 'userId'> &
  Partial<Omit<Membership, 'id' | 'boardId' | 'committeeIds' | 'grants'>>;

/** A sign-in that was ended stays ended on a board that the person joins, or joins again. */
async function limitOnJoining(
  work: Work,
  userId: string,
  earlier: SignInLimit | null,
): Promise<SignInLimit> {
  const own = (await work.get('accounts', userId)) ?? NO_SIGN_IN_LIMIT;
  const { signInsValidFrom, keptSignIn } =
    earlier && earlier.signInsValidFrom > own.signInsValidFrom ? earlier : own;
  return { signInsValidFrom, keptSignIn };
}

/**
 * The only way to write memberships. Seats are read from the board's committees,
 * so store a committee first and then pass everyone who gained or lost a seat.
 */
export async function storeMemberships(
  work: Work,
  boardId: string,
  edits: MembershipEdit[],
): Promise<Membership[]> {
  const committees = await work.list('committees', {
    where: [['boardId', '==', boardId]],
  });

  async function store(edit: MembershipEdit): Promise<MembershipChange> {
    const id = membershipId(boardId, edit.userId);
    const before = await work.get('memberships', id);
    const limit =
      before?.status === 'active'
        ? before
        : await limitOnJoining(work, edit.userId, before);
    const merged = {
      role: 'member',
      title: '',
      status: 'active',
      ...before,
      ...limit,
      ...edit,
    } as const;
    const committeeIds = committees
      .filter(({ seats }) => seats.some(seat => seat.userId === edit.userId))
      .map(committee => committee.id);
    const after = work.set('memberships', {
      ...merged,
      id,
      boardId,
      committeeIds,
      votes: votesAs(merged.role, merged.votes),
      grants: grantsOf({ ...merged, committeeIds }),
    });
    await storeDirectoryCard(work, after);
    if (before?.status !== after.status) claimsJob.enqueue(work, edit.userId);
    if (before && seesLess(after, before))
      pruneInboxJob.enqueue(work, { boardId, userId: edit.userId });
    return { before, after };
  }

  const changes = await Promise.all(edits.map(store));
  for (const lifecycle of lifecycles)
    await lifecycle.membershipsChanged?.(work, boardId, changes);
  return changes.map(({ after }) => after);
}
