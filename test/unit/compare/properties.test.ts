import fc from 'fast-check';
import { compareTexts, type Comparison } from '@domain/compare/comparison';
import { inSlices } from '@domain/compare/slices';
import {
  indexesIn,
  lengthOf,
  type Side,
  type Span,
} from '@domain/compare/spans';
import { compared } from '../../support/compare/compared';
import {
  edited,
  prose,
  randomFrom,
  wordsFrom,
} from '../../support/compare/prose';
import { typeset } from '../../support/compare/typeset';

/** Uses each old word once, and only the added words of the new version. */
function expectToRebuild(
  { flows, pieces }: Comparison,
  before: string[],
  after: string[],
) {
  const words = (side: Side, tokens: Span) =>
    indexesIn(tokens).map(at => flows[side].textAt(at));
  const placed = pieces.filter(({ kind }) => kind !== 'left');
  expect(
    placed.flatMap(piece =>
      piece.kind === 'same'
        ? words('before', piece.before)
        : words('after', piece.after),
    ),
  ).toEqual(after);
  expect(
    placed
      .sort((a, b) => a.before.start - b.before.start)
      .flatMap(piece => words('before', piece.before)),
  ).toEqual(before);
}

const wordsMarked = ({ pieces }: Comparison) =>
  pieces
    .filter(({ kind }) => kind !== 'same')
    .reduce(
      (sum, each) => sum + lengthOf(each.before) + lengthOf(each.after),
      0,
    );

test('the changes turn the old words into the new, and mark no more than was edited', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 1, max: 3000 }),
      fc.constantFrom(0.002, 0.02, 0.1),
      async (seed, length, share) => {
        const random = randomFrom(seed);
        const before = wordsFrom(random, length);
        const { words: after, origins } = edited(random, before, share);
        const kept = origins.filter(origin => origin !== null).length;
        const comparison = await compared(before.join(' '), after.join(' '));
        expectToRebuild(comparison, before, after);
        expect(wordsMarked(comparison)).toBeLessThanOrEqual(
          before.length + after.length - 2 * kept,
        );
      },
    ),
    { seed: 6, numRuns: 40 },
  ));

test('no word is lost when sections are shuffled, repeated, dropped and edited', () => {
  const order = fc.array(fc.nat(7), { minLength: 1, maxLength: 10 });
  const sections = (numbers: number[]) =>
    numbers.flatMap(each => wordsFrom(randomFrom(each * 977), 5 + each ** 3));
  return fc.assert(
    fc.asyncProperty(order, order, fc.nat(), async (first, second, seed) => {
      const before = sections(first);
      const after = edited(randomFrom(seed), sections(second), 0.03).words;
      const comparison = await compared(before.join(' '), after.join(' '));
      expectToRebuild(comparison, before, after);
    }),
    { seed: 6, numRuns: 50 },
  );
});

test('edits to a text that only repeats itself are found one by one', async () => {
  const before = Array(4000).fill(['nil', 'return', '0']).flat();
  const after = before.map((word, at) => (at % 1000 === 500 ? 'due' : word));
  const comparison = await compared(before.join(' '), after.join(' '));
  expectToRebuild(comparison, before, after);
  expect(wordsMarked(comparison)).toBe(24);
});

test('two unrelated texts are compared in many small steps, which can be cancelled', async () => {
  const [before, after] = [1, 2].map(
    seed => typeset(prose(seed, 20_000)).pages,
  );
  const signal = { aborted: false };
  let steps = 0;
  function* cancelledPartWay() {
    const work = compareTexts({ before, after });
    while (!work.next().done) {
      signal.aborted = ++steps >= 10;
      yield;
    }
  }
  await expect(inSlices(cancelledPartWay(), signal)).rejects.toThrow(
    'cancelled',
  );
  expect([...compareTexts({ before, after })].length).toBeGreaterThan(steps);
});
