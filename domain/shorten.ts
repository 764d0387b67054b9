/** At most `max` long, and never cut in the middle of an emoji or other surrogate pair. */
export const cutTo = (text: string, max: number): string =>
  text.slice(0, max).replace(/[\ud800-\udbff]$/, '');

/** The same, ending in an ellipsis if anything was cut. */
export const shortened = (text: string, max: number): string =>
  text.length > max ? `${cutTo(text, max - 1)}…` : text;
