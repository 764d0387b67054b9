import { FileStoreError } from '@domain/FileStoreError';
import type { FileStore, LocalFile } from '@typings/files';
import {
  createHostFileStore,
  type HostAccess,
  type HostRequest,
} from '../../file-host/clients/hostFileStore';
import { blobOf, toLocalFile } from './localFiles';

// XMLHttpRequest, because fetch reports no upload progress.
function transfer(
  { url, headers, signal, onProgress }: HostRequest,
  body?: Blob,
): Promise<Blob> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress?.(loaded / total);
    request.onload = () =>
      request.status < 300
        ? resolve(request.response)
        : reject(FileStoreError.fromStatus(request.status));
    request.onerror = request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export function createBrowserFileStore(host: HostAccess): FileStore {
  return createHostFileStore<LocalFile>(host, {
    async upload(request, file) {
      await transfer(request, blobOf(file));
    },
    download: async request => toLocalFile(await transfer(request)),
  });
}
