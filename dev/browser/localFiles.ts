import type { LocalFile } from '@typings/files';

const blobs = new Map<string, Blob>();

/** In the browser, a local file is a Blob behind an object URL. */
export function toLocalFile(blob: Blob): LocalFile {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return { uri, sizeBytes: blob.size };
}

export const blobOf = (file: LocalFile): Blob => blobs.get(file.uri) as Blob;

export function release(file: LocalFile): void {
  URL.revokeObjectURL(file.uri);
  blobs.delete(file.uri);
}
