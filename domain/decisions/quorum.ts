import type { Attendance, Meeting, Rsvp } from '../meetings/records';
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

/** A meeting that is over keeps the voters of its day. */
export const meetingElectorate = (
  { status }: Pick<Meeting, 'status'>,
  rollCall: RollCall | null,
  current: Electorate,
): Electorate =>
  rollCall && status === 'completed'
    ? { voterIds: rollCall.voterIds, quorum: rollCall.quorum }
    : current;

export const hasRollCall = ({ status }: Pick<Meeting, 'status'>): boolean =>
  status !== 'draft' && status !== 'cancelled';

export const PRESENCE_BY_RSVP: Record<Rsvp, Presence | null> = {
  yes: 'present',
  no: 'apologies',
  maybe: null,
  pending: null,
};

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

/** Whether those who answered yes would make one. */
export const rsvpQuorum = (
  electorate: Electorate,
  attendance: Pick<Attendance, 'userId' | 'rsvp'>[],
): Quorum =>
  quorumAmong(
    electorate,
    attendance.filter(({ rsvp }) => rsvp === 'yes').map(({ userId }) => userId),
  );
