import type { Steps } from '../slices';
import { firstIndexWhere, shorterSideOf, type Both, type Span } from '../spans';

const MULTIPLIER = 0x2c1b3c6d;
const TOKENS_PER_STEP = 4096;
/** Long texts are anchored on the eighth of their phrases whose hashes are the highest. */
const SAMPLED_FROM = 2000;
const TOP_EIGHTH = 0.75 * 2 ** 31;
const MOST_OCCURRENCES = 24;

/** Visits each run of `size` tokens with its rolling hash, unless that is under `floor`. */
export function* eachPhrase(
  keys: Int32Array,
  { start, end }: Span,
  size: number,
  visit: (hash: number, at: number) => void,
  floor = -Infinity,
): Steps {
  let leaving = 1;
  for (let count = 0; count < size; count++)
    leaving = Math.imul(leaving, MULTIPLIER);

  function scan(from: number, to: number, hashSoFar: number): number {
    let hash = hashSoFar;
    for (let at = from; at < to; at++) {
      const first = at - size + 1;
      const left = first > start ? Math.imul(keys[first - 1], leaving) : 0;
      hash = Math.imul(hash + keys[at] - left, MULTIPLIER);
      if (hash >= floor && first >= start) visit(hash, first);
    }
    return hash;
  }
  for (let from = start, hash = 0; from < end; from += TOKENS_PER_STEP) {
    hash = scan(from, Math.min(end, from + TOKENS_PER_STEP), hash);
    yield;
  }
}

/** The most anchors that are in order in both versions, given them in the later one's order. */
function* longestChain(anchors: Both<number>[]): Steps<Both<number>[]> {
  const tails: number[] = [];
  const previous = new Int32Array(anchors.length);
  for (let index = 0; index < anchors.length; index++) {
    const { before } = anchors[index];
    let { length } = tails;
    if (length > 0 && anchors[tails[length - 1]].before > before)
      length = firstIndexWhere(
        length,
        at => anchors[tails[at]].before > before,
      );
    previous[index] = length > 0 ? tails[length - 1] : -1;
    tails[length] = index;
    if (index % TOKENS_PER_STEP === 0) yield;
  }
  const chain: Both<number>[] = [];
  for (let index = tails.at(-1) ?? -1; index >= 0; index = previous[index])
    chain.push(anchors[index]);
  return chain.reverse();
}

/**
 * Places where both versions probably have the same phrase. One that occurs equally often
 * in both is paired nth with nth, so that a paper included twice still aligns.
 */
export function* findAnchors(
  keys: Both<Int32Array>,
  gap: Both<Span>,
  size: number,
): Steps<Both<number>[]> {
  const floor = shorterSideOf(gap) > SAMPLED_FROM ? TOP_EIGHTH : undefined;
  const phrases = new Map<number, { places: number[]; met: number }>();
  const pairs: (Both<number> & {
    phrase: { places: number[]; met: number };
  })[] = [];

  const remember = (hash: number, at: number): void => {
    const phrase = phrases.get(hash);
    if (phrase) phrase.places.push(at);
    else phrases.set(hash, { places: [at], met: 0 });
  };
  const pair = (hash: number, after: number): void => {
    const phrase = phrases.get(hash);
    if (!phrase || phrase.places.length > MOST_OCCURRENCES) return;
    if (phrase.met < phrase.places.length)
      pairs.push({ before: phrase.places[phrase.met], after, phrase });
    phrase.met += 1;
  };
  yield* eachPhrase(keys.before, gap.before, size, remember, floor);
  yield* eachPhrase(keys.after, gap.after, size, pair, floor);
  return yield* longestChain(
    pairs.filter(({ phrase }) => phrase.met === phrase.places.length),
  );
}
