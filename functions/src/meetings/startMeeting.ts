import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { afterStep, onMeeting } from './meetingRules';
import { storeMeeting } from './storeMeeting';

export const startMeeting = boardAction(contracts.startMeeting, {
  ...onMeeting,
  run: ({ work, target: before }) =>
    storeMeeting(work, {
      before,
      after: { ...afterStep(before, 'start', work.now), startedAt: work.now },
    }),
});
