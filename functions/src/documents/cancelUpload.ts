import { cancelUpload } from '@domain/documents/contracts';
import { boardAction } from '../core/action';
import { discardUpload, namedUpload, requireUploader } from './uploads';

export const cancelUploadAction = boardAction(cancelUpload, {
  allow: 'admin',
  target: namedUpload,
  audit: null,
  run({ work, target, caller }) {
    requireUploader(target, caller.userId);
    return discardUpload(work, target.id);
  },
});
