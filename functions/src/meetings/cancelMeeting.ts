import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { afterStep, onMeeting } from './meetingRules';
import { storeMeeting } from './storeMeeting';

export const cancelMeeting = boardAction(contracts.cancelMeeting, {
  ...onMeeting,
  run: ({ work, target: before }) =>
    storeMeeting(work, {
      before,
      after: afterStep(before, 'cancel', work.now),
    }),
});
