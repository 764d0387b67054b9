import * as contracts from '@domain/decisions/contracts';
import { boardAction } from '../core/action';
import { onResolution, requireVotingOpen } from './guards';
import { askForVotes } from './notices';

export const remindVoters = boardAction(contracts.remindVoters, {
  allow: 'admin',
  ...onResolution,
  async run({ work, target }) {
    requireVotingOpen(target, work.now);
    await askForVotes(work, target, 'reminder');
  },
});
