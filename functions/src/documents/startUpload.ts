import { startUpload } from '@domain/documents/contracts';
import { boardAction, namedBoard } from '../core/action';
import { openUpload } from './uploads';

export const startUploadAction = boardAction(startUpload, {
  allow: 'admin',
  target: namedBoard,
  audit: null,
  run: ({ work, caller }) => ({ uploadId: openUpload(work, caller).id }),
});
