import type { Change } from './outline';
import { lengthOf, span, type Both, type Side } from './spans';
import type { Flow } from './text/Flow';
import { readableText } from './text/readableText';

const FIND_TOKENS = { least: 3, most: 6 };

/** The page that shows a change, in the later version unless it only removes, and the words to mark there. */
export function whereToOpen(
  flows: Both<Flow>,
  { kind, pieces }: Change,
): { side: Side; page: number; find: string } {
  const telling = pieces.filter(
    piece => kind === 'move' || piece.kind === 'changed',
  );
  const present = telling.find(piece => lengthOf(piece.after) > 0);
  const side = present ? 'after' : 'before';
  const flow = flows[side];
  const changed = (present ?? telling[0])[side];

  const { pages, words } = flow;
  const { least, most } = FIND_TOKENS;
  const wanted = Math.min(Math.max(lengthOf(changed), least), most);
  const adjoinsNext = (at: number): boolean =>
    pages[at + 1] === pages[at] &&
    words[at + 1] - words[at] <= 1 &&
    !flow.endsParagraph[at];
  const found = span(changed.start, changed.start + 1);
  while (lengthOf(found) < wanted && adjoinsNext(found.end - 1)) found.end += 1;
  while (lengthOf(found) < least && adjoinsNext(found.start - 1))
    found.start -= 1;
  return {
    side,
    page: pages[found.start] + 1,
    find: readableText(flow, found).trim(),
  };
}
