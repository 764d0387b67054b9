import type { Box, PageSize } from '../documents/pageText';
import type { Geometry, Stroke } from './records';

/** In page coordinates, unless its use says otherwise. */
export interface Point {
  x: number;
  y: number;
}

export const boxAt = ({ x, y }: Point): Box => ({ x, y, width: 0, height: 0 });

export function union(a: Box, b: Box): Box {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

/** The clear space between two boxes along each axis, in the units of `size`. */
export function gapBetween(a: Box, b: Box, size: PageSize): Point {
  const both = union(a, b);
  return {
    x: Math.max(0, both.width - a.width - b.width) * size.width,
    y: Math.max(0, both.height - a.height - b.height) * size.height,
  };
}

export function distanceBetween(a: Box, b: Box, size: PageSize): number {
  const { x, y } = gapBetween(a, b, size);
  return Math.hypot(x, y);
}

export function pointsOf({ points }: Stroke): Point[] {
  return Array.from({ length: Math.floor(points.length / 2) }, (_, index) => ({
    x: points[index * 2],
    y: points[index * 2 + 1],
  }));
}

/** The smallest box around a geometry. */
export function boundsOf(geometry: Geometry): Box {
  switch (geometry.kind) {
    case 'note':
      return boxAt(geometry);
    case 'highlight':
      return geometry.boxes.reduce(union);
    case 'ink':
      return geometry.strokes.flatMap(pointsOf).map(boxAt).reduce(union);
  }
}

const withinPage = (value: number): number => Math.min(Math.max(value, 0), 1);

export const ontoPage = ({ x, y }: Point): Point => ({
  x: withinPage(x),
  y: withinPage(y),
});

export const isOnPage = ({ x, y }: Point): boolean =>
  x === withinPage(x) && y === withinPage(y);
