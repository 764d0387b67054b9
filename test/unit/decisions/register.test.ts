import { searchResolutions } from '@domain/decisions/register';

const register = [
  [1, 'Lease in Malmö', 'That 12 berths be leased.', 'carried', '2025-03-15'],
  [12, 'Dividend', 'That it be paid.', 'noQuorum', '2026-06-15'],
].map(([number, title, text, outcome, day]) => ({
  status: 'decided',
  number,
  title,
  text,
  result: { outcome },
  closedAt: Date.parse(day),
}));

test.each([
  ['  ', [1, 12]],
  [' MALMO berths ', [1]],
  ['june 2026', [12]],
  ['no quorum', [12]],
  ['12', [1, 12]],
  ['Resolution 1', [1]],
  ['no. 12', [12]],
  ['#012', [12]],
  ['pension', []],
])('searching for "%s" finds %j', (typed, numbers) => {
  expect(
    searchResolutions(register, typed).map(({ number }) => number),
  ).toEqual(numbers);
});
