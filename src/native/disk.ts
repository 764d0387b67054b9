import BlobUtil from 'react-native-blob-util';
import { FileStoreError } from '@domain/FileStoreError';
import { newId } from '@domain/ids';
import type { LocalFile } from '@typings/files';

export const { fs } = BlobUtil;

const scratchFolder = (): string => `${fs.dirs.CacheDir}/scratch`;

export const pathOfUri = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

export async function fileAt(path: string): Promise<LocalFile> {
  // Android reports the size as a string.
  return {
    uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    sizeBytes: Number((await fs.stat(path)).size),
  };
}

/** Android fails to unlink what is not there. */
export async function discard(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** A place for a file on its way in or out. */
export const scratchPath = (): string => `${scratchFolder()}/${newId()}`;

export async function emptyScratch(): Promise<void> {
  await discard(scratchFolder());
  await fs.mkdir(scratchFolder());
}

/** Neither system gives a code for a full disk, only a message. */
export function explainFullDisk(error: unknown): never {
  throw /ENOSPC|space/i.test(String((error as Error)?.message ?? error))
    ? new FileStoreError('full')
    : error;
}
