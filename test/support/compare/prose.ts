/** The same numbers from 0 to 1 for the same seed. */
export function randomFrom(seed: number) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  next();
  return next;
}

export type Random = ReturnType<typeof randomFrom>;

export const below = (random: Random, limit: number) =>
  Math.floor(random() * limit);

const WORDS =
  `the of and to in a for is that will board be by with on not as committee has
  year risk report capital from harbour budget approve review audit pension tender terminal
  forecast long-term well-known directors revenue dredging covenant quarterly contract safety
  insurance remuneration shareholders investment environmental recommendation depreciation
  2026 2027 4.5% £1,200,000 -3.1 (250) and/or berth tariff lease crane freight reserve`.split(
    /\s+/,
  );

/** Common words come up most, as in real writing. */
export const anyWord = (random: Random) =>
  WORDS[Math.floor(random() ** 1.6 * WORDS.length)];

export const wordsFrom = (random: Random, length: number) =>
  Array.from({ length }, () => anyWord(random) + (random() < 0.07 ? '.' : ''));

export const prose = (seed: number, length: number) =>
  wordsFrom(randomFrom(seed), length).join(' ');

/** Replaces, removes or adds to a share of the words. `origins` has each new word's old index, or null. */
export function edited(random: Random, words: string[], share: number) {
  const result = { words: [] as string[], origins: [] as (number | null)[] };
  const add = (word: string, origin: number | null) => {
    result.words.push(word);
    result.origins.push(origin);
  };
  words.forEach((word, index) => {
    const edit =
      random() < share ? ['replace', 'remove', 'add'][below(random, 3)] : null;
    if (edit === 'replace' || edit === 'add') add(anyWord(random), null);
    if (edit === null || edit === 'add') add(word, index);
  });
  return result;
}
