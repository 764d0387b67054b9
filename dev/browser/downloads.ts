import { FileStoreError } from '@domain/FileStoreError';
import type { Downloads, LocalFile } from '@typings/files';
import { blobOf, release, toLocalFile } from './localFiles';

const shelf = caches.open('downloads');
const opened = new Map<string, LocalFile>();

const pathOf = (request: Request): string =>
  decodeURI(new URL(request.url).pathname.slice(1));
const isUnder = (path: string, folder: string): boolean =>
  `${path}/`.startsWith(`${folder}/`);
const read = async (path: string): Promise<Blob | undefined> =>
  (await (await shelf).match(`/${path}`))?.blob();

async function write(path: string, body: Blob | string): Promise<void> {
  await (await shelf).put(`/${path}`, new Response(body)).catch(() => {
    throw new FileStoreError('full');
  });
}

async function pathsUnder(folder: string): Promise<string[]> {
  return (await (await shelf).keys())
    .map(pathOf)
    .filter(path => isUnder(path, folder));
}

/** Cache Storage stands in for the phone's private folder. */
export const downloads: Downloads = {
  async keep(path, file) {
    await write(path, blobOf(file));
    opened.set(path, file);
    return file;
  },
  async find(path) {
    const blob = opened.has(path) ? null : await read(path);
    if (blob && !opened.has(path)) opened.set(path, toLocalFile(blob));
    return opened.get(path) ?? null;
  },
  writeText: write,
  readText: async path => (await read(path))?.text() ?? null,
  list: async folder =>
    Promise.all(
      (await pathsUnder(folder)).map(async path => ({
        path,
        sizeBytes: (await read(path))?.size ?? 0,
      })),
    ),
  async remove(folder) {
    for (const path of await pathsUnder(folder)) {
      const file = opened.get(path);
      if (file) release(file);
      opened.delete(path);
      await (await shelf).delete(`/${path}`);
    }
  },
};
