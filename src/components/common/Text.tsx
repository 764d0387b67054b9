import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '@theme/colors';
import { scaleLimits, textStyles, type TextVariant } from '@theme/fonts';
import { useColors } from '@theme/ThemeProvider';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimits[variant] ?? scaleLimits.body}
      {...rest}
      style={[
        SHRINKS,
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

/** In a row, long text wraps instead of pushing its neighbours out. */
const SHRINKS = { flexShrink: 1 };
