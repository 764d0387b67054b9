import type { Move } from './align/moves';
import type { Piece } from './align/pieces';
import type { Comparison } from './comparison';
import { cut, distanceToSentence, tokensIn } from './excerpts';
import { MANY_PER_STEP, mapInSteps, type Steps } from './slices';
import { lengthOf, onBothSides, type Both, type Span } from './spans';
import type { Flow } from './text/Flow';

/** What a reader counts as one change: the edits to one sentence, with the words around them. */
export interface Change {
  kind: 'edit' | 'move' | 'margin';
  pieces: Piece[];
  /** From 1. */
  page: Both<number>;
  /** For a header or footer, every page where it differs. */
  pages: number[];
}

export type Passage =
  | Change
  | { kind: 'unchanged'; pieces: Piece[] }
  | { kind: 'left'; page: Both<number> };

const LEAD = { least: 3, most: 16 };
const MOST_TRAILING = 12;
const ALWAYS_JOINED = 2;
const MOVE_OPENING = { least: 12, most: 40 };

/** Where a version has none of the words, this is the page of the word before. */
const pageOf = ({ pages }: Flow, { start, end }: Span): number =>
  (pages[Math.min(start, end - 1)] ?? 0) + 1;

const pagesOf = ({ flows }: Comparison, stretch: Both<Span>): Both<number> => ({
  before: pageOf(flows.before, stretch.before),
  after: pageOf(flows.after, stretch.after),
});

/** The whole paper in order, as changes and the unchanged stretches between them. */
export function* outlineOf(comparison: Comparison): Steps<Passage[]> {
  const flow = comparison.flows.after;
  const passages: Passage[] = [];
  let quiet: Piece[] = [];
  let edit: Change | null = null;

  function begin(
    kind: Change['kind'],
    at: Both<Span>,
    pieces: Piece[],
  ): Change {
    const change = { kind, pieces, page: pagesOf(comparison, at), pages: [] };
    passages.push(change);
    return change;
  }

  const restOfSentence = (most: number): number =>
    distanceToSentence(flow, quiet[0]?.after.start ?? 0, 0, most);

  /** Shares out the unchanged text since the last change, and returns what leads into the next. */
  function settle(leadsOn: boolean): Piece[] {
    const [trailing, rest] = cut(
      quiet,
      edit ? restOfSentence(MOST_TRAILING) : 0,
    );
    edit?.pieces.push(...trailing);
    const end = rest.at(-1)?.after.end ?? 0;
    const leadLength = leadsOn
      ? distanceToSentence(flow, end, -LEAD.least, -LEAD.most)
      : 0;
    const [pieces, lead] = cut(rest, Math.max(0, tokensIn(rest) - leadLength));
    if (pieces.length > 0) passages.push({ kind: 'unchanged', pieces });
    quiet = [];
    edit = null;
    return lead;
  }

  function addEdit(piece: Piece): void {
    const between = tokensIn(quiet);
    if (
      edit?.page.after === pagesOf(comparison, piece).after &&
      (between <= ALWAYS_JOINED ||
        between < restOfSentence(MOST_TRAILING + LEAD.most))
    ) {
      edit.pieces.push(...quiet.splice(0), piece);
    } else edit = begin('edit', piece, [...settle(true), piece]);
  }

  function addMove(first: Piece, move: Move): void {
    settle(false);
    const { least, most } = MOVE_OPENING;
    const [opening, rest] = cut(
      [first],
      distanceToSentence(flow, first.after.start, least, most),
    );
    begin('move', move, opening);
    quiet = rest;
  }

  yield* mapInSteps(
    comparison.pieces,
    (piece, index) => {
      const { kind, move } = piece;
      const previous = comparison.pieces[index - 1];
      if (move && kind === 'left') {
        settle(false);
        passages.push({ kind, page: pagesOf(comparison, move) });
      } else if (move && (previous?.move !== move || previous.kind === 'left'))
        addMove(piece, move);
      else {
        if (previous?.move && !move) settle(false);
        if (kind === 'changed') addEdit(piece);
        else quiet.push(piece);
      }
    },
    MANY_PER_STEP,
  );
  settle(false);

  for (const { pieces, page, pages } of comparison.margins)
    passages.push({ kind: 'margin', pieces, page, pages });
  return passages;
}

export type Effect = 'added' | 'removed' | 'changed' | 'moved' | 'margin';

export function effectOf({ kind, pieces }: Change): Effect {
  if (kind !== 'edit') return kind === 'move' ? 'moved' : kind;
  const has = onBothSides(side =>
    pieces.some(piece => piece.kind === 'changed' && lengthOf(piece[side]) > 0),
  );
  if (has.before && has.after) return 'changed';
  return has.after ? 'added' : 'removed';
}
