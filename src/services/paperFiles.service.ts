import type { Version } from '@domain/documents/records';
import { FileStoreError } from '@domain/FileStoreError';
import type { LocalFile, TransferOptions } from '@typings/files';
import { requireOnline } from './failures';
import { scopeOf } from './scope';
import type { Services } from './services';

export const filePath = ({ store }: Services, version: Version): string =>
  `${scopeOf(store.getState().session.userId ?? '', version.boardId)}/${version.documentId}/${version.id}.pdf`;

/** Where the query cache holds how much of a file has arrived. */
export const progressKey = (path: string): string[] => [path, 'progress'];

async function download(
  services: Services,
  version: Version,
  { signal, onProgress }: TransferOptions,
): Promise<LocalFile> {
  const { platform, saved, store } = services;
  const path = filePath(services, version);
  requireOnline(store);
  const tell = (fraction: number): void => {
    saved.queryClient.setQueryData(progressKey(path), fraction);
    onProgress?.(fraction);
  };
  tell(0);
  const fetched = await platform.fileStore.get(version.id, {
    signal,
    onProgress: tell,
  });
  if (fetched.sizeBytes !== version.sizeBytes)
    throw new FileStoreError('unreachable');
  const file = await platform.downloads.keep(path, fetched);

  // The person may have signed out or lost the board while it was on its way.
  const stillTheirs = store
    .getState()
    .session.memberships?.some(({ userId, boardId }) =>
      path.startsWith(`${scopeOf(userId, boardId)}/`),
    );
  if (stillTheirs) return file;
  await platform.downloads.remove(path);
  throw new FileStoreError('refused');
}

/** Null unless the whole file is on the device. */
export async function findPaperFile(
  services: Services,
  version: Version,
): Promise<LocalFile | null> {
  const kept = await services.platform.downloads.find(
    filePath(services, version),
  );
  return kept?.sizeBytes === version.sizeBytes ? kept : null;
}

const underWay = new Map<string, Promise<LocalFile>>();

/** A version's PDF, from the device or else downloaded, once, and kept there. */
export async function openPaperFile(
  services: Services,
  version: Version,
  options: TransferOptions = {},
): Promise<LocalFile> {
  const path = filePath(services, version);
  const kept = await findPaperFile(services, version);
  if (kept) return kept;
  const arrival =
    underWay.get(path) ??
    download(services, version, options).finally(() => underWay.delete(path));
  underWay.set(path, arrival);
  return arrival;
}
