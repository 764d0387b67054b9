import { z } from 'zod';
import type { PageSize } from '../documents/pageText';
import { boundsOf, boxAt, distanceBetween, type Point } from './geometry';
import { distanceToStroke } from './ink';
import type { Annotation, Geometry } from './records';

/** An annotation, ready to draw. */
export interface Mark {
  annotation: Annotation;
  geometry: Geometry;
}

const place = z.number().min(-1).max(2);

const drawable: z.ZodType<Geometry> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('note'), x: place, y: place }),
  z.object({
    kind: z.literal('highlight'),
    boxes: z
      .array(z.object({ x: place, y: place, width: place, height: place }))
      .min(1),
    words: z.tuple([z.int(), z.int()]).nullable(),
  }),
  z.object({
    kind: z.literal('ink'),
    strokes: z
      .array(
        z.object({
          points: z.array(place).min(2),
          width: z.number().positive().max(0.05),
        }),
      )
      .min(1),
  }),
]);

/** The rules cannot look inside a geometry, and a colleague's bad one must not break the page. */
export function marksOf(annotations: Annotation[]): Mark[] {
  return annotations.flatMap(annotation => {
    try {
      return [
        {
          annotation,
          geometry: drawable.parse(JSON.parse(annotation.geometry)),
        },
      ];
    } catch {
      return [];
    }
  });
}

const IN_THE_MARGIN = { x: 0.035, belowTop: 0.008 };

/** Where a mark's pin stands: a note's own place, or else the margin, where it hides no words. */
export function pinOf(geometry: Geometry): Point {
  if (geometry.kind === 'note') return geometry;
  return {
    x: IN_THE_MARGIN.x,
    y: boundsOf(geometry).y + IN_THE_MARGIN.belowTop,
  };
}

function distanceTo(geometry: Geometry, point: Point, size: PageSize): number {
  const boxes = geometry.kind === 'highlight' ? geometry.boxes : [];
  const strokes = geometry.kind === 'ink' ? geometry.strokes : [];
  return Math.min(
    ...[boxAt(pinOf(geometry)), ...boxes].map(box =>
      distanceBetween(box, boxAt(point), size),
    ),
    ...strokes.map(stroke => distanceToStroke(stroke, point, size)),
  );
}

const FINGER_RADIUS = 22;

/** What a tap picks, on a page that is shown at `size`. A note comes before what lies under it. */
export function annotationAt(
  marks: Mark[],
  point: Point,
  size: PageSize,
): Annotation | null {
  const [nearest] = marks
    .map(({ annotation, geometry }) => ({
      annotation,
      layer: geometry.kind === 'note' ? 0 : 1,
      distance: distanceTo(geometry, point, size),
    }))
    .filter(({ distance }) => distance <= FINGER_RADIUS)
    .sort((a, b) => a.layer - b.layer || a.distance - b.distance);
  return nearest?.annotation ?? null;
}

/** The first of some annotations that are in page order, each page's from the top down. */
export function firstInReadingOrder(
  annotations: Annotation[],
  count: number,
): Annotation[] {
  const lastPage = annotations[count - 1]?.page ?? Infinity;
  return marksOf(annotations.filter(({ page }) => page <= lastPage))
    .map(({ annotation, geometry }) => ({ annotation, top: pinOf(geometry).y }))
    .sort((a, b) => a.annotation.page - b.annotation.page || a.top - b.top)
    .slice(0, count)
    .map(({ annotation }) => annotation);
}
