import type { FileStore } from '@typings/files';
import { createHostFileStore, fetchOk, type HostAccess } from './hostFileStore';

/** The client for servers. */
export function createBlobFileStore(host: HostAccess): FileStore<Blob> {
  return createHostFileStore<Blob>(host, {
    async upload(request, body) {
      await fetchOk(request, { method: 'PUT', body });
    },
    download: async request => (await fetchOk(request)).blob(),
  });
}
