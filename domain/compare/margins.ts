import type { Piece } from './align/pieces';
import type { Layout } from './layout/layout';
import { around, type EdgeLine } from './layout/lines';
import { MANY_PER_STEP, mapInSteps, type Steps } from './slices';
import {
  onBothSides,
  OTHER_SIDE,
  shorterSideOf,
  SIDES,
  type Both,
  type Side,
} from './spans';
import type { Flow } from './text/Flow';

/** Headers or footers that differ between two pages with the same text. */
export interface MarginDifference {
  lines: Both<EdgeLine[]>;
  /** The first such pair of pages, from 0. */
  page: Both<number>;
  /** Every page where it shows, from 1: in the later version, unless only the earlier has it. */
  pages: number[];
}

/** For each page, the pages of the other version that hold some of its text. */
type Partners = Both<number[][]>;

const SHORTEST_TELLING_PIECE = 4;

function* pairPages(
  layouts: Both<Layout>,
  flows: Both<Flow>,
  pieces: Piece[],
): Steps<Partners> {
  const partners: Partners = onBothSides(side =>
    layouts[side].lines.map(() => []),
  );
  function pair(before: number, after: number): void {
    if (partners.before[before].includes(after)) return;
    partners.before[before].push(after);
    partners.after[after].push(before);
  }
  yield* mapInSteps(
    pieces,
    piece => {
      const length = shorterSideOf(piece);
      if (piece.kind !== 'same' || length < SHORTEST_TELLING_PIECE) return;
      for (let at = 1; at < length - 1; at += SHORTEST_TELLING_PIECE) {
        pair(
          flows.before.pages[piece.before.start + at],
          flows.after.pages[piece.after.start + at],
        );
      }
    },
    MANY_PER_STEP,
  );
  // Pages that share no text are paired when they follow pages that do.
  partners.before.forEach((own, page) => {
    const next = (partners.before[page - 1]?.at(-1) ?? page - 1) + 1;
    if (own.length === 0 && partners.after[next]?.length === 0)
      pair(page, next);
  });
  return partners;
}

const among = (edges: EdgeLine[], { wording, frame }: EdgeLine): boolean =>
  edges.some(
    other =>
      other.wording === wording || (other.wording && other.frame === frame),
  );

/** The running lines of a page that the other version lacks where it has the same text. */
function unmatchedLines(
  layouts: Both<Layout>,
  partners: Partners,
  side: Side,
  page: number,
): EdgeLine[] {
  const { running } = layouts[side];
  const other = layouts[OTHER_SIDE[side]];
  const facing = partners[side][page];
  const isSamePage =
    facing.length === 1 && partners[OTHER_SIDE[side]][facing[0]].length === 1;

  return running[page].filter(edge => {
    if (!edge.wording) return false;
    if (facing.length === 0) return !other.frames.has(edge.frame);
    if (facing.some(at => among(other.edges[at], edge))) return false;
    const hasSwappedSides =
      (page - facing[0]) % 2 !== 0 && !among(around(running, page, 1), edge);
    if (isSamePage && !hasSwappedSides) return true;
    // After a reflow, a header that names its section may be a page away, or only a heading.
    const heading = edge.wording.toLowerCase();
    return !facing.some(
      at =>
        among(around(other.running, at, 1), edge) ||
        other.lines[at].some(({ text }) => text.toLowerCase() === heading),
    );
  });
}

/** Compares headers and footers page by page, and gives each difference once. */
export function* findMarginDifferences(
  layouts: Both<Layout>,
  flows: Both<Flow>,
  pieces: Piece[],
): Steps<MarginDifference[]> {
  const partners = yield* pairPages(layouts, flows, pieces);
  const differences: MarginDifference[] = [];
  const reported = onBothSides(() => new Map<string, MarginDifference>());

  function report(side: Side, own: number, unmatched: EdgeLine[]): void {
    const facing = partners[side][own];
    const page = onBothSides(each => (each === side ? own : (facing[0] ?? 0)));
    const running = onBothSides(each =>
      each === side || facing.length > 0
        ? layouts[each].running[page[each]]
        : [],
    );
    const lines = onBothSides(each =>
      each === side
        ? unmatched
        : running[each].filter(
            edge => edge.wording && !among(running[side], edge),
          ),
    );
    const difference = { lines, page, pages: [own + 1] };
    differences.push(difference);
    for (const each of SIDES)
      for (const { wording } of lines[each])
        reported[each].set(wording, difference);
  }

  for (const side of ['after', 'before'] as const) {
    yield* mapInSteps(layouts[side].running, (_, page) => {
      const unmatched = unmatchedLines(layouts, partners, side, page);
      for (const { wording } of unmatched) {
        const known = reported[side].get(wording);
        const counts = side === 'after' || known?.lines.after.length === 0;
        if (known && counts && known.pages.at(-1) !== page + 1)
          known.pages.push(page + 1);
      }
      const fresh = unmatched.filter(edge => !reported[side].has(edge.wording));
      if (fresh.length > 0) report(side, page, fresh);
    });
  }
  return differences;
}
