import type { PageText } from '../../documents/pageText';
import { coordinatesOf } from '../../documents/textChunks';
import type { LineReader, Reading } from '../text/LineReader';

export interface Line {
  text: string;
  reading: Reading;
  /** The index of its first word on the page. */
  firstWord: number;
  /** Its vertical middle and its height, in page coordinates. */
  y: number;
  height: number;
}

/** One of a page's outermost lines, which may be a header, a footer or a page number. */
export interface EdgeLine {
  line: Line;
  isOutermost: boolean;
  /** More than a line's spacing parts it from the page's body. */
  apart: boolean;
  /** Its text, with any page number blanked. */
  text: string;
  /** The same without the blanks, which is equal from page to page. */
  wording: string;
  /** What stays the same when the section that it names changes. */
  frame: string;
}

const EDGE_DEPTH = 0.2;
const LINES_PER_EDGE = 4;
const APART_IN_LINE_HEIGHTS = 1.8;
const LEVEL_TOLERANCE = 0.008;

/** No body text comes this close to a page's top or bottom. */
export const MARGIN = 0.07;

export const isWhereBodyStarts = (y: number): boolean => y > MARGIN && y < 0.5;

export function linesOf(page: PageText, reader: LineReader): Line[] {
  const { text } = page;
  const coordinate = coordinatesOf(page);
  const lines: Line[] = [];
  for (let start = 0, firstWord = 0; start < text.length;) {
    const lineBreak = text.indexOf('\n', start);
    const end = lineBreak < 0 ? text.length : lineBreak;
    const reading = reader.readLine(text, start, end);
    const height = coordinate(firstWord * 4 + 3);
    const y = coordinate(firstWord * 4 + 1) + height / 2;
    lines.push({ text: reading.text, reading, firstWord, y, height });
    firstWord += reading.end - reading.start;
    start = end + 1;
  }
  return lines;
}

function outermost(inward: Line[], edge: 0 | 1): EdgeLine[] {
  const outer = inward
    .slice(0, LINES_PER_EDGE)
    .filter(({ y }) => Math.abs(y - edge) < EDGE_DEPTH);
  const gapFollows = outer.map(({ y, height }, index) => {
    const next = inward[index + 1];
    if (!next) return !isWhereBodyStarts(y);
    return Math.abs(next.y - y) > height * APART_IN_LINE_HEIGHTS;
  });
  return outer.map((line, index) => ({
    line,
    isOutermost: Math.abs(line.y - outer[0].y) < LEVEL_TOLERANCE,
    apart: gapFollows.includes(true, index),
    text: line.text,
    wording: line.text,
    frame: line.text,
  }));
}

/** Chosen by position, since a PDF may draw its footer first or its header last. */
export function edgeLinesOf(lines: Line[]): EdgeLine[] {
  const downward = [...lines].sort((a, b) => a.y - b.y);
  return [...outermost(downward, 0), ...outermost(downward.reverse(), 1)];
}

export const areLevel = (a: EdgeLine, b: EdgeLine): boolean =>
  Math.abs(a.line.y - b.line.y) < LEVEL_TOLERANCE;

/** What the pages within `reach` of a page hold, without its own. */
export function around<Item>(
  pages: Item[][],
  page: number,
  reach: number,
): Item[] {
  const items: Item[] = [];
  const last = Math.min(pages.length - 1, page + reach);
  for (let other = Math.max(0, page - reach); other <= last; other++)
    if (other !== page) items.push(...pages[other]);
  return items;
}
