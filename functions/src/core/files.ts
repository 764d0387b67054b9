import { createBlobFileStore } from '../../../file-host/clients/blobFileStore';
import {
  createHostFileStore,
  fetchOk,
  type HostAccess,
  type HostRequest,
} from '../../../file-host/clients/hostFileStore';
import { MAX_FILE_BYTES } from '@domain/fileKeys';
import type { FileStore } from '@typings/files';
import { setting } from './settings';

const host = (): HostAccess => ({
  url: setting('FILE_HOST_URL'),
  credential: async () => setting('FILE_HOST_SECRET'),
});

/** The file host, with the right to read, list and remove every file. */
export function fileStore(): FileStore<Blob> {
  return createBlobFileStore(host());
}

async function downloadShared(request: HostRequest): Promise<Uint8Array> {
  const { body } = await fetchOk(request);
  // Memory that is never written to costs nothing.
  const room = new Uint8Array(new SharedArrayBuffer(MAX_FILE_BYTES));
  let length = 0;
  for await (const part of body as unknown as AsyncIterable<Uint8Array>) {
    room.set(part, length);
    length += part.length;
  }
  return room.subarray(0, length);
}

/** The same, for files that a worker thread reads: a book is held once, in shared memory. */
export function sharedBytesStore(): FileStore<Uint8Array> {
  return createHostFileStore<Uint8Array>(host(), {
    async upload(request, bytes) {
      await fetchOk(request, { method: 'PUT', body: bytes as BodyInit });
    },
    download: downloadShared,
  });
}
