import { fold } from '../../fold';
import { mapInSteps, type Steps } from '../slices';
import { isSpaceless } from '../text/scripts';

const MAX_QUERY_LENGTH = 500;

/** A page's text beside the form that is searched, which has the same words in the same order. */
export interface SearchablePage {
  text: string;
  folded: string;
}

/** A stretch of a page's folded text. */
export interface Hit {
  /** From 1. */
  page: number;
  start: number;
  end: number;
}

/** Words are parted by tabs here, since folding can put a space inside one. */
export const searchForm = (text: string): string =>
  fold(text.replace(/ /g, '\t'))
    .replace(/[\u2010-\u2014\u2212]|\u00ad(?=\n)/g, '-')
    .replace(/[“”]/g, '"')
    .replace(/[ \u00ad\u0591-\u05bd\u0640\u200b-\u200f]/g, '');

export const searchablePages = (texts: string[]): Steps<SearchablePage[]> =>
  mapInSteps(texts, text => ({ text, folded: searchForm(text) }));

/** People put quotation marks around a phrase, and do not mean them to be found. */
export const unquoted = (typed: string): string =>
  typed.trim().replace(/^["“]|["”]$/g, '');

/** What may stand between two signs of a word where its line broke. */
function breakBetween(sign: string, next: string): string {
  if (isSpaceless(sign + next)) return '\\s?';
  if (/[-/]/.test(sign)) return '\\n?';
  return /\d/.test(sign) ? '' : '(?:-\\n)?';
}

/** Matches what was typed wherever its lines break. Null while it is too short to look for. */
export function patternFor(typed: string): RegExp | null {
  const query = unquoted(typed)
    .slice(0, MAX_QUERY_LENGTH)
    .trim()
    .replace(/\s+/g, ' ');

  const signs = [...searchForm(query)];
  if (signs.length < (isSpaceless(query) ? 1 : 2)) return null;

  const parts = signs.map((sign, index) => {
    if (sign === '\t') return '(?:\\s|-\\n?)';
    const literal = sign.replace(/[$()*+.?[\\\]^{|}]/, '\\$&');
    const next = signs[index + 1];
    return !next || next === '\t'
      ? literal
      : literal + breakBetween(sign, next);
  });
  return new RegExp(parts.join(''), 'g');
}

export function* findHits(
  pages: SearchablePage[],
  pattern: RegExp,
): Steps<Hit[]> {
  const hits: Hit[] = [];
  yield* mapInSteps(pages, ({ folded }, index) => {
    for (const { 0: found, index: start } of folded.matchAll(pattern))
      hits.push({ page: index + 1, start, end: start + found.length });
  });
  return hits;
}
