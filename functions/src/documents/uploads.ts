import { UPLOAD_LIFETIME } from '@domain/documents/limits';
import type { Upload } from '@domain/documents/records';
import { MAX_FILE_BYTES } from '@domain/fileKeys';
import { newId } from '@domain/ids';
import type { Instant } from '@domain/time';
import { fileStore } from '../core/files';
import { defineJob } from '../core/jobs';
import { notFound, type Reader, type SelectionOf } from '../core/Reader';
import { sweepEach } from '../core/sweeps';
import { eraseAll, type Work } from '../core/Work';

const PER_SWEEP = 200;

export type Uploader = { boardId: string; userId: string };

export function openUpload(work: Work, { boardId, userId }: Uploader): Upload {
  return work.set('uploads', {
    id: newId(),
    boardId,
    userId,
    maxBytes: MAX_FILE_BYTES,
    expiresAt: work.now + UPLOAD_LIFETIME,
  });
}

/** The target of an action on a paper's upload. */
export async function namedUpload(
  reader: Reader,
  { uploadId }: { uploadId: string },
): Promise<Upload & Uploader> {
  const { boardId, ...upload } = await reader.require('uploads', uploadId);
  if (boardId === null) throw notFound();
  return { ...upload, boardId };
}

export function requireUploader(upload: Upload, userId: string): void {
  if (upload.userId !== userId) throw notFound();
}

export const removeUploadJob = defineJob<{ uploadId: string }>(
  'removeUpload',
  async ({ uploadId }) => {
    await Promise.all([
      fileStore().remove(uploadId),
      eraseAll('textExtract', { parentId: uploadId }),
    ]);
  },
);

/** Publishing deletes the record too, so a published file is never removed. */
export async function discardUpload(
  work: Work,
  uploadId: string,
): Promise<void> {
  if (!(await work.get('uploads', uploadId))) return;
  work.delete('uploads', uploadId);
  removeUploadJob.enqueue(work, { uploadId });
}

export function discardUploads(
  selection: SelectionOf<'uploads'>,
): Promise<void> {
  return sweepEach('uploads', selection, (work, { id }) =>
    discardUpload(work, id),
  );
}

export function sweepAbandonedUploads(now: Instant): Promise<void> {
  return discardUploads({
    where: [['expiresAt', '<=', now]],
    limit: PER_SWEEP,
  });
}
