import { wordsOf } from '../../documents/pageText';
import { highlightOfWords } from '../../reader/highlights';
import type { Geometry } from '../../reader/records';
import { indexesIn, lengthOf, type Span } from '../spans';
import type { Flow } from '../text/Flow';
import { highlightBetween } from '../text/highlightBetween';
import type { Counterparts } from './Counterparts';

export interface Placement {
  /** From 1. */
  page: number;
  geometry: Geometry;
  quote?: string | null;
}

function charactersBefore(flow: Flow, token: number): number {
  let count = 0;
  for (let at = token - 1; flow.inSameWord(at, token); at--)
    count += flow.textAt(at).length;
  return count;
}

function highlightsOf(
  { comparison }: Counterparts,
  passage: Span,
): Placement[] {
  const flow = comparison.flows.after;
  const points = indexesIn(passage).flatMap(token => {
    const place = { page: flow.pages[token], word: flow.words[token] };
    const offset = charactersBefore(flow, token);
    return [
      { ...place, offset },
      { ...place, offset: offset + flow.textAt(token).length },
      ...(flow.broken.get(token)?.rest ?? []).map(at => ({ ...at, offset: 1 })),
    ];
  });
  return [...new Set(points.map(({ page }) => page))].map(page => {
    const own = points.filter(point => point.page === page);
    return {
      page: page + 1,
      ...highlightBetween(
        comparison.pages.after[page],
        own[0],
        own[own.length - 1],
      ),
    };
  });
}

/** A header or footer is looked for on the page that now has its page's text. */
function placeInMargin(
  counterparts: Counterparts,
  from: number,
  [first, last]: [number, number],
): Placement[] {
  const { pages, flows } = counterparts.comparison;
  const token = indexesIn(counterparts.tokensOf(from, 0, Infinity))
    .map(each => counterparts.ofToken(each))
    .find(each => each !== null);
  if (token === undefined) return [];

  const page = flows.after.pages[token];
  const [earlier, later] = [pages.before[from], pages.after[page]].map(wordsOf);
  const marked = earlier.slice(first, last + 1);
  const start = [first, first + later.length - earlier.length].find(at =>
    marked.every((word, offset) => later[at + offset] === word),
  );
  if (start === undefined) return [];
  return [
    {
      page: page + 1,
      ...highlightOfWords(pages.after[page], start, start + last - first),
    },
  ];
}

/** One placement for each page that the words now stand on, or none if any of them changed. */
export function placeHighlight(
  counterparts: Counterparts,
  page: number,
  words: [number, number],
): Placement[] {
  const tokens = counterparts.tokensOf(page, ...words);
  if (lengthOf(tokens) === 0) return placeInMargin(counterparts, page, words);
  const passage = counterparts.ofPassage(tokens);
  return passage ? highlightsOf(counterparts, passage) : [];
}
