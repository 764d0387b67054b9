import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@theme/ThemeProvider';

export type BrandMarkProps = { size: number };

/** A gavel over an open book. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M5 42c9-3 18-2 25.5 3v13C23 53 14 52 5 55zM59 42c-9-3-18-2-25.5 3v13C41 53 50 52 59 55z"
        fill={colors.navy}
      />
      <G transform="rotate(-52 24 18)" fill={colors.gold}>
        <Rect x={16} y={12} width={16} height={12} rx={1.5} />
        <Rect x={10} y={10} width={4.5} height={16} rx={2.25} />
        <Rect x={33.5} y={10} width={4.5} height={16} rx={2.25} />
        <Rect x={21.75} y={25.5} width={4.5} height={23} rx={2.25} />
      </G>
    </Svg>
  );
}
