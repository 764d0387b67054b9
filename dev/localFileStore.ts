import { FileStoreError } from '@domain/FileStoreError';
import { MAX_FILE_BYTES } from '@domain/fileKeys';
import { newId } from '@domain/ids';
import type { FileStore } from '@typings/files';

/** The part of react-native-blob-util's `fs` that the local store needs. */
export interface DeviceDisk {
  exists(path: string): Promise<boolean>;
  mkdir(path: string): Promise<unknown>;
  cp(from: string, to: string): Promise<unknown>;
  mv(from: string, to: string): Promise<unknown>;
  unlink(path: string): Promise<unknown>;
  ls(path: string): Promise<string[]>;
  stat(path: string): Promise<{ size: number | string }>;
  hash(path: string, algorithm: 'sha256'): Promise<string>;
}

/** A `FileStore` in the app's document directory, for work that needs no file host. */
export function createLocalFileStore(
  disk: DeviceDisk,
  documentDirectory: string,
): FileStore {
  const folder = `${documentDirectory}/file-store`;
  const pathOf = (key: string): string =>
    `${folder}/${encodeURIComponent(key)}`;

  async function discard(path: string): Promise<void> {
    if (await disk.exists(path)) await disk.unlink(path);
  }

  return {
    async put(key, { uri, sizeBytes }) {
      if (sizeBytes > MAX_FILE_BYTES) throw new FileStoreError('tooLarge');
      const source = uri.replace('file://', '');
      if (await disk.exists(pathOf(key))) {
        if (
          (await disk.hash(source, 'sha256')) !==
          (await disk.hash(pathOf(key), 'sha256'))
        )
          throw new FileStoreError('taken');
        return;
      }
      const part = `${documentDirectory}/${newId()}.part`;
      try {
        if (!(await disk.exists(folder))) await disk.mkdir(folder);
        await disk.cp(source, part);
        await disk.mv(part, pathOf(key));
      } catch {
        await discard(part);
        throw new FileStoreError('full');
      }
    },
    async get(key) {
      if (!(await disk.exists(pathOf(key))))
        throw new FileStoreError('missing');
      return {
        uri: `file://${pathOf(key)}`,
        sizeBytes: Number((await disk.stat(pathOf(key))).size),
      };
    },
    remove: key => discard(pathOf(key)),
    async list(prefix) {
      const names = (await disk.exists(folder)) ? await disk.ls(folder) : [];
      return names
        .map(decodeURIComponent)
        .filter(key => key.startsWith(prefix))
        .sort();
    },
  };
}
