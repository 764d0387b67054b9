/** Tokens from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** One value for the earlier version and one for the later. */
export interface Both<Value> {
  before: Value;
  after: Value;
}

export type Side = keyof Both<unknown>;

export const SIDES: Side[] = ['before', 'after'];

export const OTHER_SIDE = { before: 'after', after: 'before' } as const;

export const onBothSides = <Value>(
  make: (side: Side) => Value,
): Both<Value> => ({ before: make('before'), after: make('after') });

export const span = (start: number, end: number): Span => ({ start, end });

export const lengthOf = ({ start, end }: Span): number => end - start;

export const longerSideOf = ({ before, after }: Both<Span>): number =>
  Math.max(lengthOf(before), lengthOf(after));

export const shorterSideOf = ({ before, after }: Both<Span>): number =>
  Math.min(lengthOf(before), lengthOf(after));

export const indexesIn = ({ start, end }: Span): number[] =>
  Array.from({ length: end - start }, (_, offset) => start + offset);

/** Binary search: the first index that passes, where all later ones pass too; else `length`. */
export function firstIndexWhere(
  length: number,
  passes: (index: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
