import { canOpen, type Viewer } from '../../access';
import type { Paper } from '../../documents/records';
import { matchesSearch } from '../../fold';
import type { Annotation } from '../../reader/records';
import { originOf } from '../notes/carry';
import type { Hit, SearchablePage } from './find';

export interface NoteMatch {
  note: Annotation;
  paper: Paper;
}

export interface TextMatch {
  paper: Paper;
  pages: SearchablePage[];
  hits: Hit[];
}

/** A paper whose text was not searched, or not all of it. */
export type Gap =
  | { paper: Paper; reason: 'recused' | 'scan' | 'notSaved' }
  | { paper: Paper; reason: 'pages'; pages: number[] };

export interface BoardMatches {
  titles: Paper[];
  notes: NoteMatch[];
  texts: TextMatch[];
  gaps: Gap[];
}

/** `pages` is null when the device does not have the text. */
export function gapIn(
  viewer: Viewer,
  paper: Paper,
  pages: SearchablePage[] | null,
): Gap | null {
  if (!canOpen(viewer, paper)) return { paper, reason: 'recused' };
  if (paper.chunkStarts.length === 0) return { paper, reason: 'scan' };
  if (!pages) return { paper, reason: 'notSaved' };
  const blank = pages.flatMap(({ text }, index) => (text ? [] : index + 1));
  return blank.length > 0 ? { paper, reason: 'pages', pages: blank } : null;
}

/** A note that was carried from version to version counts once, as it stands on the current one. */
export function matchingNotes(
  annotations: Annotation[],
  papers: Paper[],
  typed: string,
): NoteMatch[] {
  const papersById = new Map(papers.map(paper => [paper.id, paper]));
  const notes = annotations.flatMap(note => {
    const paper = papersById.get(note.documentId);
    return paper ? { note, paper } : [];
  });
  const recencyOf = ({ note, paper }: NoteMatch): number =>
    note.versionId === paper.currentVersionId ? 2 : Number(!!note.originId);
  const standsOn = new Map(
    [...notes]
      .sort((a, b) => recencyOf(a) - recencyOf(b))
      .map(({ note }) => [originOf(note), note.versionId]),
  );
  return notes.filter(
    ({ note }) =>
      standsOn.get(originOf(note)) === note.versionId &&
      matchesSearch(`${note.text ?? ''} ${note.quote ?? ''}`, typed),
  );
}
