import { MAX_SEATS_PER_PERSON } from '@domain/access';
import { fold } from '@domain/fold';
import { newId } from '@domain/ids';
import { saveCommittee } from '@domain/people/contracts';
import { MAX_COMMITTEES } from '@domain/people/limits';
import type { Committee } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { requireActiveMember } from '../access/members';
import { storeMemberships } from '../access/memberships';
import { boardAction, namedBoard } from '../core/action';
import type { Work } from '../core/Work';

async function requireRoomFor(
  work: Work,
  { id, boardId, name }: Pick<Committee, 'id' | 'boardId' | 'name'>,
): Promise<void> {
  const committees = await work.list('committees', {
    where: [['boardId', '==', boardId]],
  });
  const others = committees.filter(committee => committee.id !== id);
  if (others.some(other => fold(other.name) === fold(name)))
    throw new Refusal(t('people.errors.committeeExists'), { field: 'name' });
  if (others.length >= MAX_COMMITTEES)
    throw new Refusal(
      t('people.errors.tooManyCommittees', { max: MAX_COMMITTEES }),
    );
}

async function requireSeatable(
  work: Work,
  boardId: string,
  userId: string,
): Promise<void> {
  const { id, committeeIds } = await requireActiveMember(work, boardId, userId);
  if (committeeIds.length < MAX_SEATS_PER_PERSON) return;
  const { fullName } = await work.require('directory', id);
  throw new Refusal(
    t('people.errors.tooManySeats', {
      name: fullName,
      max: MAX_SEATS_PER_PERSON,
    }),
    { field: 'userIds' },
  );
}

export const saveCommitteeAction = boardAction(saveCommittee, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.name,
  async run({ work, boardId, input: { committeeId, userIds, ...details } }) {
    const before = committeeId
      ? await work.requireOnBoard('committees', committeeId, boardId)
      : null;
    const id = committeeId ?? newId();
    const seated = before?.seats.map(seat => seat.userId) ?? [];
    const gained = userIds.filter(userId => !seated.includes(userId));
    const lost = seated.filter(userId => !userIds.includes(userId));
    await requireRoomFor(work, { ...details, id });
    await Promise.all(
      gained.map(userId => requireSeatable(work, boardId, userId)),
    );

    work.set('committees', {
      ...details,
      id,
      seats: userIds.map(userId => ({
        userId,
        seatRole: userId === details.chairUserId ? 'chair' : 'member',
      })),
    });
    await storeMemberships(
      work,
      boardId,
      [...gained, ...lost].map(userId => ({ userId })),
    );
    return { committeeId: id };
  },
});
