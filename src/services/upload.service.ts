import type { z } from 'zod';
import {
  cancelUpload,
  publishUpload,
  startUpload,
} from '@domain/documents/contracts';
import type { Paper } from '@domain/documents/records';
import { titleKey } from '@domain/documents/titles';
import { FileStoreError } from '@domain/FileStoreError';
import { Refusal } from '@domain/Refusal';
import type { LocalFile } from '@typings/files';
import type { Services } from './services';

export type UploadDetails = Omit<
  z.input<typeof publishUpload.input>,
  'uploadId'
>;
export type Published = { documentId: string; version: number };

export interface FileUpload {
  /** Safe to call again after any failure: it carries on, and never publishes twice. */
  publish(
    details: UploadDetails,
    onProgress: (fraction: number) => void,
  ): Promise<Published>;
  /** A `publish` that is under way rejects, unless the server had already finished. */
  cancel(): void;
}

export async function fetchPaperTitled(
  { records }: Services,
  boardId: string,
  title: string,
): Promise<Paper | null> {
  const [paper = null] = await records.fetchList({
    boardId,
    collection: 'documents',
    where: [
      ['boardId', '==', boardId],
      ['titleKey', '==', titleKey(title)],
    ],
  });
  return paper;
}

/** After these, the server no longer has the upload, or will not take its file. */
const endsUpload = (error: unknown): boolean =>
  error instanceof Refusal &&
  (error.field === 'uploadId' ||
    error.code === 'not-found' ||
    error.code === 'permission-denied');

export function createFileUpload(
  { call, records, platform }: Services,
  boardId: string,
  file: LocalFile,
): FileUpload {
  let pending: { uploadId: string; isSent: boolean } | null = null;
  /** The last upload that the server was asked to publish, whose reply may have been lost. */
  let offeredId: string | null = null;
  let stopper = new AbortController();

  function abandon(): void {
    // If this fails, the server's sweep removes the upload.
    if (pending)
      call(cancelUpload, { uploadId: pending.uploadId }).catch(() => undefined);
    pending = null;
  }

  async function send(
    details: UploadDetails,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<Published> {
    const version =
      offeredId &&
      (await records.fetchOne({
        boardId,
        collection: 'versions',
        id: offeredId,
      }));
    if (version) return version;
    const upload = (pending ??= {
      ...(await call(startUpload, { boardId })),
      isSent: false,
    });
    if (!upload.isSent)
      await platform.fileStore.put(upload.uploadId, file, {
        onProgress,
        signal,
      });
    upload.isSent = true;
    if (signal.aborted) throw new FileStoreError('cancelled');
    onProgress(1);
    offeredId = upload.uploadId;
    return call(publishUpload, { ...details, uploadId: upload.uploadId });
  }

  return {
    publish(details, onProgress) {
      const { signal } = (stopper = new AbortController());
      return send(details, onProgress, signal).catch(error => {
        if (signal.aborted || endsUpload(error)) abandon();
        throw signal.aborted ? new FileStoreError('cancelled') : error;
      });
    },
    cancel() {
      stopper.abort();
      abandon();
    },
  };
}
