import type { Piece } from './align/pieces';
import { inRows, removalsFirst } from './excerpts';
import type { Change, Passage } from './outline';
import type { Both } from './spans';
import type { Flow } from './text/Flow';

/** One entry of the comparison's list. `number` counts changes from 0, and is null for unchanged text. */
export type CompareRow = { id: string } & (
  | { kind: 'heading'; number: number; change: Change }
  | {
      kind: 'text';
      number: number | null;
      pieces: Piece[];
      isFirst: boolean;
      isLast: boolean;
    }
  | { kind: 'fold'; isMoved: boolean; pages: [number, number]; isOpen: boolean }
  | { kind: 'left'; toPage: number }
);

export function rowsOf(
  flows: Both<Flow>,
  outline: Passage[],
  view: { oneColumn: boolean; openFolds: string[] },
): CompareRow[] {
  let changes = 0;
  return outline.flatMap((passage, index): CompareRow[] => {
    const id = String(index);
    if (passage.kind === 'left')
      return [{ id, kind: 'left', toPage: passage.page.after }];

    const textRows = (number: number | null): CompareRow[] =>
      inRows(
        flows,
        view.oneColumn ? removalsFirst(passage.pieces) : passage.pieces,
      ).map((pieces, row, { length }) => ({
        id: `${id}.${row}`,
        kind: 'text',
        number,
        pieces,
        isFirst: row === 0,
        isLast: row === length - 1,
      }));
    if (passage.kind !== 'unchanged') {
      const number = changes++;
      return [
        { id, kind: 'heading', number, change: passage },
        ...textRows(number),
      ];
    }

    const { pieces } = passage;
    const pageOf = (token: number): number => flows.after.pages[token] + 1;
    const isOpen = view.openFolds.includes(id);
    const fold: CompareRow = {
      id,
      kind: 'fold',
      isMoved: pieces[0].move !== null,
      pages: [
        pageOf(pieces[0].after.start),
        pageOf(pieces[pieces.length - 1].after.end - 1),
      ],
      isOpen,
    };
    return isOpen ? [fold, ...textRows(null)] : [fold];
  });
}
