import { canOpen } from '@domain/access';
import type { Resolution, Vote } from '@domain/decisions/records';
import { isVotingOpen } from '@domain/decisions/voting';
import type { Live } from '@typings/live';
import { useList, useRecords } from './useLive';
import { useNow } from './useNow';
import { useMembership } from './useSession';

const SHOWN_ON_HOME = 2;

/** Empty for a recused person, to whom the rules refuse them. */
export function useVotes(resolution: Resolution): Live<Vote[]> {
  const me = useMembership();
  return useList(
    canOpen(me, resolution)
      ? {
          boardId: me.boardId,
          collection: 'votes',
          where: [['resolutionId', '==', resolution.id]],
        }
      : null,
  );
}

/** The first few resolutions that wait for the person's vote, and whether there are more. */
export function useWaitingVotes(): { waiting: Resolution[]; more: boolean } {
  const { boardId, userId } = useMembership();
  const now = useNow();
  const { data: votes = [] } = useList({
    boardId,
    collection: 'votes',
    where: [
      ['boardId', '==', boardId],
      ['userId', '==', userId],
      ['choice', '==', null],
    ],
    limit: SHOWN_ON_HOME + 1,
  });
  const { data: resolutions = [] } = useRecords(
    votes.slice(0, SHOWN_ON_HOME).map(({ resolutionId }) => ({
      boardId,
      collection: 'resolutions',
      id: resolutionId,
    })),
  );
  return {
    waiting: resolutions
      .filter(resolution => resolution !== null)
      .filter(resolution => isVotingOpen(resolution, now)),
    more: votes.length > SHOWN_ON_HOME,
  };
}
