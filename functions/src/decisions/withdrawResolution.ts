import * as contracts from '@domain/decisions/contracts';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onResolution, requireVotingOpen } from './guards';
import { announceEnd } from './notices';
import { stopWaiting } from './votes';

export const withdrawResolution = boardAction(contracts.withdrawResolution, {
  allow: 'admin',
  ...onResolution,
  async run({ work, caller, target }) {
    requireVotingOpen(target, work.now);
    work.set('resolutions', {
      ...target,
      status: 'withdrawn',
      closedAt: work.now,
    });
    await stopWaiting(work, target);
    await announceEnd(work, target, caller.userId, {
      title: t('decisions.notices.withdrawn', { title: target.title }),
      body: t('decisions.withdrawnNote'),
    });
  },
});
