import { withdrawVersion } from '@domain/documents/contracts';
import { boardAction } from '../core/action';
import { namedVersion, setVersionWithdrawn, versionTitle } from './versions';

export const withdrawVersionAction = boardAction(withdrawVersion, {
  allow: 'admin',
  target: namedVersion,
  audit: ({ target }) => versionTitle(target),
  run: ({ work, target }) => setVersionWithdrawn(work, target, true),
});
