import { fragmentsOf, tokensIn } from '@domain/compare/excerpts';
import { effectOf, outlineOf } from '@domain/compare/outline';
import { pageRanges } from '@domain/compare/pageRanges';
import { rowsOf } from '@domain/compare/rows';
import { inSlices } from '@domain/compare/slices';
import { versionPair } from '@domain/compare/versionPair';
import { whereToOpen } from '@domain/compare/whereToOpen';
import { compared } from '../../support/compare/compared';
import { prose } from '../../support/compare/prose';

async function shown(before: string, after: string, oneColumn = false) {
  const comparison = await compared(before, after);
  const { flows } = comparison;
  const outline = await inSlices(outlineOf(comparison));
  const openFolds = outline.map((_, index) => String(index));
  const rows = rowsOf(flows, outline, { oneColumn, openFolds });
  return {
    flows,
    changes: rows.flatMap(row => (row.kind === 'heading' ? row.change : [])),
    texts: rows.flatMap(row => (row.kind === 'text' ? [row.pieces] : [])),
  };
}

const [MOVED, FIRST, SECOND] = [80, 700, 701].map(size => prose(size, size));
const BEFORE = `${MOVED}\n${FIRST}\nWe pay £4 on 3 May each year.\n${SECOND}\nNo dividend due.`;
const AFTER = `${FIRST}\nWe pay £5 on 3 June each year.\n${SECOND}\n${MOVED}`;

test('edits to one sentence are one change, which opens where it shows', async () => {
  const { changes, flows } = await shown(BEFORE, AFTER);
  expect(changes.map(effectOf)).toEqual(['changed', 'moved', 'removed']);
  expect(whereToOpen(flows, changes[0])).toMatchObject({
    side: 'after',
    find: '£5 on 3',
  });
  expect(whereToOpen(flows, changes[2])).toEqual({
    side: 'before',
    page: 5,
    find: 'No dividend due.',
  });
});

test.each([false, true])(
  'unfolded rows are short and hold both versions whole (one column: %s)',
  async oneColumn => {
    const papers = {
      before: `${BEFORE}\n${'old '.repeat(600)}end`,
      after: `${BEFORE.replace('£4', '£5')}\n${'new '.repeat(900)}end`,
    };
    const { texts, flows } = await shown(
      papers.before,
      papers.after,
      oneColumn,
    );
    expect(Math.max(...texts.map(tokensIn))).toBeLessThan(300);
    for (const side of ['before', 'after'] as const) {
      const words = texts
        .flatMap(pieces => fragmentsOf(flows, pieces, side))
        .flatMap(({ text }) => text.replace(/…/g, '').split(/\s/));
      expect(words).toEqual(papers[side].split(/\s/));
    }
  },
);

test('the pair is the newest two unless chosen, and always earlier first', () => {
  const versions = [4, 2, 1].map(version => ({ id: `v${version}`, version }));
  const idsOf = (wanted: object) =>
    Object.values(versionPair(versions, wanted)!).map(({ id }) => id);
  expect(idsOf({})).toEqual(['v2', 'v4']);
  expect(idsOf({ after: 'v1' })).toEqual(['v1', 'v2']);
  expect(idsOf({ before: 'v4', after: 'v1' })).toEqual(['v1', 'v4']);
  expect(idsOf({ before: 'v3', after: 'v4' })).toEqual(['v2', 'v4']);
  expect(versionPair(versions.slice(0, 1), {})).toBeNull();
  expect(versionPair([], {})).toBeNull();
});

test('pages read as ranges', () => {
  expect(pageRanges([2, 3, 4, 9, 11, 12])).toBe('2–4, 9, 11–12');
});
