import { withdrawPaper } from '@domain/documents/contracts';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';

export const withdrawPaperAction = boardAction(withdrawPaper, {
  allow: 'admin',
  target: (reader, { documentId }) => reader.require('documents', documentId),
  audit: ({ target }) => target.title,
  async run({ work, target }) {
    await storePaper(work, { ...target, withdrawn: true });
  },
});
