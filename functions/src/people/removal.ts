import type { Membership } from '@domain/people/records';
import { storeMemberships } from '../access/memberships';
import { defineJob } from '../core/jobs';
import { eraseAll, type Work } from '../core/Work';

type Place = Pick<Membership, 'boardId' | 'userId'>;

export const purgeInboxJob = defineJob<Place>(
  'purgeInbox',
  ({ boardId, userId }) =>
    eraseAll('notifications', {
      where: [
        ['boardId', '==', boardId],
        ['userId', '==', userId],
      ],
    }),
);

/** Takes away a person's seats, chairs and membership. It does not check for a last administrator. */
export async function removeFromBoard(
  work: Work,
  { boardId, userId }: Place,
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
  purgeInboxJob.enqueue(work, { boardId, userId });
}
