import type { MarkColor } from '@domain/reader/records';

/** Paper is white in both themes, so what is drawn on it has one set of colours. */
export const markColors: Record<MarkColor, { marker: string; ink: string }> = {
  yellow: { marker: '#ffd21f', ink: '#b98300' },
  green: { marker: '#46d275', ink: '#12833c' },
  blue: { marker: '#4fb2ff', ink: '#1559cf' },
  red: { marker: '#ff7486', ink: '#d42020' },
  black: { marker: '#8790a2', ink: '#141a24' },
};

export const markOpacity = {
  marker: 0.34,
  found: 0.3,
  watermark: 0.07,
} as const;
