import { memo, useMemo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Box, PageSize } from '@domain/documents/pageText';
import { marksOf } from '@domain/reader/marks';
import type { Annotation } from '@domain/reader/records';
import { useUserId } from '@hooks/useSession';
import { fontFamilies } from '@theme/fonts';
import { markOpacity } from '@theme/marks';
import { useColors } from '@theme/ThemeProvider';
import { MarkShape, outlineOf, Pin } from './MarkShape';

export type OverlayContent = {
  annotations: Annotation[];
  draft: Annotation | null;
  /** Search hits, and the annotation that was jumped to. */
  found: { boxes: Box[]; current: boolean }[];
  watermark: string | null;
};

export type PageOverlayProps = OverlayContent & {
  size: PageSize;
  scale: number;
};

function Watermark({
  text,
  size: { width, height },
}: {
  text: string;
  size: PageSize;
}): ReactElement {
  const colors = useColors();
  const diagonal = Math.hypot(width, height);
  const degrees = (Math.atan2(height, width) * 180) / Math.PI;
  return (
    <G transform={`translate(${width / 2} ${height / 2}) rotate(${-degrees})`}>
      <Text
        textAnchor="middle"
        fontFamily={fontFamilies[800]}
        fontSize={(1.4 * diagonal) / Math.max(text.length, 24)}
        fill={colors.navy}
        fillOpacity={markOpacity.watermark}
      >
        {text}
      </Text>
    </G>
  );
}

/** All that is drawn over a page, on phones and in the browser alike. */
export const PageOverlay = memo(function PageOverlayBody({
  size,
  scale,
  annotations,
  draft,
  found,
  watermark,
}: PageOverlayProps): ReactElement {
  const colors = useColors();
  const userId = useUserId();
  const marks = useMemo(() => marksOf(annotations), [annotations]);
  const [drafted] = marksOf(draft ? [draft] : []);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      preserveAspectRatio="none"
    >
      {watermark ? <Watermark text={watermark} size={size} /> : null}
      {marks.map(mark => (
        <MarkShape key={mark.annotation.id} mark={mark} size={size} />
      ))}
      {drafted && <MarkShape mark={drafted} size={size} />}
      {found.map(({ boxes, current }, index) => (
        <Path
          key={index}
          testID={current ? 'current-hit' : 'hit'}
          d={outlineOf(boxes, size)}
          fill={colors.gold}
          fillOpacity={markOpacity.found}
          stroke={current ? colors.red : 'none'}
          strokeWidth={1.2 / scale}
        />
      ))}
      {marks.map(mark => {
        const { id, text, userId: authorId } = mark.annotation;
        const mine = authorId === userId;
        return text || !mine ? (
          <Pin key={id} mark={mark} size={size} scale={scale} mine={mine} />
        ) : null;
      })}
    </Svg>
  );
});
