import type { PageSize, PageText } from './pageText';
import type { Paper, TextChunk, Version } from './records';

const CHUNK_CHARACTERS = 64_000;
const PAGE_BREAK = '\f';

// A coordinate is two digits, counted from "#" in ASCII, and exact to a tenth of a point on A4.
const ZERO = 35;
const BASE = 90;
const STEPS = BASE * BASE - 1;

/** A page as it is stored. */
export interface PackedPage extends PageSize {
  text: string;
  boxes: string;
}

export function packPage({ boxes, ...page }: PageText): PackedPage {
  const digits = Array.from(boxes, coordinate => {
    const steps = Math.round(coordinate * STEPS);
    return String.fromCharCode(
      ZERO + Math.floor(steps / BASE),
      ZERO + (steps % BASE),
    );
  });
  return { ...page, boxes: digits.join('') };
}

function unpackCoordinate(packed: string, at: number): number {
  const high = packed.charCodeAt(2 * at) - ZERO;
  const low = packed.charCodeAt(2 * at + 1) - ZERO;
  return (high * BASE + low) / STEPS;
}

function unpackBoxes(packed: string): Float32Array {
  const boxes = new Float32Array(packed.length / 2);
  for (let at = 0; at < boxes.length; at++)
    boxes[at] = unpackCoordinate(packed, at);
  return boxes;
}

const packedBoxes = new WeakMap<PageText, string>();

/** Boxes are unpacked on first use, since search and comparison mostly need only the text. */
export function unpackPage(page: PackedPage): PageText {
  let boxes: Float32Array | undefined;
  const unpacked = {
    width: page.width,
    height: page.height,
    text: page.text,
    get boxes(): Float32Array {
      return (boxes ??= unpackBoxes(page.boxes));
    },
  };
  packedBoxes.set(unpacked, page.boxes);
  return unpacked;
}

/** Reads single entries of `page.boxes`, without unpacking the rest of a stored page's. */
export function coordinatesOf(page: PageText): (at: number) => number {
  const packed = packedBoxes.get(page);
  return at => (packed ? unpackCoordinate(packed, at) : page.boxes[at]);
}

/** What it takes to find a version's chunks. A scan has none. */
export type StoredText = Pick<
  Version,
  'id' | 'boardId' | 'documentId' | 'chunkStarts'
>;

export const currentTextOf = (paper: Paper): StoredText => ({
  id: paper.currentVersionId,
  boardId: paper.boardId,
  documentId: paper.id,
  chunkStarts: paper.chunkStarts,
});

export const chunkId = (firstPage: number): string => String(firstPage);

export function toChunks(pages: PackedPage[]): TextChunk[] {
  const chunks: TextChunk[] = [];
  const sizeOf = ({ text, boxes }: PackedPage | TextChunk): number =>
    text.length + boxes.length;
  pages.forEach((page, index) => {
    const last = chunks.at(-1);
    if (last && sizeOf(last) + sizeOf(page) <= CHUNK_CHARACTERS) {
      last.text += PAGE_BREAK + page.text;
      last.boxes += PAGE_BREAK + page.boxes;
    } else {
      const firstPage = index + 1;
      const { text, boxes } = page;
      chunks.push({ id: chunkId(firstPage), firstPage, text, boxes });
    }
  });
  return chunks;
}

export const textsOfChunk = (chunk: TextChunk): string[] =>
  chunk.text.split(PAGE_BREAK);

/** `sizes` are those of all the version's pages. */
export function pagesOfChunk(chunk: TextChunk, sizes: PageSize[]): PageText[] {
  const boxes = chunk.boxes.split(PAGE_BREAK);
  return textsOfChunk(chunk).map((text, index) =>
    unpackPage({
      ...sizes[chunk.firstPage - 1 + index],
      text,
      boxes: boxes[index],
    }),
  );
}
