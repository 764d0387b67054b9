import { eventually, ports, whileDown } from '../support/stack';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import nodeFs, { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { newId } from '@domain/ids';
import { HOST, urlAt } from '../../dev/addresses';
import { createLocalFileStore } from '../../dev/localFileStore';
import { createBlobFileStore } from '../../file-host/clients/blobFileStore';
import { startFileHost } from '../../file-host/src/server';
import { settingsSchema } from '../../file-host/src/settings';
import { Shelf } from '../../file-host/src/Shelf';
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

  const incoming = () =>
    fs.readdir(`${process.env.FILE_HOST_DIRECTORY}/incoming`);

  /** Sends the first half of "paper", and returns a function that sends the rest. */
  async function halfSent(key) {
    const before = (await incoming()).length;
    const transfer = request(`${urlAt(ports.fileHost)}/files/${key}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${await board.admin.token()}` },
    });
    const outcome = once(transfer, 'response').then(
      ([response]) => response.resume().statusCode,
      () => 'cut off',
    );
    transfer.write('pa');
    await eventually(async () =>
      expect((await incoming()).length).toBeGreaterThan(before),
    );
    return () => transfer.end('per') && outcome;
  }

  test('keeps no half of a file when it stops during an upload, and takes it again', async () => {
    const key = await pendingUpload();
    expect(await whileDown('fileHost', await halfSent(key))).toBe('cut off');
    expect(await fileStore().list(key)).toEqual([]);
    await board.admin.files.put(key, new Blob(['paper']));
    expect(await (await fileStore().get(key)).text()).toBe('paper');
  });

  test('drops a file whose upload was cancelled while it was on its way', async () => {
    const key = await pendingUpload();
    const finish = await halfSent(key);
    await transact(work => work.delete('uploads', key));
    expect(await finish()).toBe(403);
    expect(await fileStore().list(key)).toEqual([]);
  });
});

describe('a file host of its own', () => {
  const directory = `${scratch}/host`;
  const secret = process.env.FILE_HOST_SECRET;
  const addressOf = server => urlAt(server.address().port);
  const clientWith = token =>
    createBlobFileStore({
      url: addressOf(host),
      credential: async () => token,
    });
  let host;
  let isExpired = false;
  // Stands in for Firestore, since the emulator's tokens last an hour: this one expires after its first use.
  const firestore = createServer((_request, response) => {
    response.statusCode = isExpired ? 401 : 200;
    response.end(
      JSON.stringify({ fields: { maxBytes: { integerValue: '10' } } }),
    );
    isExpired = true;
  });

  beforeAll(async () => {
    await once(firestore.listen(0, HOST), 'listening');
    host = await startFileHost(
      settingsSchema.parse({
        ...process.env,
        FILE_HOST_DIRECTORY: directory,
        FILE_HOST_PORT: 0,
        FIRESTORE_URL: addressOf(firestore),
      }),
    );
  });
  afterAll(() => [host, firestore].forEach(server => server.close()));
  afterEach(() => jest.restoreAllMocks());

  test('finishes an upload during which the token expired, and serves a range of it', async () => {
    await clientWith('eyJ0.e30.').put('slow', new Blob(['paper']));
    const part = await fetch(`${addressOf(host)}/files/slow`, {
      headers: { Authorization: `Bearer ${secret}`, Range: 'bytes=1-3' },
    });
    expect([part.status, await part.text()]).toEqual([206, 'ape']);
  });

  test('says "storage unavailable" on a full disk, keeps nothing, and works once there is room', async () => {
    const noSpace = (...args) =>
      args.at(-1)(
        Object.assign(new Error('No space left'), { code: 'ENOSPC' }),
      );
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(nodeFs, 'write').mockImplementationOnce(noSpace);
    const files = clientWith(secret);
    await expect(files.put('book', new Blob(['paper']))).rejects.toThrow(
      'storage unavailable',
    );
    expect([
      await files.list('book'),
      await fs.readdir(`${directory}/incoming`),
    ]).toEqual([[], []]);
    await files.put('book', new Blob(['paper']));
    expect(await files.list('book')).toEqual(['book']);
  });

  test('marks its directory as format 1, and refuses a later format', async () => {
    expect(await fs.readFile(`${directory}/format`, 'utf8')).toBe('1');
    await fs.writeFile(`${directory}/format`, '2');
    await expect(new Shelf(directory).open()).rejects.toThrow(/format 2/);
  });
});
