import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { FileStoreError } from '@domain/FileStoreError';
import type { FileStore, LocalFile } from '@typings/files';
import {
  createHostFileStore,
  type HostAccess,
} from '../../file-host/clients/hostFileStore';
import {
  discard,
  explainFullDisk,
  fileAt,
  pathOfUri,
  scratchPath,
} from './disk';

/** The library resolves whatever the status, and cancels only through its task. */
async function finish(
  task: StatefulPromise<FetchBlobResponse>,
  signal?: AbortSignal,
): Promise<Record<string, string>> {
  const cancel = (): unknown => task.cancel();
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();
  try {
    const { status, headers } = (await task.catch(explainFullDisk)).info();
    if (!(status >= 200 && status < 300))
      throw FileStoreError.fromStatus(status);
    return headers;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

/** Streams between the disk and the file host, outside the JavaScript heap. */
export function createPhoneFileStore(host: HostAccess): FileStore {
  return createHostFileStore<LocalFile>(host, {
    async upload({ url, headers, signal, onProgress }, file) {
      const task = BlobUtil.fetch(
        'PUT',
        url,
        { ...headers, 'Content-Type': 'application/octet-stream' },
        BlobUtil.wrap(pathOfUri(file.uri)),
      );
      await finish(
        task.uploadProgress((sent, total) => onProgress?.(sent / total)),
        signal,
      );
    },
    async download({ url, headers, signal, onProgress }) {
      const path = scratchPath();
      const task = BlobUtil.config({ path }).fetch('GET', url, {
        ...headers,
        'Accept-Encoding': 'identity',
      });
      try {
        const received = await finish(
          task.progress((got, total) =>
            onProgress?.(Number(got) / Number(total)),
          ),
          signal,
        );
        const file = await fileAt(path);
        const promised = new Headers(received).get('content-length');
        if (promised && Number(promised) !== file.sizeBytes)
          throw new FileStoreError('unreachable');
        return file;
      } catch (error) {
        await discard(path);
        throw error;
      }
    },
  });
}
