import type { PageSize } from '@domain/documents/pageText';
import type { Point } from '@domain/reader/geometry';
import { space } from '@theme/spacing';

export const MAX_ZOOM = 5;
const MARGIN = space.xs;
/** A lower stage, as on a phone on its side, would make a whole page too small to read. */
const LOW_STAGE = 360;

/** The area in which pages are shown. The tool tray covers its lowest `covered` points. */
export interface StageSize extends PageSize {
  covered: number;
}

/** A page's zoom, and its top left corner in points from the stage's. */
export interface Frame extends Point {
  scale: number;
}

/** A page's size before any zoom. */
export function fitted(page: PageSize, stage: StageSize): PageSize {
  const byWidth = (stage.width - 2 * MARGIN) / page.width;
  const byHeight = (stage.height - stage.covered - 2 * MARGIN) / page.height;
  const width = Math.max(
    1,
    Math.floor(
      page.width *
        (stage.height < LOW_STAGE ? byWidth : Math.min(byWidth, byHeight)),
    ),
  );
  return { width, height: (width * page.height) / page.width };
}

/** Centred where it fits, and otherwise with no edge pulled into view. */
function placed(offset: number, length: number, room: number): number {
  'worklet';
  return length + 2 * MARGIN <= room + 1
    ? (room - length) / 2
    : Math.min(MARGIN, Math.max(offset, room - length - MARGIN));
}

export function framed(
  { scale, x, y }: Frame,
  page: PageSize,
  stage: StageSize,
): Frame {
  'worklet';
  return {
    scale,
    x: placed(x, page.width * scale, stage.width),
    y: placed(y, page.height * scale, stage.height - stage.covered),
  };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomed(frame: Frame, wanted: number, focus: Point): Frame {
  'worklet';
  const scale = Math.min(Math.max(wanted, 1), MAX_ZOOM);
  const growth = scale / frame.scale;
  return {
    scale,
    x: focus.x - (focus.x - frame.x) * growth,
    y: focus.y - (focus.y - frame.y) * growth,
  };
}
