import * as contracts from '@domain/decisions/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { decide } from './decide';
import { onResolution } from './guards';

export const closeVote = boardAction(contracts.closeVote, {
  allow: 'admin',
  ...onResolution,
  async run({ work, caller, target }) {
    if (target.status !== 'open')
      throw new Refusal(t(`decisions.errors.notOpen.${target.status}`));
    await decide(work, target, caller.userId);
  },
});
