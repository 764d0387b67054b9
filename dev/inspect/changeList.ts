import type { Comparison } from '@domain/compare/comparison';
import type { Both, Side, Span } from '@domain/compare/spans';
import { readableText } from '@domain/compare/text/readableText';

export interface ChangeList {
  changes: { removed: string; added: string }[];
  moves: { text: string; fromPage: number; toPage: number }[];
  pagesNotCompared: { old: number[]; new: number[] };
}

export function changeListOf({
  flows,
  pieces,
  margins,
  notCompared,
}: Comparison): ChangeList {
  const textOf = (stretch: Both<Span>, side: Side): string =>
    readableText(flows[side], stretch[side]).replace(/\s/g, ' ').trim();
  return {
    changes: [...pieces, ...margins.flatMap(margin => margin.pieces)]
      .filter(({ kind }) => kind === 'changed')
      .map(piece => ({
        removed: textOf(piece, 'before'),
        added: textOf(piece, 'after'),
      })),
    moves: pieces.flatMap(({ kind, move }) =>
      kind === 'left' && move
        ? {
            text: textOf(move, 'after'),
            fromPage: flows.before.pages[move.before.start] + 1,
            toPage: flows.after.pages[move.after.start] + 1,
          }
        : [],
    ),
    pagesNotCompared: { old: notCompared.before, new: notCompared.after },
  };
}
