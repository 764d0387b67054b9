import { MANY_PER_STEP, mapInSteps, type Steps } from '../slices';
import {
  lengthOf,
  longerSideOf,
  shorterSideOf,
  SIDES,
  span,
  type Both,
  type Span,
} from '../spans';
import type { Flow } from '../text/Flow';
import { readTheSame } from '../text/spelling';
import { UNLINKED, type Links } from './Links';
import type { Move } from './moves';

/** A stretch of both versions. "left" stands where a moved passage used to be. */
export interface Piece extends Both<Span> {
  kind: 'same' | 'changed' | 'left';
  move: Move | null;
}

const LONGEST_RESPELLING = 12;
const FURTHEST_SLIDE = 40;

function* walk(
  links: Links,
  whole: Both<Span>,
  moves: Move[],
  within: Move | null,
): Steps<Piece[]> {
  const leaving = new Map(moves.map(move => [move.before.start, move]));
  const arriving = new Map(moves.map(move => [move.after.start, move]));
  const pieces: Piece[] = [];
  let i = whole.before.start;
  let j = whole.after.start;

  function advance(): Piece['kind'] {
    const { before, after } = whole;
    const start = i;
    while (i < before.end && j < after.end && links.before[i] === j) {
      i += 1;
      j += 1;
    }
    if (i > start) return 'same';
    while (i < before.end && links.before[i] === UNLINKED) i += 1;
    while (j < after.end && links.after[j] === UNLINKED) j += 1;
    return 'changed';
  }

  while (i < whole.before.end || j < whole.after.end) {
    const left = leaving.get(i);
    const arrived = arriving.get(j);
    if (arrived && (!left || left === arrived)) {
      // A passage that leaves and arrives at the same place has not moved.
      for (const piece of yield* walk(
        links,
        arrived,
        [],
        left ? null : arrived,
      ))
        pieces.push(piece);
      j = arrived.after.end;
      if (left) i = left.before.end;
    } else if (left) {
      const before = { ...left.before };
      pieces.push({ kind: 'left', before, after: span(j, j), move: left });
      i = before.end;
    } else {
      const [before, after] = [i, j];
      const kind = advance();
      pieces.push({
        kind,
        before: span(before, i),
        after: span(after, j),
        move: within,
      });
    }
    if (pieces.length % MANY_PER_STEP === 0) yield;
  }
  return pieces;
}

function breakStrength(flow: Flow, next: number): number {
  if (flow.endsParagraph[next - 1]) return 2;
  return flow.startsSentence(next) ? 1.5 : 0;
}

/**
 * A sentence added before one that starts with the same words can be marked in several
 * ways. This chooses the one that starts and ends where sentences do.
 */
function slide(flows: Both<Flow>, pieces: Piece[], index: number): void {
  const piece = pieces[index];
  if (piece.kind !== 'changed' || shorterSideOf(piece) > 0) return;
  const [previous, next] = [pieces[index - 1], pieces[index + 1]];
  const isFirm = (other?: Piece): boolean =>
    other?.kind === 'same' && other.move === piece.move;
  if (!isFirm(previous) || !isFirm(next)) return;

  const side = lengthOf(piece.before) > 0 ? 'before' : 'after';
  const flow = flows[side];
  const { start, end } = piece[side];
  const strengthAt = (shift: number): number =>
    breakStrength(flow, start + shift) + breakStrength(flow, end + shift);
  let best = 0;
  for (const step of [-1, 1]) {
    const room = shorterSideOf(step < 0 ? previous : next);
    for (let count = 1; count <= Math.min(room, FURTHEST_SLIDE); count++) {
      const crossed = step < 0 ? -count : count - 1;
      if (flow.keys[start + crossed] !== flow.keys[end + crossed]) break;
      if (strengthAt(step * count) > strengthAt(best)) best = step * count;
    }
  }
  for (const each of SIDES) {
    previous[each].end += best;
    piece[each].start += best;
    piece[each].end += best;
    next[each].start += best;
  }
}

const isRespelling = (flows: Both<Flow>, piece: Piece): boolean =>
  piece.kind === 'changed' &&
  shorterSideOf(piece) > 0 &&
  longerSideOf(piece) <= LONGEST_RESPELLING &&
  flows.before.textAt(piece.before.start)[0] ===
    flows.after.textAt(piece.after.start)[0] &&
  readTheSame(
    flows.before.spellingOf(piece.before),
    flows.after.spellingOf(piece.after),
  );

/** Cuts a stretch of both versions into pieces, in the later version's order. */
export function* piecesOf(
  flows: Both<Flow>,
  links: Links,
  whole: Both<Span>,
  moves: Move[] = [],
): Steps<Piece[]> {
  const pieces = yield* walk(links, whole, moves, null);
  yield* mapInSteps(
    pieces,
    (piece, index) => {
      if (isRespelling(flows, piece)) piece.kind = 'same';
      else slide(flows, pieces, index);
    },
    MANY_PER_STEP,
  );
  return pieces.filter(piece => longerSideOf(piece) > 0);
}
