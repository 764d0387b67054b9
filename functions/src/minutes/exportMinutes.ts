import * as contracts from '@domain/minutes/contracts';
import { boardAction } from '../core/action';
import { notFound } from '../core/Reader';

/** Its whole effect is the audit entry, which the app waits for before it opens the share sheet. */
export const exportMinutes = boardAction(contracts.exportMinutes, {
  allow: 'admin',
  target: (reader, { documentId }) => reader.require('documents', documentId),
  audit: ({ target }) => target.title,
  async run({ work, input }) {
    const { documentIds } = await work.require('minutes', input.meetingId);
    if (!documentIds.includes(input.documentId)) throw notFound();
  },
});
