import type { Paper, Version } from '../documents/records';
import { percentOf } from '../percent';
import type { Instant } from '../time';
import { readMarkId, type ReadMark, type ViewEvent } from './records';

/** In order, each once. The rules cannot compare a list's numbers with the page count, so this does. */
export function uniquePages(pages: number[], pageCount: number): number[] {
  return [...new Set(pages)]
    .filter(page => Number.isInteger(page) && page >= 1 && page <= pageCount)
    .sort((a, b) => a - b);
}

/** Sorted pages as `1–3, 7`. */
export function pageRanges(pages: number[]): string {
  const firsts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const lasts = pages.filter((page, index) => pages[index + 1] !== page + 1);
  return firsts
    .map((first, index) =>
      first === lasts[index] ? first : `${first}–${lasts[index]}`,
    )
    .join(', ');
}

/** One person's reading of one version. */
export interface Reading {
  pages: number[];
  percent: number;
  lastOpenedAt: Instant;
  secondsSpent: number;
}

/** From one person's events; null when they have not opened the version. */
export function readingOf(
  events: ViewEvent[],
  version: Pick<Version, 'id' | 'pageCount'>,
): Reading | null {
  const openings = events.filter(event => event.versionId === version.id);
  if (openings.length === 0) return null;
  const pages = uniquePages(
    openings.flatMap(event => event.pagesViewed),
    version.pageCount,
  );
  return {
    pages,
    percent: percentOf(pages.length, version.pageCount),
    lastOpenedAt: Math.max(...openings.map(event => event.openedAt)),
    secondsSpent: openings.reduce((sum, event) => sum + event.secondsSpent, 0),
  };
}

/**
 * The mark from which a sitting goes on; null while looking back at a version
 * older than the marked one. The events restore pages that another device read.
 */
export function markToContinue(
  mark: ReadMark | null,
  {
    paper,
    version,
    userId,
    events,
  }: {
    paper: Pick<Paper, 'currentVersion'>;
    version: Version;
    userId: string;
    events: ViewEvent[];
  },
): ReadMark | null {
  if (mark && version.version < Math.min(mark.version, paper.currentVersion))
    return null;
  const same = mark?.versionId === version.id ? mark : null;
  return {
    id: readMarkId(version.documentId, userId),
    boardId: version.boardId,
    documentId: version.documentId,
    userId,
    version: version.version,
    versionId: version.id,
    page: same?.page ?? 1,
    pagesViewed: uniquePages(
      [
        ...(same?.pagesViewed ?? []),
        ...(readingOf(events, version)?.pages ?? []),
      ],
      version.pageCount,
    ),
    updatedAt: mark?.updatedAt ?? 0,
  };
}
