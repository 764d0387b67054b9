import * as contracts from '@domain/decisions/contracts';
import { boardAction } from '../core/action';
import { deleteDraft } from './drafts';
import { onResolution, requireDraft } from './guards';

export const deleteResolution = boardAction(contracts.deleteResolution, {
  allow: 'admin',
  ...onResolution,
  async run({ work, target }) {
    requireDraft(target);
    await deleteDraft(work, target);
  },
});
