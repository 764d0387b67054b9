import { restorePaper } from '@domain/documents/contracts';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';

export const restorePaperAction = boardAction(restorePaper, {
  allow: 'admin',
  target: (reader, { documentId }) => reader.require('documents', documentId),
  audit: ({ target }) => target.title,
  async run({ work, target }) {
    // The paper may have been withdrawn by withdrawing its last version.
    const current = await work.require('versions', target.currentVersionId);
    work.set('versions', { ...current, withdrawn: false });
    await storePaper(work, { ...target, withdrawn: false });
  },
});
