import * as contracts from '@domain/meetings/contracts';
import { isOpenMeeting, meetingStatusAt } from '@domain/meetings/status';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { checkDetails, requireTimeToAnswer } from './checkDetails';
import { onMeeting, wrongState } from './meetingRules';
import { storeMeeting } from './storeMeeting';

const fixedOnceStarted = (field: string): Refusal =>
  new Refusal(t('meetings.errors.fixedOnceStarted'), { field });

export const editMeeting = boardAction(contracts.editMeeting, {
  ...onMeeting,
  async run({ work, boardId, target: before, input }) {
    if (!isOpenMeeting(before)) throw wrongState(before, work.now);
    const after = { ...before, ...(await checkDetails(work, boardId, input)) };
    if (meetingStatusAt(before, work.now) === 'in_progress') {
      if (after.startAt !== before.startAt) throw fixedOnceStarted('start');
      if (after.committeeId !== before.committeeId)
        throw fixedOnceStarted('committeeId');
    }
    const askAgain =
      input.askAgain && meetingStatusAt(after, work.now) === 'scheduled';
    if (askAgain) requireTimeToAnswer(after, work.now);
    await storeMeeting(work, { before, after, askAgain });
  },
});
