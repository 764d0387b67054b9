/** Thai, Lao, Burmese, Khmer, Chinese and Japanese, with their punctuation. */
const SPACELESS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3001-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff01\\uff08\\uff09\\uff0c\\uff1a\\uff1b\\uff1f';
const THAI_MARKS = '\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e';

const HAS_SPACELESS = new RegExp(`[${SPACELESS}]`);
const TOKEN = new RegExp(
  `[${SPACELESS}][${THAI_MARKS}]*|[^\\s${SPACELESS}]+`,
  'g',
);

export const isSpaceless = (text: string): boolean => HAS_SPACELESS.test(text);

/** A word is one token, but in a script without spaces each character is. */
export const splitIntoTokens = (word: string): string[] =>
  word.match(TOKEN) ?? [];

/** Judged by the first letter, as Unicode does. */
export const isRightToLeft = (text: string): boolean =>
  /^[^a-z\u00c0-\u052f\u3040-\ud7af]*?[\u0590-\u08ff]/i.test(text);
