import { setPhoto } from '@domain/account/contracts';
import { isUsablePhoto, MAX_PHOTO_SIDE } from '@domain/account/photo';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { refreshDirectoryCards } from '../access/directoryCards';
import { accountAction } from '../core/action';
import { fileStore } from '../core/files';
import { database, notFound, type Reader } from '../core/Reader';
import { removeUploadJob } from '../documents/uploads';

/** Colleagues may download whatever a profile points at, so it must never be a paper's key. */
async function requireOwnUpload(
  reader: Reader,
  key: string,
  userId: string,
): Promise<void> {
  const upload = await reader.require('uploads', key);
  if (
    upload.userId !== userId ||
    upload.boardId !== null ||
    upload.expiresAt <= Date.now()
  )
    throw notFound();
}

export const setPhotoAction = accountAction(setPhoto, {
  async prepare({ input: { key }, userId }) {
    if (!key) return;
    await requireOwnUpload(database, key, userId);
    const file = await fileStore().get(key);
    if (!isUsablePhoto(new Uint8Array(await file.arrayBuffer()))) {
      throw new Refusal(
        t('account.profile.badPhoto', { side: MAX_PHOTO_SIDE }),
        { code: 'invalid-argument' },
      );
    }
  },
  async run({ work, input: { key }, userId }) {
    const user = await work.require('users', userId);
    if (key) {
      await requireOwnUpload(work, key, userId);
      work.delete('uploads', key);
    }
    if (user.photoUrl)
      removeUploadJob.enqueue(work, { uploadId: user.photoUrl });
    work.set('users', { ...user, photoUrl: key });
    await refreshDirectoryCards(work, userId);
  },
});
