import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { pathOfUri } from '@native/disk';
import { openDownloads } from '@native/downloads';
import { createPhoneFileStore } from '@native/fileStore';
import { pickFiles, pickPhoto } from '@native/pickers';
import { share } from '@native/share';

const { CacheDir } = BlobUtil.fs.dirs;
const store = createPhoneFileStore({
  url: 'https://files.example.test',
  credential: async () => 'token',
});
const textOf = ({ uri }) => readFileSync(pathOfUri(uri), 'utf8');
const scratchFiles = () => readdirSync(`${CacheDir}/scratch`);

let downloads;
beforeEach(async () => (downloads = await openDownloads()));

function taskOf(reply) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (reply instanceof Error) reject(reply);
    else if (reply) resolve({ info: () => reply });
  });
  const report = listener => {
    listener(1, 4);
    return task;
  };
  return Object.assign(task, {
    cancel,
    progress: report,
    uploadProgress: report,
  });
}

function serve(body, reply) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      writeFileSync(path, body);
      return taskOf(reply);
    },
  }));
}

describe('downloading', () => {
  test('a whole file is reported, kept and found again', async () => {
    serve('paper', { status: 200, headers: { 'Content-Length': '5' } });
    const onProgress = jest.fn();
    await downloads.keep(
      'ann/board/doc/v1.pdf',
      await store.get('v1', { onProgress }),
    );
    expect(onProgress).toHaveBeenCalledWith(0.25);
    const found = await downloads.find('ann/board/doc/v1.pdf');
    expect([textOf(found), found.sizeBytes]).toEqual(['paper', 5]);
  });

  test.each([
    [
      'cut off half way',
      { status: 200, headers: { 'content-length': '10' } },
      'unreachable',
    ],
    ['interrupted', new Error('Download interrupted.'), 'unreachable'],
    ['refused', { status: 403, headers: {} }, 'refused'],
    [
      'onto a full disk',
      new Error('write failed: ENOSPC (No space left on device)'),
      'full',
    ],
  ])('%s leaves no file', async (_name, reply, reason) => {
    serve('paper', reply);
    await expect(store.get('v1')).rejects.toMatchObject({ reason });
    expect(scratchFiles()).toEqual([]);
  });
});

test('an upload streams from the file, and can be cancelled', async () => {
  const transfer = new AbortController();
  BlobUtil.fetch.mockImplementation(() => taskOf(null));
  const sending = store.put(
    'key',
    { uri: 'file:///a%20b', sizeBytes: 4 },
    { signal: transfer.signal, onProgress: () => transfer.abort() },
  );
  await expect(sending).rejects.toMatchObject({ reason: 'cancelled' });
  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    'https://files.example.test/files/key',
    expect.objectContaining({ Authorization: 'Bearer token' }),
    'ReactNativeBlobUtil-file:///a b',
  );
});

describe('saved files', () => {
  test('removing one board, even twice at once, leaves the others', async () => {
    await Promise.all(
      ['bob/one/doc/text', 'bob/one/doc/text', 'bob/one2/doc/text'].map(path =>
        downloads.writeText(path, 'words'),
      ),
    );
    await Promise.all([
      downloads.remove('bob/one'),
      downloads.remove('bob/one'),
    ]);
    expect(await downloads.list('bob')).toEqual([
      { path: 'bob/one2/doc/text', sizeBytes: 5 },
    ]);
    expect(await downloads.readText('bob/one/doc/text')).toBeNull();
  });

  test('a full device says so, and keeps the earlier text', async () => {
    await downloads.writeText('cy/board/doc/text', 'old');
    BlobUtil.fs.writeFile.mockRejectedValueOnce(
      new Error('There isn’t enough space.'),
    );
    await expect(
      downloads.writeText('cy/board/doc/text', 'new'),
    ).rejects.toThrow('storage unavailable');
    expect(await downloads.readText('cy/board/doc/text')).toBe('old');
  });
});

describe('pickers', () => {
  test('a picked file is copied in, and one over the limit is not', async () => {
    writeFileSync(`${CacheDir}/picked`, 'pdf');
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'REPORT.PDF', size: null },
      { uri: 'content://2', name: 'Film.pdf', size: 2e9 },
    ]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: encodeURI(`file://${CacheDir}/picked`) },
    ]);
    const files = await pickFiles();
    expect(files).toMatchObject([
      { name: 'REPORT.PDF', sizeBytes: 3 },
      { name: 'Film.pdf', sizeBytes: 2e9 },
    ]);
    expect(textOf(files[0])).toBe('pdf');
  });

  test('a file that cannot be copied is named', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'Cloud.pdf', size: 9 },
    ]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'offline' },
    ]);
    await expect(pickFiles()).rejects.toThrow('Cloud.pdf could not be read');
  });

  test('a photo is copied in, and a refused permission is explained', async () => {
    writeFileSync(`${CacheDir}/photo`, 'jpeg');
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: `file://${CacheDir}/photo`, fileName: 'me.jpg' }],
    });
    expect(textOf(await pickPhoto())).toBe('jpeg');
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
    await expect(pickPhoto()).rejects.toThrow(
      'Allow Gavelbook to use your photos',
    );
  });

  test('cancelling either is no error', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect([await pickFiles(), await pickPhoto()]).toEqual([[], null]);
  });
});

test('sharing hands over a file with a safe name, and a dismissal is no error', async () => {
  Share.open.mockResolvedValue({ dismissedAction: true, success: false });
  await share({
    name: 'Q1/Q2 #1 travel.csv',
    mimeType: 'text/csv',
    text: 'a,b',
  });
  const [{ url, ...options }] = Share.open.mock.lastCall;
  expect(url).toMatch(/\/Q1-Q2%20%231%20travel\.csv$/);
  expect([textOf({ uri: url }), options]).toEqual([
    'a,b',
    { type: 'text/csv', failOnCancel: false },
  ]);
});
