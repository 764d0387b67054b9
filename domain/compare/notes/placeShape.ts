import type { Box } from '../../documents/pageText';
import {
  boundsOf,
  boxAt,
  gapBetween,
  ontoPage,
  pointsOf,
  union,
  type Point,
} from '../../reader/geometry';
import type { Geometry } from '../../reader/records';
import { indexesIn } from '../spans';
import type { Counterparts } from './Counterparts';
import type { Placement } from './placeHighlight';

/** In points. An underline is this close to its words. */
const TOUCHING = 4;
/** A mark in the margin belongs to its own line, even if a longer line comes nearer. */
const VERTICAL_WEIGHT = 20;
/** As a share of the page's height. A mark further from any text is on a picture. */
const FURTHEST_TEXT = 0.4;
const LEAST_KEPT_SHARE = 0.8;
const MOST_ANCHORS_TRIED = 12;

function transformed(geometry: Geometry, from: Box, to: Box): Geometry {
  const move = ({ x, y }: Point): Point =>
    ontoPage({
      x: to.x + (x - from.x) * (to.width / from.width),
      y: to.y + (y - from.y) * (to.height / from.height),
    });
  switch (geometry.kind) {
    case 'note':
      return { ...geometry, ...move(geometry) };
    case 'highlight':
      return {
        ...geometry,
        boxes: geometry.boxes.map(({ x, y, width, height }) =>
          union(
            boxAt(move({ x, y })),
            boxAt(move({ x: x + width, y: y + height })),
          ),
        ),
      };
    case 'ink':
      return {
        ...geometry,
        strokes: geometry.strokes.map(stroke => ({
          ...stroke,
          points: pointsOf(stroke)
            .map(move)
            .flatMap(({ x, y }) => [x, y]),
        })),
      };
  }
}

/**
 * Moves a pin, a drawing or a marked area with its text. One that is on words must still
 * be on them afterwards; one in the margin stays there, level with its nearest word.
 */
export function placeShape(
  counterparts: Counterparts,
  page: number,
  geometry: Geometry,
): Placement[] {
  const { pages, flows } = counterparts.comparison;
  const size = pages.before[page];
  const bounds = boundsOf(geometry);
  const touches = ({ x, y }: Point, reach = TOUCHING): boolean =>
    Math.hypot(x, y) <= reach;

  const nearby = indexesIn(counterparts.tokensOf(page, 0, Infinity))
    .map(token => {
      const box = flows.before.boxAt(token);
      const gap = gapBetween(bounds, box, size);
      return { box, gap, later: counterparts.orCorrection(token) };
    })
    .filter(({ gap }) => gap.y <= FURTHEST_TEXT * size.height)
    .sort((a, b) => a.gap.x - b.gap.x + VERTICAL_WEIGHT * (a.gap.y - b.gap.y));
  const covered = nearby.filter(
    ({ gap }) => gap.x === 0 && touches(gap) && gap.y <= nearby[0].gap.y + 1,
  );
  const isOnWords = nearby.length > 0 && touches(nearby[0].gap);
  const marked =
    covered.length > 0 && geometry.kind !== 'note'
      ? covered
      : nearby.slice(0, 1);

  const stride = Math.ceil(marked.length / MOST_ANCHORS_TRIED);
  for (const { box, later } of marked.filter((_, at) => at % stride === 0)) {
    if (later === null) continue;
    const to = flows.after.boxAt(later);
    const target = flows.after.pages[later];
    const { width, height } = pages.after[target];
    const zoom = box.height > 0 ? to.height / box.height : 1;
    const placed = transformed(
      geometry,
      { ...box, width: 1, height: 1 },
      isOnWords
        ? {
            ...to,
            height: zoom,
            width: (zoom * height * size.width) / (size.height * width),
          }
        : { x: box.x, y: to.y, width: 1, height: size.height / height },
    );
    const placedBounds = boundsOf(placed);
    const kept = marked.filter(
      word =>
        word.later !== null &&
        flows.after.pages[word.later] === target &&
        touches(
          gapBetween(placedBounds, flows.after.boxAt(word.later), size),
          TOUCHING * Math.max(1, zoom),
        ),
    );
    if (!isOnWords || kept.length >= marked.length * LEAST_KEPT_SHARE)
      return [{ page: target + 1, geometry: placed }];
  }
  return [];
}
