import { restoreVersion } from '@domain/documents/contracts';
import { boardAction } from '../core/action';
import { namedVersion, setVersionWithdrawn, versionTitle } from './versions';

export const restoreVersionAction = boardAction(restoreVersion, {
  allow: 'admin',
  target: namedVersion,
  audit: ({ target }) => versionTitle(target),
  run: ({ work, target }) => setVersionWithdrawn(work, target, false),
});
