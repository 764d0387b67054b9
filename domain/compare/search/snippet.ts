import { firstIndexWhere } from '../spans';
import type { TextPoint } from '../text/highlightBetween';
import { searchForm, type Hit, type SearchablePage } from './find';

/** A hit in the paper's own spelling, with the words around it. */
export interface Snippet {
  lead: string;
  found: string;
  trail: string;
}

const LEAD = 45;
const TRAIL = 70;

/** Where a hit starts and ends among the page's words. */
export function pointsOf(
  { folded }: SearchablePage,
  words: string[],
  hit: Hit,
): TextPoint[] {
  return [hit.start, hit.end].map(at => {
    const earlier = folded.slice(0, at).split(/[\t\n]/);
    const word = earlier.length - 1;
    const offset = firstIndexWhere(
      words[word].length,
      index =>
        searchForm(words[word].slice(0, index + 1)).length >
        earlier[word].length,
    );
    return { word, offset };
  });
}

const inOneLine = (text: string): string =>
  text.replace(/(\S-)\n/g, '$1').replace(/\s+/g, ' ');

export function snippetOf(page: SearchablePage, hit: Hit): Snippet {
  const { text } = page;
  const words = text.split(/[ \t\n]/);
  const [start, end] = pointsOf(page, words, hit).map(({ word, offset }) =>
    words.slice(0, word).reduce((sum, { length }) => sum + length + 1, offset),
  );
  const lead = inOneLine(text.slice(Math.max(0, start - LEAD), start));
  const trail = inOneLine(text.slice(end, end + TRAIL));
  return {
    lead: start > LEAD ? `…${lead.replace(/^\S{0,20} /, '')}` : lead,
    found: inOneLine(text.slice(start, end)),
    trail:
      end + TRAIL < text.length ? `${trail.replace(/ \S{0,20}$/, '')}…` : trail,
  };
}
