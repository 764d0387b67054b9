import { withdrawPaper } from '@domain/documents/contracts';
import { storePaper } from '../access/papers';
import { boardAction } from '../core/action';
import { onPaper } from './onPaper';

export const withdrawPaperAction = boardAction(withdrawPaper, {
  ...onPaper,
  async run({ work, target }) {
    await storePaper(work, { ...target, withdrawn: true });
  },
});
