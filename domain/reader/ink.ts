import type { PageSize } from '../documents/pageText';
import {
  ANNOTATION_LIMITS,
  asDeleted,
  geometryOf,
  storedGeometry,
} from './annotations';
import {
  boundsOf,
  distanceBetween,
  isOnPage,
  ontoPage,
  pointsOf,
  type Point,
} from './geometry';
import type { Annotation, Stroke } from './records';

/** In points on the screen, whatever the zoom. */
export const PEN_WIDTH = 2;
const ERASER_RADIUS = 12;
const SMALLEST_STEP = 1;
const SAME_DRAWING_WITHIN = 48;

const scaled = ({ x, y }: Point, size: PageSize): Point => ({
  x: x * size.width,
  y: y * size.height,
});

const lengthOf = (from: Point, to: Point, size: PageSize): number =>
  Math.hypot((to.x - from.x) * size.width, (to.y - from.y) * size.height);

const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Null for a line that never touched the page. `size` is the page's as it is shown. */
export function strokeOf(line: Point[], size: PageSize): Stroke | null {
  if (!line.some(isOnPage)) return null;
  const kept: Point[] = [];
  for (const point of line.map(ontoPage)) {
    const last = kept.at(-1);
    if (!last || lengthOf(last, point, size) >= SMALLEST_STEP) kept.push(point);
  }
  return {
    points: kept.flatMap(({ x, y }) => [x, y]),
    width: PEN_WIDTH / size.width,
  };
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const along =
    ((point.x - from.x) * across + (point.y - from.y) * down) /
    (across ** 2 + down ** 2 || 1);
  const nearest = between(from, to, Math.min(Math.max(along, 0), 1));
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}

export function distanceToStroke(
  stroke: Stroke,
  point: Point,
  size: PageSize,
): number {
  const target = scaled(point, size);
  return pointsOf(stroke)
    .map(corner => scaled(corner, size))
    .reduce(
      (least, corner, index, corners) =>
        Math.min(
          least,
          distanceToSegment(target, corners[index - 1] ?? corner, corner),
        ),
      Infinity,
    );
}

function strokesOf(annotation: Annotation): Stroke[] {
  const geometry = annotation.deleted ? null : geometryOf(annotation);
  return geometry?.kind === 'ink' ? geometry.strokes : [];
}

const withStrokes = (drawing: Annotation, strokes: Stroke[]): Annotation =>
  strokes.length > 0
    ? { ...drawing, ...storedGeometry({ kind: 'ink', strokes }) }
    : asDeleted(drawing);

/** Strokes made close together are one drawing, so that a written word is listed and shared as one. */
export function joinedDrawing(
  earlier: Annotation,
  next: Annotation,
  size: PageSize,
): Annotation | null {
  const strokes = strokesOf(earlier);
  const joins =
    strokes.length > 0 &&
    !earlier.shared &&
    earlier.versionId === next.versionId &&
    earlier.page === next.page &&
    earlier.color === next.color &&
    earlier.geometry.length + next.geometry.length <=
      ANNOTATION_LIMITS.geometry / 4 &&
    distanceBetween(
      boundsOf(geometryOf(earlier)),
      boundsOf(geometryOf(next)),
      size,
    ) <= SAME_DRAWING_WITHIN;
  return joins ? withStrokes(earlier, [...strokes, ...strokesOf(next)]) : null;
}

/** The drawing without the strokes that the eraser crossed; null when it crossed none. */
export function erased(
  drawing: Annotation,
  from: Point,
  to: Point,
  size: PageSize,
): Annotation | null {
  const steps = Math.ceil(lengthOf(from, to, size) / ERASER_RADIUS);
  const path = Array.from({ length: steps + 1 }, (_, step) =>
    between(from, to, step / (steps || 1)),
  );
  const strokes = strokesOf(drawing);
  const left = strokes.filter(stroke =>
    path.every(point => distanceToStroke(stroke, point, size) > ERASER_RADIUS),
  );
  return left.length < strokes.length ? withStrokes(drawing, left) : null;
}
