import * as contracts from '@domain/decisions/contracts';
import { barToVoting } from '@domain/decisions/voting';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onResolution, requireVisible, requireVotingOpen } from './guards';
import { rollCallFor, storeVote } from './votes';

export const castVote = boardAction(contracts.castVote, {
  allow: 'anyMember',
  ...onResolution,
  async run({ work, input, caller, target }) {
    requireVisible(caller, target);
    requireVotingOpen(target, work.now);
    const bar = barToVoting(target, caller, await rollCallFor(work, target));
    if (bar)
      throw new Refusal(t(`decisions.bars.${bar}`), {
        code: 'permission-denied',
      });
    storeVote(work, target, {
      userId: caller.userId,
      choice: input.choice,
      recordedBy: null,
    });
  },
});
