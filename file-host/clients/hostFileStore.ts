import { FileStoreError } from '@domain/FileStoreError';
import type { FileStore, TransferOptions } from '@typings/files';

export interface HostAccess {
  url: string;
  /** A person's ID token, or the functions' secret. */
  credential(forceRefresh: boolean): Promise<string>;
}

export interface HostRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

/** Moves bytes in a platform's own way. A refusal throws `FileStoreError.fromStatus`. */
export interface Transport<Bytes> {
  upload(request: HostRequest, bytes: Bytes): Promise<void>;
  download(request: HostRequest): Promise<Bytes>;
}

export async function fetchOk(
  { url, headers, signal }: HostRequest,
  init: RequestInit = {},
): Promise<Response> {
  const response = await fetch(url, { ...init, headers, signal });
  if (!response.ok) throw FileStoreError.fromStatus(response.status);
  return response;
}

/** The file host's protocol, shared by phones, browsers and the functions. */
export function createHostFileStore<Bytes>(
  host: HostAccess,
  transport: Transport<Bytes>,
): FileStore<Bytes> {
  async function send<Result>(
    path: string,
    options: TransferOptions,
    exchange: (request: HostRequest) => Promise<Result>,
    freshToken = false,
  ): Promise<Result> {
    try {
      const headers = {
        Authorization: `Bearer ${await host.credential(freshToken)}`,
      };
      return await exchange({
        ...options,
        url: `${host.url}/files${path}`,
        headers,
      });
    } catch (error) {
      if (options.signal?.aborted) throw new FileStoreError('cancelled');
      if (!(error instanceof FileStoreError))
        throw new FileStoreError('unreachable');
      // Only a refusal of a fresh token means that access is lost.
      const mayBeStale =
        error.reason === 'expired' || error.reason === 'refused';
      if (mayBeStale && !freshToken) return send(path, options, exchange, true);
      throw error;
    }
  }
  const pathOf = (key: string): string => `/${encodeURIComponent(key)}`;

  return {
    put: (key, bytes, options = {}) =>
      send(pathOf(key), options, request => transport.upload(request, bytes)),
    get: (key, options = {}) => send(pathOf(key), options, transport.download),
    remove: async key => {
      await send(pathOf(key), {}, request =>
        fetchOk(request, { method: 'DELETE' }),
      );
    },
    list: prefix =>
      send(`?prefix=${encodeURIComponent(prefix)}`, {}, async request =>
        (await fetchOk(request)).json(),
      ),
  };
}
