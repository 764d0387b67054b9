import {
  findHits,
  patternFor,
  searchablePages,
} from '@domain/compare/search/find';
import { pointsOf, snippetOf } from '@domain/compare/search/snippet';
import { inSlices } from '@domain/compare/slices';
import { highlightBetween } from '@domain/compare/text/highlightBetween';
import { wordBox, wordsOf } from '@domain/documents/pageText';
import { pagesOf } from '../../support/compare/typeset';

async function search(text: string, typed: string) {
  const [page] = pagesOf([text.split('\n')]);
  const [folded] = await inSlices(searchablePages([page.text]));
  const hits = await inSlices(findHits([folded], patternFor(typed)!));
  return hits.map(hit => {
    const [from, to] = pointsOf(folded, wordsOf(page), hit);
    const { boxes } = highlightBetween(page, from, to).geometry;
    return { ...snippetOf(folded, hit), boxes, page };
  });
}

test.each([
  ['Le Comité a dit', ' COMITE ', 'Comité'],
  ['le comite a dit', 'comité', 'comite'],
  ['die Straße hier', 'strasse', 'Straße'],
  ['the ﬁnal ¨ oﬃce plan', 'office  plan', 'oﬃce plan'],
  ['a crane\nlease here', '"crane lease"', 'crane lease'],
  ['an exam-\nple here', 'example', 'exam-ple'],
  ['a well-\nknown risk', 'well-known', 'well-known'],
  ['a long-term risk', 'long term', 'long-term'],
  ['the board’s view', "board's", 'board’s'],
  ['costs (£1.5m) rose 1x5', '(£1.5', '(£1.5'],
  ['公司董事\n会保证', '董事会', '董事 会'],
  ['قال مرحباً بكم', 'مرحبا', 'مرحباً'],
])('%j holds %j', async (text, typed, found) => {
  expect(await search(text, typed)).toMatchObject([{ found }]);
});

test('a range broken at a line’s end is not one figure', async () => {
  expect(await search('pay 10-\n20 each', '1020')).toEqual([]);
});

test('one letter is too little to look for, unless it is a word', () => {
  expect(['', ' ', 'a', '\u0301\u0301'].map(patternFor)).toEqual(
    Array(4).fill(null),
  );
  expect(patternFor('税')).not.toBeNull();
});

test('a hit has its context and its word’s box', async () => {
  const filler = 'many words '.repeat(10);
  const [hit] = await search(`${filler}crane ${filler}end`, 'cran');
  expect(hit.lead).toMatch(/^…(many |words )+$/);
  expect(hit.trail).toMatch(/^e( many| words)+…$/);
  expect(hit.boxes).toEqual([wordBox(hit.page, 20)]);
});

test('a hit inside a line of Chinese is marked on its own characters', async () => {
  const [{ boxes, page }] = await search('公司董事会保证真', '董事');
  const line = wordBox(page, 0);
  expect(boxes[0].x).toBeCloseTo(line.x + line.width / 4, 5);
  expect(boxes[0].width).toBeCloseTo(line.width / 4, 5);
});
