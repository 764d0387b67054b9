import type { Resolution } from '@domain/decisions/records';
import { barToVoting } from '@domain/decisions/voting';
import { t } from '@domain/text';
import { administratorIds } from '../access/members';
import type { Lifecycle, MembershipChange } from '../core/area';
import { notify } from '../core/notify';
import { eraseAll, type Work } from '../core/Work';
import { interestsOf } from './interests';
import { noticeAbout } from './notices';
import { refreshVotes, rollCallFor } from './votes';

/** The list of voters is fixed, so losing one is for the administrators to put right. */
async function followVoters(
  work: Work,
  resolution: Resolution,
  changes: MembershipChange[],
): Promise<void> {
  await refreshVotes(work, resolution);
  const rollCall = await rollCallFor(work, resolution);
  const lostVoter = changes.some(
    ({ before, after }) =>
      before &&
      !barToVoting(resolution, before, rollCall) &&
      barToVoting(resolution, after, rollCall),
  );
  if (!lostVoter) return;
  await notify(work, await administratorIds(work, resolution.boardId), {
    ...noticeAbout(resolution, {
      title: t('decisions.notices.voterLeft', { title: resolution.title }),
      body: t('decisions.voterLeftNote'),
    }),
    key: `voterLeft_${resolution.id}`,
  });
}

export const decisionsLifecycle: Lifecycle = {
  async membershipsChanged(work, boardId, changes) {
    for (const { after } of changes) {
      if (after.status !== 'removed') continue;
      for (const { id } of await interestsOf(work, after))
        work.delete('interests', id);
    }
    const open = await work.list('resolutions', {
      where: [
        ['boardId', '==', boardId],
        ['status', '==', 'open'],
      ],
    });
    for (const resolution of open)
      await followVoters(work, resolution, changes);
  },

  usesCommittee: (work, id) =>
    work.has('resolutions', ['committeeId', '==', id]),

  /** Votes, roll calls and the bare fact of a recusal stay: decisions rest on them. */
  async eraseUser(userId) {
    const theirs = ['userId', '==', userId] as const;
    await Promise.all([
      eraseAll('interests', { where: [theirs] }),
      eraseAll('declarations', { where: [theirs] }),
      eraseAll('votes', { where: [theirs, ['choice', '==', null]] }),
    ]);
  },
};
