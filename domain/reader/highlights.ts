import { wordBox, type Box, type PageText } from '../documents/pageText';
import { shortened } from '../shorten';
import { ANNOTATION_LIMITS } from './annotations';
import {
  boxAt,
  distanceBetween,
  gapBetween,
  ontoPage,
  union,
  type Point,
} from './geometry';
import type { Geometry } from './records';

/** A drag that starts within this share of the page's width from a word marks words. */
const SNAP_REACH = 0.05;
const SMALLEST_AREA = { width: 0.01, height: 0.016 };

export interface Highlight {
  geometry: Extract<Geometry, { kind: 'highlight' }>;
  quote: string | null;
}

/** Its index on the page and its distance in points; null on a page without text. */
export function nearestWord(
  page: PageText,
  point: Point,
): { index: number; distance: number } | null {
  const target = boxAt(point);
  let nearest = null;
  for (let index = 0; index < page.boxes.length / 4; index++) {
    const distance = distanceBetween(wordBox(page, index), target, page);
    if (!nearest || distance < nearest.distance) nearest = { index, distance };
  }
  return nearest;
}

/** Holds for lines that run in any direction, and not across a table's columns. */
function adjoins(run: Box, word: Box, page: PageText): boolean {
  const gap = gapBetween(run, word, page);
  return gap.x > gap.y
    ? gap.x <= 1.5 * word.height * page.height
    : gap.y <= 1.5 * word.width * page.width;
}

/** Marks a page's words from `first` to `last`, with one box for each run on a line. */
export function highlightOfWords(
  page: PageText,
  first: number,
  last: number,
): Highlight {
  const words = page.text
    .split('\n')
    .flatMap(line =>
      line.split(' ').map((text, place) => ({ text, startsLine: place === 0 })),
    )
    .slice(first, last + 1);
  const boxes: Box[] = [];
  words.forEach(({ startsLine }, offset) => {
    const box = wordBox(page, first + offset);
    const run = boxes.at(-1);
    if (run && !startsLine && adjoins(run, box, page))
      boxes[boxes.length - 1] = union(run, box);
    else boxes.push(box);
  });
  return {
    geometry: { kind: 'highlight', boxes, words: [first, last] },
    quote: shortened(
      words.map(({ text }) => text).join(' '),
      ANNOTATION_LIMITS.quote,
    ),
  };
}

function highlightOfArea(from: Point, to: Point): Highlight | null {
  const area = union(boxAt(ontoPage(from)), boxAt(ontoPage(to)));
  if (area.width < SMALLEST_AREA.width) return null;
  // A level drag along a scanned line marks a band as high as the line.
  const height = Math.max(area.height, SMALLEST_AREA.height);
  const y = Math.max(0, area.y - (height - area.height) / 2);
  return {
    geometry: {
      kind: 'highlight',
      boxes: [{ ...area, y, height }],
      words: null,
    },
    quote: null,
  };
}

/** What a drag marks: words where it starts on text, and otherwise an area. */
export function highlightOfDrag(
  page: PageText | null,
  from: Point,
  to: Point,
): Highlight | null {
  const start = page && nearestWord(page, from);
  const end = page && nearestWord(page, to);
  if (!page || !start || !end || start.distance > SNAP_REACH * page.width)
    return highlightOfArea(from, to);
  return highlightOfWords(
    page,
    Math.min(start.index, end.index),
    Math.max(start.index, end.index),
  );
}
