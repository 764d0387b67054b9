import type { Piece } from './align/pieces';
import {
  lengthOf,
  longerSideOf,
  onBothSides,
  SIDES,
  span,
  type Both,
  type Side,
  type Span,
} from './spans';
import type { Flow } from './text/Flow';
import { readableText } from './text/readableText';

/** A run of text that is drawn in one way. */
export interface TextFragment {
  text: string;
  /** The space or line break after it. */
  gap: string;
  look: 'same' | 'moved' | 'removed' | 'added';
}

const ROW_TOKENS = 90;
const LOOK_OF_CHANGE = { before: 'removed', after: 'added' } as const;

export const tokensIn = (pieces: Piece[]): number =>
  pieces.reduce((sum, piece) => sum + longerSideOf(piece), 0);

function splitSpan({ start, end }: Span, count: number): [Span, Span] {
  const middle = Math.min(end, start + count);
  return [span(start, middle), span(middle, end)];
}

function splitPiece(piece: Piece, counts: Both<number>): [Piece, Piece] {
  const { kind, move } = piece;
  const before = splitSpan(piece.before, counts.before);
  const after = splitSpan(piece.after, counts.after);
  return [
    { kind, before: before[0], after: after[0], move },
    { kind, before: before[1], after: after[1], move },
  ];
}

/** The first `count` tokens, and the rest. */
export function cut(pieces: Piece[], count: number): [Piece[], Piece[]] {
  const parts: [Piece[], Piece[]] = [[], []];
  let left = count;
  for (const piece of pieces) {
    const length = longerSideOf(piece);
    if (left >= length) parts[0].push(piece);
    else if (left <= 0) parts[1].push(piece);
    else {
      const [head, tail] = splitPiece(piece, { before: left, after: left });
      parts[0].push(head);
      parts[1].push(tail);
    }
    left -= length;
  }
  return parts;
}

/** The first distance from `nearest` to `furthest` at which a sentence starts; they may be negative. */
export function distanceToSentence(
  flow: Flow,
  from: number,
  nearest: number,
  furthest: number,
): number {
  let distance = nearest;
  while (distance !== furthest && !flow.startsSentence(from + distance))
    distance += Math.sign(furthest - nearest);
  return Math.abs(distance);
}

/** Cuts a passage of any length into rows that are each quick to draw. */
export function inRows(flows: Both<Flow>, pieces: Piece[]): Piece[][] {
  if (tokensIn(pieces) <= ROW_TOKENS) return [pieces];
  const rows: Piece[][] = [[]];
  for (let rest of pieces) {
    while (longerSideOf(rest) > 0) {
      if (tokensIn(rows[rows.length - 1]) >= ROW_TOKENS) rows.push([]);
      const counts = onBothSides(side =>
        distanceToSentence(
          flows[side],
          rest[side].start,
          ROW_TOKENS,
          2 * ROW_TOKENS,
        ),
      );
      if (rest.kind === 'same') counts.before = counts.after;
      const [head, tail] = splitPiece(rest, counts);
      rows[rows.length - 1].push(head);
      rest = tail;
    }
  }
  return rows;
}

/** For one column, where a long removal must end before its replacement begins. */
export const removalsFirst = (pieces: Piece[]): Piece[] =>
  pieces.flatMap(piece =>
    piece.kind === 'changed' && lengthOf(piece.before) > ROW_TOKENS
      ? splitPiece(piece, { before: lengthOf(piece.before), after: 0 })
      : piece,
  );

function fragmentOf(
  flow: Flow,
  tokens: Span,
  look: TextFragment['look'],
): TextFragment {
  const spaced = readableText(flow, tokens);
  const text = spaced.trimEnd();
  return { text, gap: spaced.slice(text.length), look };
}

/** One version's wording of a row, or both versions' in one column. A cut sentence gets an ellipsis. */
export function fragmentsOf(
  flows: Both<Flow>,
  pieces: Piece[],
  column: Side | 'both',
): TextFragment[] {
  const sides = column === 'both' ? SIDES : [column];
  const main = sides[sides.length - 1];
  return pieces
    .flatMap((piece, index) => {
      if (piece.kind !== 'same') {
        const both = sides.map(side =>
          fragmentOf(flows[side], piece[side], LOOK_OF_CHANGE[side]),
        );
        if (both[1]?.text && !flows.before.startsSentence(piece.before.start))
          both[0].gap = ' ';
        return both;
      }
      const look = piece.move ? 'moved' : 'same';
      const fragment = fragmentOf(flows[main], piece[main], look);
      const { start, end } = piece.after;
      if (index === 0 && !flows.after.startsSentence(start))
        fragment.text = `…${fragment.text}`;
      if (index === pieces.length - 1 && !flows.after.startsSentence(end))
        fragment.text += '…';
      return fragment;
    })
    .filter(({ text }) => text);
}
