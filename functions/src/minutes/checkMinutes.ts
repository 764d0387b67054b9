import * as contracts from '@domain/minutes/contracts';
import { boardAction } from '../core/action';
import { onMeeting } from '../meetings/meetingRules';
import { unprintableIn } from '../pdf/typeface';
import { refreshParts } from './parts';
import { filingsFor, unapprovedMinutes } from './sources';

export const checkMinutes = boardAction(contracts.checkMinutes, {
  ...onMeeting,
  audit: null,
  repeatable: true,
  async run({ work, caller, target: meeting }) {
    await refreshParts(work, await unapprovedMinutes(work, meeting));
    const filings = await filingsFor(work, meeting, {
      userId: caller.userId,
      at: work.now,
    });
    return {
      annexes: filings.length - 1,
      unprintable: unprintableIn(filings.map(({ printout }) => printout)),
    };
  },
});
