import { quorumAmong } from './quorum';
import type { Count, Outcome, Resolution, Tally, Vote } from './records';
import { eligibleIds, isWritten } from './voting';

type Motion = Pick<
  Resolution,
  'meetingId' | 'threshold' | 'voterIds' | 'quorum' | 'recusedUserIds'
>;

/** Of the votes cast, which abstentions are not. Null when none were cast. */
export function percentInFavour(tally: Tally): number | null {
  const cast = tally.for + tally.against;
  // Rounded down, so that a figure never shows a threshold that was missed.
  return cast === 0 ? null : Math.floor((tally.for * 1000) / cast) / 10;
}

function meetsThreshold(motion: Motion, tally: Tally): boolean {
  switch (motion.threshold) {
    case 'majority':
      return tally.for > tally.against;
    case 'twoThirds':
      return tally.for >= 2 * tally.against;
    case 'unanimous':
      // With no meeting in which to object, silence is not consent.
      return isWritten(motion)
        ? tally.for === eligibleIds(motion).length
        : tally.against === 0;
  }
}

function outcomeOf(motion: Motion, tally: Tally): Outcome {
  if (tally.for === 0) return 'notCarried';
  if (meetsThreshold(motion, tally)) return 'carried';
  return motion.threshold === 'majority' && tally.for === tally.against
    ? 'tied'
    : 'notCarried';
}

/** Whoever voted or abstained counts towards the quorum, as does whoever is in the room. */
export function countVotes(
  motion: Motion,
  votes: Pick<Vote, 'userId' | 'choice'>[],
  inRoomIds: string[],
): Count {
  const eligible = eligibleIds(motion);
  const tally: Tally = { for: 0, against: 0, abstain: 0 };
  const takingPart = [...inRoomIds];
  for (const { userId, choice } of votes) {
    if (choice === null || !eligible.includes(userId)) continue;
    tally[choice] += 1;
    takingPart.push(userId);
  }
  const { counted, met } = quorumAmong(
    motion,
    takingPart,
    motion.recusedUserIds,
  );
  return {
    tally,
    eligible: eligible.length,
    counted,
    outcome: met ? outcomeOf(motion, tally) : 'noQuorum',
  };
}
