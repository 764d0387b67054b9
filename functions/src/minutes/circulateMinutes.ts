import * as contracts from '@domain/minutes/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onMeeting } from '../meetings/meetingRules';
import { announceMinutes } from './announce';
import { refreshParts } from './parts';
import { unapprovedMinutes } from './sources';

export const circulateMinutes = boardAction(contracts.circulateMinutes, {
  ...onMeeting,
  async run({ work, caller, target: meeting }) {
    if (meeting.status !== 'completed')
      throw new Refusal(t('minutes.errors.notEnded'));
    const minutes = await refreshParts(
      work,
      await unapprovedMinutes(work, meeting),
    );
    if (minutes.status === 'circulated') return;
    work.set('minutes', {
      ...minutes,
      status: 'circulated',
      circulatedAt: work.now,
    });
    await announceMinutes(work, meeting, 'circulated', caller.userId);
  },
});
