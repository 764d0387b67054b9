import { MANY_PER_STEP, type Steps } from '../slices';
import { lengthOf, shorterSideOf, span, type Both, type Span } from '../spans';
import { align } from './align';
import { eachPhrase } from './anchors';
import { UNLINKED, type Links, type Run } from './Links';

/** A passage's place in each version. */
export type Move = Both<Span>;

interface Candidate extends Move {
  regions: Both<Span>;
  shared: number;
}

const PHRASE = 6;
const WIDEST_EDIT = 30;
const MOST_PLACES_TRIED = 8;
/** A shorter passage has moved only if it is most of what was removed or added there. */
const SURELY_MOVED = 25;
const SHORTEST_MOVE = 8;

/** The end of the tokens from `start` that are matched one after another, or not at all. */
function endOfRun(partners: Int32Array, start: number): number {
  const step = partners[start] === UNLINKED ? 0 : 1;
  const { length } = partners;
  let end = start + 1;
  while (end < length && partners[end] === partners[end - 1] + step) end += 1;
  return end;
}

/** The stretches between firm matches. A stray match inside one may be part of a move. */
function* looseRegions(partners: Int32Array): Steps<Span[]> {
  const regions: Span[] = [];
  let start = 0;
  for (let at = 0, runs = 0; at < partners.length; runs++) {
    const end = endOfRun(partners, at);
    if (partners[at] !== UNLINKED && end - at >= PHRASE) {
      if (at > start) regions.push(span(start, at));
      start = end;
    }
    at = end;
    if (runs % MANY_PER_STEP === 0) yield;
  }
  regions.push(span(start, partners.length));
  return regions.filter(region => lengthOf(region) >= SHORTEST_MOVE);
}

function* findCandidates(links: Links): Steps<Candidate[]> {
  const removed = new Map<number, { at: number; region: Span }[]>();
  for (const region of yield* looseRegions(links.before)) {
    yield* eachPhrase(links.keys.before, region, PHRASE, (hash, at) => {
      const places = removed.get(hash);
      if (!places) removed.set(hash, [{ at, region }]);
      else if (places.length < MOST_PLACES_TRIED) places.push({ at, region });
    });
  }

  const candidates: Candidate[] = [];
  const taken = new Uint8Array(links.before.length);

  function take(run: Run, regions: Both<Span>): void {
    const before = span(run.before, run.before + run.length);
    const after = span(run.after, run.after + run.length);
    const last = candidates.at(-1);
    let shared = run.length;
    if (
      last?.regions.before === regions.before &&
      last.regions.after === regions.after &&
      run.before >= last.before.end &&
      run.before - last.before.end <= WIDEST_EDIT &&
      run.after - last.after.end <= WIDEST_EDIT &&
      !taken.subarray(last.before.end, run.before).includes(1)
    ) {
      taken.fill(1, last.before.end, run.before);
      before.start = last.before.start;
      after.start = last.after.start;
      shared += last.shared;
      candidates.pop();
    }
    taken.fill(1, run.before, before.end);
    candidates.push({ before, after, regions, shared });
  }

  function freeRun(before: number, after: number, regions: Both<Span>): Run {
    let length = 0;
    while (
      before + length < regions.before.end &&
      after + length < regions.after.end &&
      !taken[before + length] &&
      links.keys.before[before + length] === links.keys.after[after + length]
    )
      length += 1;
    return { before, after, length };
  }

  for (const added of yield* looseRegions(links.after)) {
    let next = added.start;
    yield* eachPhrase(links.keys.after, added, PHRASE, (hash, after) => {
      const places = after >= next && removed.get(hash);
      if (!places) return;
      const [best] = places
        .map(({ at, region }) => {
          const regions = { before: region, after: added };
          return { regions, run: freeRun(at, after, regions) };
        })
        .sort((a, b) => b.run.length - a.run.length);
      if (best.run.length < PHRASE) return;
      take(best.run, best.regions);
      next = after + best.run.length;
    });
  }
  return candidates;
}

/** Finds passages that were removed in one place and added in another, and aligns each with itself. */
export function* linkMoves(links: Links): Steps<Move[]> {
  const moves = (yield* findCandidates(links))
    .filter(
      ({ shared, regions }) =>
        shared >= SURELY_MOVED ||
        (shared >= SHORTEST_MOVE && shared * 2 > shorterSideOf(regions)),
    )
    .map(({ before, after }) => ({ before, after }));
  for (const move of moves) {
    links.unlink(move);
    yield* align(links, move);
    yield;
  }
  return moves;
}
