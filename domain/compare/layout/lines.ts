import type { PageText } from '../../documents/pageText';

export interface Line {
  text: string;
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

/** Stands for what is not compared, and keeps the line's words in their places. */
export const BLANK = '\t';

export const blanked = (text: string): string => text.replace(/[^ ]+/g, BLANK);

const EDGE_DEPTH = 0.2;
const LINES_PER_EDGE = 4;
const APART_IN_LINE_HEIGHTS = 1.8;
const LEVEL_TOLERANCE = 0.008;

/** No body text comes this close to a page's top or bottom. */
export const MARGIN = 0.07;

export const isWhereBodyStarts = (y: number): boolean => y > MARGIN && y < 0.5;

export function linesOf({ text, boxes }: PageText): Line[] {
  let words = 0;
  return (text ? text.split('\n') : []).map(line => {
    const firstWord = words;
    let space = -1;
    do {
      words += 1;
      space = line.indexOf(' ', space + 1);
    } while (space >= 0);
    const height = boxes[firstWord * 4 + 3];
    const y = boxes[firstWord * 4 + 1] + height / 2;
    return { text: line, firstWord, y, height };
  });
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
  return ([] as Item[]).concat(
    ...pages.slice(Math.max(0, page - reach), page),
    ...pages.slice(page + 1, page + 1 + reach),
  );
}
