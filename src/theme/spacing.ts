export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 13,
  card: 15,
  page: 16,
  lg: 24,
} as const;
export type Space = keyof typeof space;
