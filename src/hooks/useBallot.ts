import { canOpen } from '@domain/access';
import { countVotes } from '@domain/decisions/outcome';
import { attendingIds } from '@domain/decisions/quorum';
import type { Count, Resolution, Vote } from '@domain/decisions/records';
import {
  barToVoting,
  isVotingOpen,
  type VotingBar,
} from '@domain/decisions/voting';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useNow } from './useNow';
import { useRollCall } from './useRollCall';
import { useMembership } from './useSession';
import { useVotes } from './useVotes';

export interface Ballot {
  open: boolean;
  votes: Live<Vote[]>;
  /** The server's result, or while voting is open what a close would give. */
  count: Count | null;
  myVote: Vote | undefined;
  bar: VotingBar | null;
}

/** The vote on one resolution, as this person may see it. */
export function useBallot(resolution: Resolution): Ballot {
  const me = useMembership();
  const parts = allLive({
    votes: useVotes(resolution),
    rollCall: useRollCall(resolution.meetingId),
  });
  const { data } = parts;
  const running = resolution.status === 'open' && canOpen(me, resolution);
  return {
    open: isVotingOpen(resolution, useNow()),
    votes: mapLive(parts, ({ votes }) => votes),
    count:
      running && data
        ? countVotes(resolution, data.votes, attendingIds(data.rollCall))
        : resolution.result,
    myVote: data?.votes.find(({ userId }) => userId === me.userId),
    bar: barToVoting(resolution, me, data?.rollCall ?? null),
  };
}
