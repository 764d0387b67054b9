import { indexesIn, type Span } from '../spans';
import type { Flow } from './Flow';
import { isSpaceless } from './scripts';

/** As a share of the page's width. */
const BETWEEN_CELLS = 0.025;
const EM_SPACE = '\u2003';

function separatorAfter(flow: Flow, index: number): string {
  if (flow.endsParagraph[index]) return '\n';
  const pair = [index, index + 1];
  const [box, next] = pair.map(at => flow.boxAt(at));
  const isLevel = Math.abs(next.y - box.y) < box.height / 2;
  if (isLevel && next.x - box.x - box.width > BETWEEN_CELLS) return EM_SPACE;
  const spaceless = pair.filter(at => isSpaceless(flow.textAt(at)));
  return spaceless.length >= (flow.inSameWord(index, index + 1) ? 1 : 2)
    ? ''
    : ' ';
}

/** Tokens as a person reads them, each with the space or line break that follows it. */
export const readableText = (flow: Flow, tokens: Span): string =>
  indexesIn(tokens)
    .map(index => flow.textAt(index) + separatorAfter(flow, index))
    .join('');
