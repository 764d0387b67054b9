import { existsSync, mkdirSync, mkdtempSync, statSync } from 'node:fs';
import disk from 'node:fs/promises';
import { tmpdir } from 'node:os';

const sandbox = mkdtempSync(`${tmpdir()}/gavelbook phone `);
const dirs = {
  DocumentDir: `${sandbox}/Documents`,
  CacheDir: `${sandbox}/Caches`,
};
Object.values(dirs).forEach(folder => mkdirSync(folder));

/** react-native-blob-util over a real folder, failing wherever either system does. */
export const blobUtil = {
  fetch: jest.fn(),
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs,
    exists: async path => existsSync(path),
    mkdir: path => disk.mkdir(path),
    unlink: path => disk.rm(path, { recursive: true }),
    mv: (from, to) =>
      existsSync(to)
        ? Promise.reject(new Error('An item with the same name already exists'))
        : disk.rename(from, to),
    cp: disk.copyFile,
    stat: async path => ({ size: String(statSync(path).size) }),
    lstat: async folder =>
      (await disk.readdir(folder)).map(filename => ({
        filename,
        size: String(statSync(`${folder}/${filename}`).size),
      })),
    readFile: disk.readFile,
    writeFile: jest.fn(disk.writeFile),
  },
};
