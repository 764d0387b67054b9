import { useState } from 'react';
import type { Paper, Version } from '@domain/documents/records';
import type { ReadMark } from '@domain/reader/records';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useList } from './useLive';
import { usePaper, useVersions, versionsOf } from './usePapers';
import { useReadMark } from './useReadMarks';
import { useMembership } from './useSession';

/** Without a version or a page, it means the current version, where the reader stopped. */
export interface Wanted {
  documentId: string;
  versionId?: string;
  page?: number;
}

/** One page of one version. */
export interface Leaf {
  version: Version;
  page: number;
}

export const leafKey = ({ version, page }: Leaf): string =>
  `${version.id}/${page}`;

export interface ReadingPlace extends Leaf {
  paper: Paper;
  versions: Version[];
  mark: ReadMark | null;
  previous: Leaf | null;
  next: Leaf | null;
  /** Pages turned forwards less those turned back. A jump leaves it alone. */
  turns: number;
  turn(step: 1 | -1): void;
  goToPage(page: number): void;
  goTo(wanted: Wanted): void;
}

function useCurrentVersion(paper: Paper | undefined): Version | undefined {
  const membership = useMembership();
  return useList(paper ? versionsOf(membership, paper.id) : null).data?.find(
    ({ id }) => id === paper?.currentVersionId,
  );
}

/** Where the reader is. At a paper's ends, pages turn into its neighbours in `book`. */
export function useReadingPlace(
  start: Wanted,
  book: Paper[],
): { paper: Live<Paper | null>; place: Live<ReadingPlace | null> } {
  const [state, setState] = useState({ start, wanted: start, turns: 0 });
  const wanted = state.start === start ? state.wanted : start;
  const paper = usePaper(wanted.documentId);
  const versions = useVersions(wanted.documentId);
  const readMark = useReadMark(wanted.documentId);
  const chapter = book.findIndex(({ id }) => id === wanted.documentId);
  const before = useCurrentVersion(book[chapter - 1]);
  const after = useCurrentVersion(chapter < 0 ? undefined : book[chapter + 1]);

  const move = (to: Wanted, step = 0): void =>
    setState({ start, wanted: to, turns: state.turns + step });
  const open = ({ version, page }: Leaf, step = 0): void =>
    move({ documentId: version.documentId, versionId: version.id, page }, step);

  function placeIn(found: Paper, all: Version[]): ReadingPlace | null {
    const version = wanted.versionId
      ? all.find(({ id }) => id === wanted.versionId)
      : (all.find(({ withdrawn }) => !withdrawn) ?? all[0]);
    if (!version) return null;
    const mark = readMark.data ?? null;
    const resumeAt = mark?.versionId === version.id ? mark.page : 1;
    const page = Math.min(
      Math.max(wanted.page ?? resumeAt, 1),
      version.pageCount,
    );
    const previous =
      page > 1
        ? { version, page: page - 1 }
        : before && { version: before, page: before.pageCount };
    const next =
      page < version.pageCount
        ? { version, page: page + 1 }
        : after && { version: after, page: 1 };
    return {
      paper: found,
      versions: all,
      version,
      page,
      mark,
      previous: previous ?? null,
      next: next ?? null,
      turns: state.turns,
      turn(step) {
        const leaf = step > 0 ? next : previous;
        if (leaf) open(leaf, step);
      },
      goToPage: to => open({ version, page: to }),
      goTo: to => move(to),
    };
  }

  // A mark that cannot be had is no reason to keep the paper shut, nor to shut one that is being read.
  const opening = wanted === start || wanted.page === undefined;
  const awaitsMark = opening && readMark.status === 'loading';
  return {
    paper,
    place: mapLive(
      allLive({
        paper,
        versions,
        ...(awaitsMark && { readMark }),
      }),
      found => found.paper && placeIn(found.paper, found.versions),
    ),
  };
}
