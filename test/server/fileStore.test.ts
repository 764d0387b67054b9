import { ports } from '../support/stack';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { newId } from '@domain/ids';
import { urlAt } from '../../dev/addresses';
import { createLocalFileStore } from '../../dev/localFileStore';
import { fileStore } from '../../functions/src/core/files';
import { newBoard, transact } from '../support/world';

const scratch = mkdtempSync(`${tmpdir()}/gavelbook-`);
afterAll(() => fs.rm(scratch, { recursive: true }));

const disk = {
  exists: async path => existsSync(path),
  mkdir: fs.mkdir,
  cp: fs.copyFile,
  mv: fs.rename,
  unlink: fs.unlink,
  ls: fs.readdir,
  stat: fs.stat,
  hash: async (path, algorithm) =>
    createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex'),
};

async function fileOf(text) {
  const path = `${scratch}/${newId()}`;
  await fs.writeFile(path, text);
  return { uri: `file://${path}`, sizeBytes: text.length };
}

describe.each([
  {
    name: 'the file host',
    store: fileStore(),
    bytesOf: async text => new Blob([text]),
    textOf: blob => blob.text(),
  },
  {
    name: 'the local store',
    store: createLocalFileStore(disk, scratch),
    bytesOf: fileOf,
    textOf: ({ uri }) => fs.readFile(new URL(uri), 'utf8'),
  },
])('FileStore contract: $name', ({ store, bytesOf, textOf }) => {
  test('returns what was put, lists it by prefix, and removes it', async () => {
    const prefix = newId();
    await store.put(`${prefix}-a`, await bytesOf('first'));
    await store.put(`${prefix}-b`, await bytesOf('second'));
    expect(await textOf(await store.get(`${prefix}-b`))).toBe('second');
    expect(await store.list(prefix)).toEqual([`${prefix}-a`, `${prefix}-b`]);

    await store.remove(`${prefix}-a`);
    await store.remove(`${prefix}-a`);
    expect(await store.list(prefix)).toEqual([`${prefix}-b`]);
    await expect(store.get(`${prefix}-a`)).rejects.toMatchObject({
      reason: 'missing',
    });
  });

  test('accepts the same bytes again, and never overwrites', async () => {
    const key = newId();
    await store.put(key, await bytesOf('minutes'));
    await store.put(key, await bytesOf('minutes'));
    await expect(
      store.put(key, await bytesOf('forgery')),
    ).rejects.toMatchObject({ reason: 'taken' });
    expect(await textOf(await store.get(key))).toBe('minutes');
  });
});

test('the local store says "storage unavailable" on a full device, and keeps no part of the file', async () => {
  async function copyHalf(_from, to) {
    await fs.writeFile(to, 'hal');
    throw new Error('No space left on device');
  }
  const store = createLocalFileStore({ ...disk, cp: copyHalf }, scratch);
  await expect(store.put('book', await fileOf('halfway'))).rejects.toThrow(
    'storage unavailable',
  );
  expect(await store.list('book')).toEqual([]);
  expect(
    (await fs.readdir(scratch)).filter(name => name.endsWith('.part')),
  ).toEqual([]);
});

describe('the file host and people', () => {
  let board;
  beforeAll(async () => (board = await newBoard()));

  const pendingUpload = (changes = {}) =>
    transact(
      work =>
        work.set('uploads', {
          id: newId(),
          userId: board.admin.id,
          boardId: board.boardId,
          maxBytes: 10,
          expiresAt: Date.now() + 60_000,
          ...changes,
        }).id,
    );

  test('takes a file only from the owner of a live upload, within its size', async () => {
    const key = await pendingUpload();
    await expect(
      board.member.files.put(key, new Blob(['paper'])),
    ).rejects.toMatchObject({ reason: 'refused' });
    await expect(
      board.admin.files.put(key, new Blob(['far too long a paper'])),
    ).rejects.toMatchObject({ reason: 'tooLarge' });
    await expect(
      board.admin.files.put(
        await pendingUpload({ expiresAt: 1 }),
        new Blob(['paper']),
      ),
    ).rejects.toMatchObject({ reason: 'refused' });
    expect(await fileStore().list(key)).toEqual([]);

    await board.admin.files.put(key, new Blob(['paper']));
    expect(await fileStore().list(key)).toEqual([key]);
  });

  test('lets no person list, remove, or fetch a file that has no version', async () => {
    const key = await pendingUpload();
    await board.admin.files.put(key, new Blob(['paper']));
    for (const attempt of ['list', 'remove', 'get']) {
      await expect(board.admin.files[attempt](key)).rejects.toMatchObject({
        reason: 'refused',
      });
    }
    expect((await fetch(`${urlAt(ports.fileHost)}/files/${key}`)).status).toBe(
      401,
    );
  });
});
