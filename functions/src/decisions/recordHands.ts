import * as contracts from '@domain/decisions/contracts';
import { barToVoting, isWritten } from '@domain/decisions/voting';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { requireActiveMember } from '../access/members';
import { boardAction } from '../core/action';
import { notify } from '../core/notify';
import { onResolution, requireVotingOpen } from './guards';
import { noticeAbout } from './notices';
import { rollCallFor, storeVote, votesOn } from './votes';

export const recordHands = boardAction(contracts.recordHands, {
  allow: 'admin',
  ...onResolution,
  async run({ work, input, boardId, caller, target }) {
    requireVotingOpen(target, work.now);
    if (isWritten(target))
      throw new Refusal(t('decisions.errors.handsInWriting'));
    const [rollCall, votes] = await Promise.all([
      rollCallFor(work, target),
      votesOn(work, target),
    ]);

    const keptUserIds: string[] = [];
    await Promise.all(
      Object.entries(input.hands).map(async ([userId, choice]) => {
        const before = votes.find(vote => vote.userId === userId);
        if (before?.choice && !before.recordedBy) {
          keptUserIds.push(userId);
          return;
        }
        const voter = await requireActiveMember(work, boardId, userId);
        if (barToVoting(target, voter, rollCall))
          throw new Refusal(t('decisions.errors.handNotInRoom'));
        if (before?.choice === choice) return;
        const recordedBy = choice ? caller.userId : null;
        storeVote(work, target, { userId, choice, recordedBy });
        await notify(work, [userId], {
          ...noticeAbout(target, {
            title: t('decisions.notices.hand', { title: target.title }),
            body: t(`decisions.notices.hands.${choice ?? 'cleared'}`),
          }),
          key: `hand_${target.id}`,
        });
      }),
    );
    return { keptUserIds };
  },
});
