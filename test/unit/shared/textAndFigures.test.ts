import { titleOfFile } from '@domain/documents/titles';
import { percentOf } from '@domain/percent';
import { shortened } from '@domain/shorten';

test('a text is never cut inside an emoji, which could not be stored', () => {
  const letters = 'a'.repeat(199);
  expect(titleOfFile(`${letters}📈.pdf`)).toBe(letters);
  expect(shortened('ab📈cd', 4)).toBe('ab…');
  expect(shortened('ab📈', 4)).toBe('ab📈');
});

test('half a percent is rounded up', () => {
  expect([percentOf(23, 40), percentOf(1, 3), percentOf(0, 0)]).toEqual([
    58, 33, 0,
  ]);
});
