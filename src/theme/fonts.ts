import type { TextStyle } from 'react-native';

/** One family per weight, since Android does not pick a bundled font by `fontWeight`. */
export const fontFamilies = {
  400: 'PlusJakartaSans-Regular',
  500: 'PlusJakartaSans-Medium',
  600: 'PlusJakartaSans-SemiBold',
  700: 'PlusJakartaSans-Bold',
  800: 'PlusJakartaSans-ExtraBold',
} as const;

const face = (
  fontSize: number,
  weight: keyof typeof fontFamilies,
  leading = 1.4,
): TextStyle => ({
  fontFamily: fontFamilies[weight],
  fontSize,
  lineHeight: Math.round(fontSize * leading),
});

export const textStyles = {
  display: face(26, 800, 1.25),
  heading: face(21, 800, 1.3),
  button: face(16, 800),
  bar: face(16, 700),
  title: face(15, 800),
  strong: face(15, 600),
  body: face(15, 400, 1.45),
  detail: face(13, 500),
  detailStrong: face(13, 700),
  caption: face(12, 600),
  captionStrong: face(12, 800),
  label: { ...face(12, 800), letterSpacing: 0.6, textTransform: 'uppercase' },
  section: { ...face(12, 800), letterSpacing: 1.3, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** How far text follows the system's size. Large type and capitals would soon break within words. */
export const scaleLimits: Partial<Record<TextVariant, number>> & {
  body: number;
} = {
  body: 2,
  display: 1.5,
  heading: 1.5,
  button: 1.5,
  label: 1.6,
  section: 1.6,
};
