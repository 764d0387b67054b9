import type { Resolution, RollCall, Vote } from '@domain/decisions/records';
import { barToVoting, voteId } from '@domain/decisions/voting';
import { activeMembers } from '../access/members';
import type { Reader } from '../core/Reader';
import type { Work } from '../core/Work';

export const resolutionsOf = (
  reader: Reader,
  field: 'meetingId' | 'agendaItemId' | 'replacesId',
  id: string,
): Promise<Resolution[]> =>
  reader.list('resolutions', { where: [[field, '==', id]] });

export const votesOn = (reader: Reader, { id }: Resolution): Promise<Vote[]> =>
  reader.list('votes', { where: [['resolutionId', '==', id]] });

export const rollCallFor = async (
  reader: Reader,
  { meetingId }: Resolution,
): Promise<RollCall | null> =>
  meetingId ? reader.get('rollCalls', meetingId) : null;

export function storeVote(
  work: Work,
  { id, boardId }: Resolution,
  vote: Pick<Vote, 'userId' | 'choice' | 'recordedBy'>,
): void {
  work.set('votes', {
    ...vote,
    id: voteId(id, vote.userId),
    boardId,
    resolutionId: id,
    castAt: vote.choice ? work.now : null,
  });
}

/**
 * Keeps an open resolution waiting for exactly those who can vote now. A vote
 * that was cast stays, unless its voter has since been recused.
 */
export async function refreshVotes(
  work: Work,
  resolution: Resolution,
): Promise<void> {
  const [members, votes, rollCall] = await Promise.all([
    activeMembers(work, resolution.boardId),
    votesOn(work, resolution),
    rollCallFor(work, resolution),
  ]);
  const ableIds = members
    .filter(member => !barToVoting(resolution, member, rollCall))
    .map(({ userId }) => userId);
  for (const { id, userId, choice } of votes) {
    const stays = choice
      ? !resolution.recusedUserIds.includes(userId)
      : ableIds.includes(userId);
    if (!stays) work.delete('votes', id);
  }
  for (const userId of ableIds) {
    if (!votes.some(vote => vote.userId === userId))
      storeVote(work, resolution, { userId, choice: null, recordedBy: null });
  }
}

export async function awaitedVotes(
  reader: Reader,
  resolution: Resolution,
): Promise<Vote[]> {
  return (await votesOn(reader, resolution)).filter(({ choice }) => !choice);
}

export async function stopWaiting(
  work: Work,
  resolution: Resolution,
): Promise<void> {
  for (const { id } of await awaitedVotes(work, resolution))
    work.delete('votes', id);
}
