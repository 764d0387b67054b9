import { restorePaper } from '@domain/documents/contracts';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import { onPaper } from './onPaper';

export const restorePaperAction = boardAction(restorePaper, {
  ...onPaper,
  async run({ work, target }) {
    // The paper may have been withdrawn by withdrawing its last version.
    const current = await work.require('versions', target.currentVersionId);
    work.set('versions', { ...current, withdrawn: false });
    await storePaper(work, { ...target, withdrawn: false });
  },
});
