import { canSee, type Viewer } from '../access';
import type { Paper } from '../documents/records';
import type { Meeting } from '../meetings/records';
import type { Instant } from '../time';
import { isAttending } from './quorum';
import type {
  AttachedVersion,
  Decision,
  Resolution,
  RollCall,
  Threshold,
} from './records';

export const voteId = (resolutionId: string, userId: string): string =>
  `${resolutionId}_${userId}`;

export const isWritten = ({
  meetingId,
}: Pick<Resolution, 'meetingId'>): boolean => meetingId === null;

export const defaultThreshold = (
  resolution: Pick<Resolution, 'meetingId'>,
): Threshold => (isWritten(resolution) ? 'unanimous' : 'majority');

export const takesResolutions = ({ status }: Meeting): boolean =>
  status !== 'completed' && status !== 'cancelled';

export const currentVersionOf = (paper: Paper): AttachedVersion => ({
  documentId: paper.id,
  versionId: paper.currentVersionId,
  version: paper.currentVersion,
});

export const isDecided = (resolution: Resolution): resolution is Decision =>
  resolution.status === 'decided';

/** A vote closes by the clock, before the sweep stores its outcome. */
export const isVotingOpen = (
  { status, deadline }: Pick<Resolution, 'status' | 'deadline'>,
  now: Instant,
): boolean => status === 'open' && (deadline === null || now < deadline);

export const eligibleIds = ({
  voterIds,
  recusedUserIds,
}: Pick<Resolution, 'voterIds' | 'recusedUserIds'>): string[] =>
  voterIds.filter(id => !recusedUserIds.includes(id));

export type VotingBar = 'recused' | 'notVoter' | 'notPresent';

/** What keeps a person from voting on an open resolution; null when nothing does. */
export function barToVoting(
  resolution: Resolution,
  person: Viewer,
  rollCall: RollCall | null,
): VotingBar | null {
  if (resolution.recusedUserIds.includes(person.userId)) return 'recused';
  if (
    !resolution.voterIds.includes(person.userId) ||
    person.role === 'leader' ||
    !canSee(person, resolution)
  )
    return 'notVoter';
  return isWritten(resolution) || isAttending(rollCall?.presence[person.userId])
    ? null
    : 'notPresent';
}

/** Whether one of its voters has since left the board or committee, or become a leader. */
export const hasLostVoter = (
  resolution: Resolution,
  people: Viewer[],
): boolean =>
  eligibleIds(resolution).some(id => {
    const voter = people.find(({ userId }) => userId === id);
    return !voter || barToVoting(resolution, voter, null) === 'notVoter';
  });
