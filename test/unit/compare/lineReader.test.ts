import fc from 'fast-check';
import { LineReader } from '@domain/compare/text/LineReader';

/** A reader that expects no pages has one slot, so everything collides. */
function readBack(lines: string[]) {
  const reader = new LineReader([]);
  return lines.map(line => {
    const page = `above\n${line}\nbelow`;
    const { start, end } = reader.readLine(page, 6, 6 + line.length);
    return Array.from(
      reader.ids.subarray(start, end),
      id => reader.vocabulary.texts[id],
    ).join(' ');
  });
}

test('lines that differ in any one character are never taken for each other', () => {
  const line = 'The board approved a budget of 1,250,000 for the year';
  const lines = [...line].flatMap((_, at) => [
    line,
    `${line.slice(0, at)}7${line.slice(at + 1)}`,
  ]);
  expect(readBack(lines)).toEqual(lines);
});

test('words with the same hash are never taken for each other', () => {
  const word = fc
    .array(fc.constantFrom('Aa', 'BB'), { minLength: 1, maxLength: 3 })
    .map(parts => parts.join(''));
  const line = fc.array(word, { minLength: 1 }).map(words => words.join(' '));
  fc.assert(
    fc.property(fc.array(line), lines => {
      expect(readBack(lines)).toEqual(lines);
    }),
    { seed: 6 },
  );
});
