/**
 * Where papers and photos are kept. `Bytes` is a handle, such as a file's path
 * or a Blob, so that a large book never passes through the JavaScript heap.
 * Failures are `FileStoreError`s.
 */
export interface FileStore<Bytes = LocalFile> {
  /** Never overwrites; putting the same bytes again succeeds. */
  put(key: string, bytes: Bytes, options?: TransferOptions): Promise<void>;
  get(key: string, options?: TransferOptions): Promise<Bytes>;
  remove(key: string): Promise<void>;
  list(prefix: string): Promise<string[]>;
}

export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A file on this device. */
export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

export interface PickedFile extends LocalFile {
  name: string;
}

/**
 * Files kept for offline use, private to the app and left out of backups.
 * A path is `<userId>/<boardId>/<documentId>/<name>`. A file appears whole or
 * not at all, and a full device fails with the `FileStoreError` "full".
 */
export interface Downloads {
  /** Takes over a file that `FileStore.get` returned. */
  keep(path: string, file: LocalFile): Promise<LocalFile>;
  find(path: string): Promise<LocalFile | null>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string | null>;
  /** Every file at any depth under a folder. */
  list(folder: string): Promise<{ path: string; sizeBytes: number }[]>;
  /** Removes a file, or a folder with all that it holds. */
  remove(path: string): Promise<void>;
}
