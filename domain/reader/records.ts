import type { Box } from '../documents/pageText';
import type { Instant } from '../time';

export type MarkColor = 'yellow' | 'green' | 'blue' | 'red' | 'black';

export interface Stroke {
  /** x and y of each point in turn, in page coordinates. */
  points: number[];
  /** As a share of the page's width. */
  width: number;
}

export type Geometry =
  | {
      kind: 'highlight';
      boxes: Box[];
      /** First and last word on the page; null for an area of a scan. */
      words: [number, number] | null;
    }
  | { kind: 'note'; x: number; y: number }
  | { kind: 'ink'; strokes: Stroke[] };

export interface Annotation {
  id: string;
  boardId: string;
  documentId: string;
  versionId: string;
  userId: string;
  /** From 1. */
  page: number;
  kind: Geometry['kind'];
  /** A `Geometry` as JSON, which lets the rules bound its size. Empty once deleted. */
  geometry: string;
  color: MarkColor;
  text: string | null;
  /** The words that it marks. */
  quote: string | null;
  shared: boolean;
  /** Deleting leaves this marker, so that an older edit cannot bring the note back. */
  deleted: boolean;
  /** For a note carried over from an earlier version, the id of the note first made. */
  originId: string | null;
  updatedAt: Instant;
}

export interface ViewEvent {
  id: string;
  boardId: string;
  documentId: string;
  versionId: string;
  userId: string;
  openedAt: Instant;
  pagesViewed: number[];
  secondsSpent: number;
  updatedAt: Instant;
}

/** Where a person stands in a paper. Its id is `<documentId>_<userId>`. */
export interface ReadMark {
  id: string;
  boardId: string;
  documentId: string;
  userId: string;
  /** The newest version that they have opened. */
  version: number;
  versionId: string;
  page: number;
  /** The pages of that version that they have viewed. */
  pagesViewed: number[];
  updatedAt: Instant;
}

export const readMarkId = (documentId: string, userId: string): string =>
  `${documentId}_${userId}`;

export interface ReaderCollections {
  annotations: Annotation;
  viewEvents: ViewEvent;
  readMarks: ReadMark;
}
