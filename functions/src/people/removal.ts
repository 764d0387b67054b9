import type { Membership } from '@domain/people/records';
import { storeMemberships } from '../access/memberships';
import type { Work } from '../core/Work';

/** Takes away a person's seats, chairs and membership. It does not check for a last administrator. */
export async function removeFromBoard(
  work: Work,
  { boardId, userId }: Pick<Membership, 'boardId' | 'userId'>,
): Promise<void> {
  const committees = await work.list('committees', {
    where: [['boardId', '==', boardId]],
  });
  for (const committee of committees) {
    const seats = committee.seats.filter(seat => seat.userId !== userId);
    if (seats.length === committee.seats.length) continue;
    work.set('committees', {
      ...committee,
      seats,
      chairUserId:
        committee.chairUserId === userId ? null : committee.chairUserId,
    });
  }
  await storeMemberships(work, boardId, [
    { userId, status: 'removed', votes: false },
  ]);
}
