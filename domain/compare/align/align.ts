import { diffArrays } from 'diff';
import type { Steps } from '../slices';
import {
  lengthOf,
  longerSideOf,
  onBothSides,
  shorterSideOf,
  span,
  type Both,
  type Span,
} from '../spans';
import { findAnchors } from './anchors';
import type { Links, Run } from './Links';

type Gap = Both<Span>;

/** `diffArrays` takes quadratic time, so it never sees more tokens of a version than this. */
const WINDOW = 160;
const MOST_EDITS_IN_WINDOW = 120;
/** The phrase length of each round of anchoring. Their number bounds the work. */
const PHRASE_SIZES = [6, 6, 4, 3, 2];
const SHORTEST_TELLING_RUN = 3;
const SHORTEST_REWRITE = 12;

const upTo = (gap: Gap, run: Run): Gap => ({
  before: span(gap.before.start, run.before),
  after: span(gap.after.start, run.after),
});

const beyond = (gap: Gap, run: Run): Gap => ({
  before: span(run.before + run.length, gap.before.end),
  after: span(run.after + run.length, gap.after.end),
});

function equalRuns({ keys }: Links, gap: Gap, maxEditLength: number): Run[] {
  let before = gap.before.start;
  let after = gap.after.start;
  const parts = diffArrays(
    Array.from(keys.before.subarray(before, gap.before.end)),
    Array.from(keys.after.subarray(after, gap.after.end)),
    { maxEditLength },
  );
  const runs: Run[] = [];
  for (const { added, removed, count } of parts ?? []) {
    if (!added && !removed) runs.push({ before, after, length: count });
    if (!added) before += count;
    if (!removed) after += count;
  }
  return runs;
}

/** In a passage that was written anew, a shared "the" is chance and no match. */
function alignShort(links: Links, gap: Gap): void {
  const runs = equalRuns(links, gap, 2 * WINDOW);
  const shared = runs.reduce((sum, run) => sum + run.length, 0);
  const isRewritten =
    longerSideOf(gap) >= SHORTEST_REWRITE &&
    shared * 5 < longerSideOf(gap) &&
    shared * 3 < shorterSideOf(gap);
  for (const run of runs)
    if (!isRewritten || run.length >= SHORTEST_TELLING_RUN) links.link(run);
}

/** For text that has no anchors, because it repeats itself or is unrelated. */
function* alignByWindows(links: Links, gap: Gap): Steps {
  let rest = gap;
  while (shorterSideOf(rest) > 0 && longerSideOf(rest) > WINDOW) {
    const window = onBothSides(side =>
      span(
        rest[side].start,
        Math.min(rest[side].end, rest[side].start + WINDOW),
      ),
    );
    // The later runs are bent by where the window happens to end.
    const runs = equalRuns(links, window, MOST_EDITS_IN_WINDOW).filter(
      (run, index) =>
        index === 0 || run.before < window.before.start + WINDOW / 2,
    );
    for (const run of runs) {
      links.link(run);
      rest = beyond(rest, run);
    }
    if (runs.length === 0) {
      const side =
        lengthOf(rest.before) > lengthOf(rest.after) ? 'before' : 'after';
      const { start, end } = rest[side];
      rest = { ...rest, [side]: span(start + MOST_EDITS_IN_WINDOW / 2, end) };
    }
    yield;
  }
  if (shorterSideOf(rest) > 0) alignShort(links, rest);
}

function linkEqualEnds(links: Links, gap: Gap): Gap {
  const head = links.runThrough(
    { before: gap.before.start, after: gap.after.start },
    gap,
  );
  const rest = beyond(gap, head);
  const tail = links.runThrough(
    { before: gap.before.end, after: gap.after.end },
    rest,
  );
  links.link(head);
  links.link(tail);
  return upTo(rest, tail);
}

/** Links the tokens that both versions have in the same order: shared phrases first, then what lies between. */
export function* align(links: Links, whole: Gap, round = 0): Steps {
  let gap = linkEqualEnds(links, whole);
  if (shorterSideOf(gap) === 0 || longerSideOf(gap) === 1) return;
  if (longerSideOf(gap) <= WINDOW) return alignShort(links, gap);
  if (round === PHRASE_SIZES.length) return yield* alignByWindows(links, gap);

  const size = PHRASE_SIZES[round];
  // Between long unrelated texts, short phrases agree by chance.
  const isTelling = size > 3 || shorterSideOf(gap) <= WINDOW * size ** 2;
  const anchors = isTelling ? yield* findAnchors(links.keys, gap, size) : [];
  for (const anchor of anchors) {
    if (anchor.before < gap.before.start || anchor.after < gap.after.start)
      continue;
    const run = links.runThrough(anchor, gap);
    if (run.length < size) continue;
    links.link(run);
    yield* align(links, upTo(gap, run), round + 1);
    gap = beyond(gap, run);
    yield;
  }
  yield* align(links, gap, round + 1);
}
