import { canOpen, type Viewer } from '../access';
import type { Paper } from '../documents/records';
import type { AgendaItem } from '../meetings/records';
import { percentOf } from '../percent';
import type { ReadMark } from './records';

export interface PaperProgress {
  pagesRead: number;
  pageCount: number;
}

export interface Chapter extends PaperProgress {
  paper: Paper;
  /** The first agenda item that links it. */
  item: AgendaItem | null;
  mark: ReadMark | null;
  state: 'recused' | 'unread' | 'updated' | 'opened';
}

export interface BoardBook extends PaperProgress {
  chapters: Chapter[];
  /** The papers that this reader may open, in order. */
  papers: Paper[];
  percent: number;
}

/** Only pages of the current version count. */
const progressIn = (paper: Paper, mark: ReadMark | null): PaperProgress => ({
  pagesRead:
    mark?.versionId === paper.currentVersionId ? mark.pagesViewed.length : 0,
  pageCount: paper.pageCount,
});

export function totalOf(
  parts: PaperProgress[],
): PaperProgress & { percent: number } {
  const pagesRead = parts.reduce((sum, part) => sum + part.pagesRead, 0);
  const pageCount = parts.reduce((sum, part) => sum + part.pageCount, 0);
  return { pagesRead, pageCount, percent: percentOf(pagesRead, pageCount) };
}

function stateOf(
  viewer: Viewer,
  paper: Paper,
  mark: ReadMark | null,
): Chapter['state'] {
  if (!canOpen(viewer, paper)) return 'recused';
  if (!mark) return 'unread';
  return mark.versionId === paper.currentVersionId ? 'opened' : 'updated';
}

export function boardBookOf(
  viewer: Viewer,
  {
    papers,
    agenda,
    marks,
  }: { papers: Paper[]; agenda: AgendaItem[]; marks: (ReadMark | null)[] },
): BoardBook {
  const chapters = papers.map((paper, index) => ({
    paper,
    item: agenda.find(item => item.documentIds.includes(paper.id)) ?? null,
    mark: marks[index],
    state: stateOf(viewer, paper, marks[index]),
    ...progressIn(paper, marks[index]),
  }));
  const open = chapters.filter(({ state }) => state !== 'recused');
  return { chapters, papers: open.map(({ paper }) => paper), ...totalOf(open) };
}

/** The paper read last, unless that is finished and another is not. */
export function paperToResume({ chapters }: BoardBook): Paper | undefined {
  const open = chapters.filter(({ state }) => state !== 'recused');
  const [last] = [...open].sort(
    (a, b) => (b.mark?.updatedAt ?? -1) - (a.mark?.updatedAt ?? -1),
  );
  const unfinished = open.filter(
    ({ pagesRead, pageCount }) => pagesRead < pageCount,
  );
  return (unfinished.includes(last) ? last : (unfinished[0] ?? last))?.paper;
}

export type Tally = (PaperProgress & Pick<Paper, 'id' | 'meetingId'>)[];

export const tallyOf = (
  paper: Paper,
  mark: ReadMark | null,
): Tally[number] => ({
  id: paper.id,
  meetingId: paper.meetingId,
  ...progressIn(paper, mark),
});
