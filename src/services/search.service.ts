import { canOpen } from '@domain/access';
import type { CollectionName, Collections } from '@domain/collections';
import { gapIn, type BoardMatches } from '@domain/compare/search/boardSearch';
import {
  findHits,
  searchablePages,
  type SearchablePage,
} from '@domain/compare/search/find';
import { inSlices, type Cancellation } from '@domain/compare/slices';
import type { Paper } from '@domain/documents/records';
import { currentTextOf } from '@domain/documents/textChunks';
import { FileStoreError } from '@domain/FileStoreError';
import type { Membership } from '@domain/people/records';
import {
  isTextSaved,
  loadTexts,
  savedTextIds,
  saveText,
} from './paperText.service';
import { scopeOf } from './scope';
import type { Services } from './services';

/** Text that earlier searches read, by version. */
export type TextCache = Map<string, SearchablePage[]>;

const MOST_PAGES_CACHED = 5000;

/** The latest copy of each record that any screen has saved, or that waits to be sent. */
export function recordsOnDevice<Name extends CollectionName>(
  { saved, outbox }: Services,
  { userId, boardId }: Membership,
  collection: Name,
  recencyOf: (record: Collections[Name]) => number,
): Collections[Name][] {
  const unsent = outbox
    .entries()
    .filter(entry => entry.collection === collection)
    .map(({ record }) => record)
    .filter(record => record.boardId === boardId);
  const copies = [
    ...saved.allOf(scopeOf(userId, boardId), collection),
    ...unsent,
  ] as Collections[Name][];
  copies.sort((a, b) => recencyOf(a) - recencyOf(b));
  return [...new Map(copies.map(record => [record.id, record])).values()];
}

/** Searches the current version of each paper whose text is on the device. */
export async function searchSavedTexts(
  services: Services,
  viewer: Membership,
  search: { papers: Paper[]; pattern: RegExp; cache: TextCache },
  signal: Cancellation,
): Promise<Pick<BoardMatches, 'texts' | 'gaps'>> {
  const { papers, pattern, cache } = search;
  const savedIds = await savedTextIds(
    services,
    viewer.boardId,
    papers.filter(paper => canOpen(viewer, paper)).map(currentTextOf),
  );
  let room = MOST_PAGES_CACHED;

  async function read(paper: Paper): Promise<SearchablePage[] | null> {
    // A damaged copy that cannot be fetched again counts as not saved.
    const texts = await loadTexts(services, currentTextOf(paper)).catch(
      () => null,
    );
    return texts && inSlices(searchablePages(texts), signal);
  }

  const found: Pick<BoardMatches, 'texts' | 'gaps'> = { texts: [], gaps: [] };
  for (const paper of papers) {
    const id = paper.currentVersionId;
    const pages = savedIds.has(id)
      ? (cache.get(id) ?? (await read(paper)))
      : null;
    const gap = gapIn(viewer, paper, pages);
    if (gap) found.gaps.push(gap);
    if (!pages) continue;
    room -= pages.length;
    if (room >= 0) cache.set(id, pages);
    const hits = await inSlices(findHits(pages, pattern), signal);
    if (hits.length > 0) found.texts.push({ paper, pages, hits });
  }
  return found;
}

/** Fetches the papers' text and keeps it. Progress counts papers, with fractions. */
export async function saveTexts(
  services: Services,
  papers: Paper[],
  onProgress: (done: number) => void,
  signal: Cancellation,
): Promise<void> {
  for (const [index, paper] of papers.entries()) {
    if (signal.aborted) return;
    const text = currentTextOf(paper);
    await saveText(services, text, fraction => onProgress(index + fraction));
    if (!(await isTextSaved(services, text))) throw new FileStoreError('full');
  }
}
