import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Box, PageSize } from '@domain/documents/pageText';
import { pointsOf } from '@domain/reader/geometry';
import { pinOf, type Mark } from '@domain/reader/marks';
import type { Stroke } from '@domain/reader/records';
import { markColors, markOpacity } from '@theme/marks';
import { useColors } from '@theme/ThemeProvider';

/** A speech bubble with two lines of writing, around its own middle. */
const BUBBLE =
  'M-6-9h12a4 4 0 0 1 4 4v7a4 4 0 0 1-4 4h-6l-5 4.5v-4.5h-1a4 4 0 0 1-4-4v-7a4 4 0 0 1 4-4zM-5-3.7h10M-5 0.7h6';
const BUBBLE_RADIUS = 11;
const SMALL_PIN = 0.8;

export function outlineOf(boxes: Box[], { width, height }: PageSize): string {
  return boxes
    .map(
      box =>
        `M${box.x * width} ${box.y * height}h${box.width * width}v${box.height * height}h${-box.width * width}z`,
    )
    .join('');
}

function lineOf(stroke: Stroke, { width, height }: PageSize): string {
  const corners = pointsOf(stroke).map(
    ({ x, y }) => `${x * width} ${y * height}`,
  );
  // The first corner comes twice, so that a single touch shows as a dot.
  return `M${corners[0]}L${corners.join(' ')}`;
}

export type MarkShapeProps = { mark: Mark; size: PageSize };

export const MarkShape = memo(function MarkShapeBody({
  mark: { annotation, geometry },
  size,
}: MarkShapeProps): ReactElement | null {
  const { marker, ink } = markColors[annotation.color];
  if (geometry.kind === 'note') return null;
  if (geometry.kind === 'highlight')
    return (
      <Path
        testID="highlight"
        d={outlineOf(geometry.boxes, size)}
        fill={marker}
        fillOpacity={markOpacity.marker}
      />
    );
  return (
    <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
      {geometry.strokes.map((stroke, index) => (
        <Path
          key={index}
          testID="stroke"
          d={lineOf(stroke, size)}
          strokeWidth={stroke.width * size.width}
        />
      ))}
    </G>
  );
});

export type PinProps = MarkShapeProps & { scale: number; mine: boolean };

/** Says that there is something to read. It keeps its size in a zoom, and a colleague's is navy. */
export function Pin({
  mark: { annotation, geometry },
  size,
  scale,
  mine,
}: PinProps): ReactElement {
  const colors = useColors();
  const { x, y } = pinOf(geometry);
  const shrink = (geometry.kind === 'note' ? 1 : SMALL_PIN) / scale;
  const radius = BUBBLE_RADIUS * shrink;
  const within = (offset: number, length: number): number =>
    Math.min(Math.max(offset, radius), length - radius);
  return (
    <Path
      testID="pin"
      d={BUBBLE}
      transform={`translate(${within(x * size.width, size.width)} ${within(y * size.height, size.height)}) scale(${shrink})`}
      fill={mine ? markColors[annotation.color].marker : colors.navy}
      stroke={mine ? colors.navy : colors.white}
      strokeWidth={1.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
