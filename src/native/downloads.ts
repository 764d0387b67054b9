import type { Downloads } from '@typings/files';
import {
  discard,
  emptyScratch,
  explainFullDisk,
  fileAt,
  fs,
  pathOfUri,
  scratchPath,
} from './disk';

// One flat folder, so that listing is one call and no two writers race to make a directory.
const SEPARATOR = '~';

/** The app's projects keep the documents directory out of backups. */
export async function openDownloads(): Promise<Downloads> {
  const folder = `${fs.dirs.DocumentDir}/downloads`;
  const placeOf = (path: string): string =>
    `${folder}/${path.replaceAll('/', SEPARATOR)}`;
  if (!(await fs.exists(folder))) await fs.mkdir(folder);
  await emptyScratch();

  let lastChange: Promise<unknown> = Promise.resolve();
  /** The library's moves and unlinks fail when another gets there first. */
  function inTurn(change: () => Promise<void>): Promise<void> {
    const turn = lastChange.then(change);
    lastChange = turn.catch(() => undefined);
    return turn;
  }

  const moveIn = (source: string, path: string): Promise<void> =>
    inTurn(async () => {
      // iOS refuses to move onto an existing file.
      await discard(placeOf(path));
      await fs.mv(source, placeOf(path));
    });

  async function list(under: string): ReturnType<Downloads['list']> {
    return (await fs.lstat(folder))
      .map(({ filename, size }) => ({
        path: filename.replaceAll(SEPARATOR, '/'),
        sizeBytes: Number(size),
      }))
      .filter(({ path }) => `${path}/`.startsWith(`${under}/`));
  }

  return {
    list,
    async keep(path, file) {
      await moveIn(pathOfUri(file.uri), path);
      return fileAt(placeOf(path));
    },
    find: async path =>
      (await fs.exists(placeOf(path))) ? fileAt(placeOf(path)) : null,
    async writeText(path, text) {
      const part = scratchPath();
      try {
        await fs.writeFile(part, text, 'utf8').catch(explainFullDisk);
        await moveIn(part, path);
      } finally {
        await discard(part);
      }
    },
    readText: async path =>
      (await fs.exists(placeOf(path)))
        ? fs.readFile(placeOf(path), 'utf8')
        : null,
    remove: under =>
      inTurn(async () => {
        await Promise.all(
          (await list(under)).map(({ path }) => fs.unlink(placeOf(path))),
        );
        const isWholePerson = !under.includes('/');
        if (isWholePerson) await emptyScratch();
      }),
  };
}
