import fc from 'fast-check';
import { encodePageSizes } from '@domain/documents/pageSizes';
import { packPage, toChunks } from '@domain/documents/textChunks';
import { FileStoreError } from '@domain/FileStoreError';
import { isTextSaved, loadPage, loadPages } from '@services/paperText.service';

const pageOf = (words, coordinate = 0.5) => ({
  width: 595,
  height: 842,
  text: Array(words).fill(`w${words}`).join(' '),
  boxes: Array(4 * words).fill(coordinate),
});

function deviceWith(pages) {
  const chunks = toChunks(pages.map(packPage));
  const files = new Map();
  const session = { memberships: [{ userId: 'ann', boardId: 'board' }] };
  const fetchOne = jest.fn(async ({ id }) =>
    chunks.find(chunk => chunk.id === id),
  );
  const downloads = {
    readText: async path => files.get(path) ?? null,
    writeText: async (path, text) => files.set(path, text),
    list: async () => [...files.keys()].map(path => ({ path })),
  };
  const services = {
    store: { getState: () => ({ session }) },
    records: { fetchOne },
    platform: { downloads },
  };
  const version = {
    id: 'v1',
    boardId: 'board',
    documentId: 'paper',
    hasText: true,
    pageSizes: encodePageSizes(pages),
    chunkStarts: chunks.map(chunk => chunk.firstPage),
  };
  return { services, version, files, session, fetchOne, downloads };
}
const BOOK = [3000, 3001, 3002].map(words => pageOf(words));

test('every page comes back from its chunk with its own words and boxes', async () => {
  const page = fc.tuple(
    fc.constantFrom(0, 1, 900, 6000),
    fc.double({ min: 0, max: 1, noNaN: true }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(page, { minLength: 1 }), async shapes => {
      const pages = shapes.map(shape => pageOf(...shape));
      const { services, version } = deviceWith(pages);
      expect(
        (await loadPages(services, version)).map(({ text }) => text),
      ).toEqual(pages.map(({ text }) => text));
      for (const [index, { text, boxes }] of pages.entries()) {
        const loaded = await loadPage(services, version, index + 1);
        expect([loaded.text, loaded.boxes.length]).toEqual([
          text,
          boxes.length,
        ]);
        expect(loaded.boxes[0] ?? 0).toBeCloseTo(boxes[0] ?? 0, 3);
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('one page costs one chunk, and only a damaged copy is fetched again', async () => {
  const { services, version, files, fetchOne } = deviceWith(BOOK);
  await loadPage(services, version, 2);
  const [[path, saved]] = files;
  expect([...files.keys()]).toEqual(['ann/board/paper/v1.text-2.json']);
  expect(await isTextSaved(services, version)).toBe(false);

  await loadPages(services, version);
  expect(await isTextSaved(services, version)).toBe(true);
  files.set(path, saved.slice(0, 100));
  expect((await loadPages(services, version))[1].text).toBe(BOOK[1].text);
  expect(fetchOne.mock.calls.map(([{ id }]) => id)).toEqual([
    '2',
    '1',
    '3',
    '2',
  ]);
});

test('a full device still reads, but does not claim to have the text', async () => {
  const { services, version, downloads } = deviceWith(BOOK);
  downloads.writeText = () => Promise.reject(new FileStoreError('full'));
  expect(await loadPages(services, version)).toHaveLength(3);
  expect(await isTextSaved(services, version)).toBe(false);
});

test('text that arrives after the board was lost is not kept', async () => {
  const { services, version, files, session } = deviceWith(BOOK);
  const loading = loadPage(services, version, 1);
  session.memberships = [];
  await expect(loading).rejects.toMatchObject({ code: 'not-found' });
  expect(files.size).toBe(0);
});
