/** Rounded to a whole number, and 0 of nothing. */
export const percentOf = (part: number, whole: number): number =>
  whole > 0 ? Math.round((part * 100) / whole) : 0;
