import type { Piece } from '../align/pieces';
import type { Comparison } from '../comparison';
import {
  firstIndexWhere,
  indexesIn,
  lengthOf,
  longerSideOf,
  span,
  type Span,
} from '../spans';
import { readTheSame } from '../text/spelling';

const LONGEST_CORRECTION = 3;

/** Says where text of the earlier version stands in the later one. */
export class Counterparts {
  private readonly pieces: Piece[];

  constructor(readonly comparison: Comparison) {
    this.pieces = comparison.pieces
      .filter(piece => piece.kind !== 'left' && lengthOf(piece.before) > 0)
      .sort((a, b) => a.before.start - b.before.start);
  }

  /** The tokens that an earlier page's words from `first` to `last` are part of. Pages count from 0. */
  tokensOf(page: number, first: number, last: number): Span {
    const { pages, words, broken } = this.comparison.flows.before;
    const firstFrom = (word: number): number =>
      firstIndexWhere(
        this.comparison.body.before.end,
        at => pages[at] > page || (pages[at] === page && words[at] >= word),
      );
    const start = firstFrom(first);
    const startsMidWord = broken
      .get(start - 1)
      ?.rest.some(
        part => part.page === page && part.word >= first && part.word <= last,
      );
    return span(startsMidWord ? start - 1 : start, firstFrom(last + 1));
  }

  /** Null for a token that was removed or reworded. */
  ofToken(token: number): number | null {
    const { kind, before, after } = this.pieceAt(token);
    if (kind !== 'same') return null;
    return Math.min(after.start + token - before.start, after.end - 1);
  }

  /** The token itself, or the figure or word that corrected it. */
  orCorrection(token: number): number | null {
    const piece = this.pieceAt(token);
    const isCorrection =
      lengthOf(piece.after) > 0 && longerSideOf(piece) <= LONGEST_CORRECTION;
    return this.ofToken(token) ?? (isCorrection ? piece.after.start : null);
  }

  /** Null unless the passage is still there word for word. */
  ofPassage(passage: Span): Span | null {
    const { before, after } = this.comparison.flows;
    const starts = indexesIn(passage).flatMap((token, offset) => {
      const found = this.ofToken(token);
      return found === null || found < offset ? [] : found - offset;
    });
    const candidates = [...new Set(starts)].map(start =>
      span(start, start + lengthOf(passage)),
    );
    // A word that breaks across lines in only one version has more tokens there.
    const last = this.pieceAt(passage.end - 1);
    const end = last.after.end - (last.before.end - passage.end);
    if (starts[0] < end && end - starts[0] <= 3 * lengthOf(passage))
      candidates.push(span(starts[0], end));

    const keys = before.keys.slice(passage.start, passage.end).join();
    const isSame = (found: Span): boolean =>
      found.end <= this.comparison.body.after.end &&
      (after.keys.slice(found.start, found.end).join() === keys ||
        readTheSame(before.spellingOf(passage), after.spellingOf(found)));
    return candidates.find(isSame) ?? null;
  }

  private pieceAt(token: number): Piece {
    const { pieces } = this;
    return pieces[
      firstIndexWhere(pieces.length, at => pieces[at].before.end > token)
    ];
  }
}
