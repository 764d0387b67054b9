import { createBlobFileStore } from '../../../file-host/clients/blobFileStore';
import type { FileStore } from '@typings/files';
import { setting } from './settings';

/** The file host, with the right to read, list and remove every file. */
export function fileStore(): FileStore<Blob> {
  return createBlobFileStore({
    url: setting('FILE_HOST_URL'),
    credential: async () => setting('FILE_HOST_SECRET'),
  });
}
