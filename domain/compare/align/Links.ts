import type { Both, Span } from '../spans';

/** Tokens that are equal in both versions, from these two starts. */
export interface Run extends Both<number> {
  length: number;
}

export const UNLINKED = -1;

/** For each token of either version, the token of the other that it is matched with. */
export class Links implements Both<Int32Array> {
  readonly before: Int32Array;
  readonly after: Int32Array;

  constructor(readonly keys: Both<Int32Array>) {
    this.before = new Int32Array(keys.before.length).fill(UNLINKED);
    this.after = new Int32Array(keys.after.length).fill(UNLINKED);
  }

  link({ before, after, length }: Run): void {
    for (let offset = 0; offset < length; offset++) {
      this.before[before + offset] = after + offset;
      this.after[after + offset] = before + offset;
    }
  }

  unlink({ before, after }: Both<Span>): void {
    const clear = (own: Int32Array, other: Int32Array, tokens: Span): void => {
      for (let at = tokens.start; at < tokens.end; at++) {
        if (own[at] !== UNLINKED) other[own[at]] = UNLINKED;
        own[at] = UNLINKED;
      }
    };
    clear(this.before, this.after, before);
    clear(this.after, this.before, after);
  }

  /** The whole run of equal tokens through a pair of places, within bounds. */
  runThrough(place: Both<number>, bounds: Both<Span>): Run {
    const { before: a, after: b } = this.keys;
    let { before, after } = place;
    while (
      before > bounds.before.start &&
      after > bounds.after.start &&
      a[before - 1] === b[after - 1]
    ) {
      before -= 1;
      after -= 1;
    }
    const most = Math.min(bounds.before.end - before, bounds.after.end - after);
    let length = 0;
    while (length < most && a[before + length] === b[after + length])
      length += 1;
    return { before, after, length };
  }
}
