import { startPhotoUpload } from '@domain/account/contracts';
import { MAX_PHOTO_BYTES } from '@domain/account/photo';
import { HOUR } from '@domain/time';
import { accountAction } from '../core/action';
import { newPhotoKey } from './photoFiles';

export const startPhotoUploadAction = accountAction(startPhotoUpload, {
  async run({ work, userId }) {
    // A sign-in that never joined a board has no profile, and gets no room on the host.
    await work.require('users', userId);
    return work.set('uploads', {
      id: newPhotoKey(userId),
      userId,
      boardId: null,
      maxBytes: MAX_PHOTO_BYTES,
      expiresAt: work.now + HOUR,
    }).id;
  },
});
