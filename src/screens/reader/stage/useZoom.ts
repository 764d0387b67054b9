import { useState } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Box, PageSize } from '@domain/documents/pageText';
import type { Point } from '@domain/reader/geometry';
import { framed, zoomed, type Frame, type StageSize } from './framing';

const GLIDE = { duration: 200 };

/** The frame of the one page that has been zoomed or moved. Every other page is at rest. */
export interface Lens {
  leaf: SharedValue<string>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

export function frameOf(
  lens: Lens,
  leaf: string,
  page: PageSize,
  stage: StageSize,
): Frame {
  'worklet';
  const frame = { scale: lens.scale.get(), x: lens.x.get(), y: lens.y.get() };
  return framed(
    lens.leaf.get() === leaf ? frame : { scale: 1, x: 0, y: stage.height },
    page,
    stage,
  );
}

export function aim(lens: Lens, leaf: string, { scale, x, y }: Frame): void {
  'worklet';
  lens.leaf.set(leaf);
  lens.scale.set(scale);
  lens.x.set(x);
  lens.y.set(y);
}

export interface Zoom {
  lens: Lens;
  leaf: string;
  page: PageSize;
  stage: StageSize;
  /** Where the last zoom came to rest. */
  scale: number;
  settle(scale: number): void;
  zoomTo(scale: number, focus?: Point): void;
  /** Brings a part of the page to the middle, as far as the page can move. */
  reveal(box: Box): void;
  /** The page's size on screen, and the page coordinates of points of the stage. */
  locate(points: Point[]): { size: PageSize; points: Point[] };
}

/** `page` is the present leaf's size before any zoom. */
export function useZoom(leaf: string, page: PageSize, stage: StageSize): Zoom {
  const [lens] = useState<Lens>({
    leaf: useSharedValue(''),
    scale: useSharedValue(1),
    x: useSharedValue(0),
    y: useSharedValue(0),
  });
  const [settled, setSettled] = useState({ leaf, scale: 1 });
  const settle = (scale: number): void => setSettled({ leaf, scale });
  const middle = { x: stage.width / 2, y: (stage.height - stage.covered) / 2 };

  function glide(change: (from: Frame) => Frame): void {
    const from = frameOf(lens, leaf, page, stage);
    const to = framed(change(from), page, stage);
    aim(lens, leaf, from);
    for (const part of ['scale', 'x', 'y'] as const)
      lens[part].set(withTiming(to[part], GLIDE));
    settle(to.scale);
  }

  return {
    lens,
    leaf,
    page,
    stage,
    settle,
    scale: settled.leaf === leaf ? settled.scale : 1,
    zoomTo: (scale, focus = middle) =>
      glide(from => zoomed(from, scale, focus)),
    reveal: box =>
      glide(({ scale }) => ({
        scale,
        x: middle.x - (box.x + box.width / 2) * page.width * scale,
        y: middle.y - (box.y + box.height / 2) * page.height * scale,
      })),
    locate(points) {
      const frame = frameOf(lens, leaf, page, stage);
      const size = {
        width: page.width * frame.scale,
        height: page.height * frame.scale,
      };
      return {
        size,
        points: points.map(({ x, y }) => ({
          x: (x - frame.x) / size.width,
          y: (y - frame.y) / size.height,
        })),
      };
    },
  };
}
