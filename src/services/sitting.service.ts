import type { Version } from '@domain/documents/records';
import { newId } from '@domain/ids';
import { uniquePages } from '@domain/reader/reading';
import type { ReadMark } from '@domain/reader/records';
import type { Outbox } from './outbox.service';
import type { Services } from './services';

/** One spell of reading a version, which becomes one view event. */
export interface Sitting {
  /** `mark` is the read mark to move on, or null to leave it alone. */
  view(page: number, mark: ReadMark | null): void;
  end(): void;
}

export function startSitting(
  { outbox, clock, platform }: Services,
  version: Version,
  userId: string,
): Sitting {
  const { boardId, documentId, pageCount } = version;
  const event = {
    id: newId(),
    boardId,
    documentId,
    versionId: version.id,
    userId,
    updatedAt: 0,
  };
  const startedAt = Date.now();
  const pages: number[] = [];
  let mark: ReadMark | null = null;

  function record(write: Outbox['put']): void {
    const page = pages.at(-1);
    if (!page) return;
    const elapsed = Math.max(0, Date.now() - startedAt);
    Promise.all([
      write('viewEvents', {
        ...event,
        openedAt: clock.now() - elapsed,
        pagesViewed: uniquePages(pages, pageCount),
        secondsSpent: Math.round(elapsed / 1000),
      }),
      mark &&
        write('readMarks', {
          ...mark,
          page,
          pagesViewed: uniquePages([...mark.pagesViewed, ...pages], pageCount),
        }),
    ]).catch(error => platform.crashReporter.capture(error, 'sync'));
  }

  return {
    view(page, latestMark) {
      pages.push(page);
      mark = latestMark;
      record(outbox.stash);
    },
    end: () => record(outbox.put),
  };
}
