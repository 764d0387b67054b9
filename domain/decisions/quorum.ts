import type { Board, Committee, Membership } from '../people/records';
import type { Electorate, Presence, RollCall } from './records';

type Seated = Pick<Membership, 'userId' | 'status' | 'votes' | 'committeeIds'>;

export interface Quorum {
  counted: number;
  needed: number;
  met: boolean;
}

/** The voters of the committee, or of the whole board when there is none. */
export function electorateOf(
  people: Seated[],
  board: Pick<Board, 'quorum'>,
  committee: Pick<Committee, 'id' | 'quorum'> | null,
): Electorate {
  const voterIds = people
    .filter(
      ({ status, votes, committeeIds }) =>
        status === 'active' &&
        votes &&
        (!committee || committeeIds.includes(committee.id)),
    )
    .map(({ userId }) => userId);
  const majority = Math.floor(voterIds.length / 2) + 1;
  return { voterIds, quorum: (committee ?? board).quorum ?? majority };
}

export const isAttending = (presence: Presence | undefined): boolean =>
  presence === 'present' || presence === 'remote';

export function attendingIds(
  rollCall: Pick<RollCall, 'presence'> | null,
): string[] {
  return Object.entries(rollCall?.presence ?? {})
    .filter(([, presence]) => isAttending(presence))
    .map(([userId]) => userId);
}

/** A recusal takes a person out of the count, and never lowers the number needed. */
export function quorumAmong(
  { voterIds, quorum }: Electorate,
  userIds: string[],
  recusedUserIds: string[] = [],
): Quorum {
  const counted = voterIds.filter(
    id => userIds.includes(id) && !recusedUserIds.includes(id),
  ).length;
  return { counted, needed: quorum, met: counted >= quorum };
}

/** Whether the room makes a quorum: for the meeting, or for an item given its recusals. */
export const roomQuorum = (
  rollCall: Electorate & Pick<RollCall, 'presence'>,
  recusedUserIds?: string[],
): Quorum => quorumAmong(rollCall, attendingIds(rollCall), recusedUserIds);
