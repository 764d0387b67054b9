import * as contracts from '@domain/minutes/contracts';
import { boardAction } from '../core/action';
import { notFound } from '../core/Reader';
import { onPaper } from '../documents/onPaper';

/** Its whole effect is the audit entry, which the app waits for before it opens the share sheet. */
export const exportMinutes = boardAction(contracts.exportMinutes, {
  ...onPaper,
  async run({ work, input }) {
    const { documentIds } = await work.require('minutes', input.meetingId);
    if (!documentIds.includes(input.documentId)) throw notFound();
  },
});
