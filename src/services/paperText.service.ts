import { pageSizesOf } from '@domain/documents/pageSizes';
import type { PageSize, PageText } from '@domain/documents/pageText';
import type { TextChunk, Version } from '@domain/documents/records';
import {
  chunkId,
  pagesOfChunk,
  textsOfChunk,
  type StoredText,
} from '@domain/documents/textChunks';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { scopeOf } from './scope';
import type { Services } from './services';

const CHUNKS_AT_ONCE = 12;

const blankPage = (size: PageSize): PageText => ({
  ...size,
  text: '',
  boxes: [],
});

/** Null once the person has signed out or lost the board. */
function scopeOn({ store }: Services, boardId: string): string | null {
  const { memberships } = store.getState().session;
  const membership = memberships?.find(each => each.boardId === boardId);
  return membership ? scopeOf(membership.userId, boardId) : null;
}

const nameOf = (version: StoredText, firstPage: number): string =>
  `${version.id}.text-${firstPage}.json`;

const notAvailable = (): Refusal =>
  new Refusal(t('errors.notFound'), { code: 'not-found' });

/** Null when the copy is missing or damaged. */
async function readSaved(
  { platform }: Services,
  path: string,
  firstPage: number,
): Promise<TextChunk | null> {
  try {
    const chunk = JSON.parse((await platform.downloads.readText(path)) ?? '');
    const isWhole =
      chunk.firstPage === firstPage &&
      typeof chunk.text === 'string' &&
      typeof chunk.boxes === 'string';
    return isWhole ? chunk : null;
  } catch {
    return null;
  }
}

async function loadChunk(
  services: Services,
  version: StoredText,
  firstPage: number,
): Promise<TextChunk> {
  const scope = scopeOn(services, version.boardId);
  if (!scope) throw notAvailable();
  const path = `${scope}/${version.documentId}/${nameOf(version, firstPage)}`;
  const saved = await readSaved(services, path, firstPage);
  if (saved) return saved;

  const chunk = await services.records.fetchOne({
    boardId: version.boardId,
    collection: 'textExtract',
    parentId: version.id,
    id: chunkId(firstPage),
  });
  if (!chunk || scopeOn(services, version.boardId) !== scope)
    throw notAvailable();
  // A full device can still read online; `isTextSaved` tells that nothing was kept.
  await services.platform.downloads
    .writeText(path, JSON.stringify(chunk))
    .catch(() => undefined);
  return chunk;
}

/** Fetches and keeps whichever chunks the device lacks. */
export async function saveText(
  services: Services,
  version: StoredText,
  onProgress?: (fraction: number) => void,
): Promise<TextChunk[]> {
  const { chunkStarts } = version;
  const chunks: TextChunk[] = [];
  while (chunks.length < chunkStarts.length) {
    const next = chunkStarts
      .slice(chunks.length, chunks.length + CHUNKS_AT_ONCE)
      .map(firstPage => loadChunk(services, version, firstPage));
    chunks.push(...(await Promise.all(next)));
    onProgress?.(chunks.length / chunkStarts.length);
  }
  return chunks;
}

/** Only the words of each page, for which a paper's own record is enough. A scan has no pages. */
export async function loadTexts(
  services: Services,
  version: StoredText,
): Promise<string[]> {
  return (await saveText(services, version)).flatMap(textsOfChunk);
}

/** Every page's text, from the device or else fetched and kept there. */
export async function loadPages(
  services: Services,
  version: Version,
  onProgress?: (fraction: number) => void,
): Promise<PageText[]> {
  const sizes = pageSizesOf(version);
  if (!version.hasText) return sizes.map(blankPage);
  const chunks = await saveText(services, version, onProgress);
  return chunks.flatMap(chunk => pagesOfChunk(chunk, sizes));
}

/** One page's text, which costs only its own chunk. */
export async function loadPage(
  services: Services,
  version: Version,
  page: number,
): Promise<PageText> {
  const sizes = pageSizesOf(version);
  const firstPage = version.chunkStarts.filter(start => start <= page).pop();
  if (!firstPage) return blankPage(sizes[page - 1]);
  const chunk = await loadChunk(services, version, firstPage);
  return pagesOfChunk(chunk, sizes)[page - firstPage];
}

async function savedUnder(
  services: Services,
  folder: string,
  versions: StoredText[],
): Promise<Set<string>> {
  const files = await services.platform.downloads.list(folder);
  const names = new Set(files.map(({ path }) => path.split('/').pop()));
  const saved = versions.filter(version =>
    version.chunkStarts.every(firstPage =>
      names.has(nameOf(version, firstPage)),
    ),
  );
  return new Set(saved.map(({ id }) => id));
}

/** Which of one board's versions have their whole text on the device. */
export async function savedTextIds(
  services: Services,
  boardId: string,
  versions: StoredText[],
): Promise<Set<string>> {
  const scope = scopeOn(services, boardId);
  return scope ? savedUnder(services, scope, versions) : new Set();
}

export async function isTextSaved(
  services: Services,
  version: StoredText,
): Promise<boolean> {
  const scope = scopeOn(services, version.boardId);
  if (!scope) return false;
  const folder = `${scope}/${version.documentId}`;
  return (await savedUnder(services, folder, [version])).has(version.id);
}
