/** Marks a hyphen at a line's end, which may or may not belong to the word. */
export const OPTIONAL_HYPHEN = '\u00ad';

/** Stands for what is not compared, and keeps the line's words in their places. */
const BLANK = '\t';
const PLAIN = /^[!-^a-~]+$/;
// Only these are decomposed: doing so everywhere would make 10² equal 102.
const PRESENTATION_FORMS = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g;
const INVISIBLE = /[\u00ad\u0640\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Tested on the characters around a space, with a newline in its place. */
const MEANINGFUL_SPACE =
  /[\p{L}\p{N}]\n[\p{L}\p{N}]|\d[.,]\n\d|\n[-–.,]\d|(?:^| )[-–]\n\d/u;
/** A word this long, such as an address, is broken anywhere to fit its line. */
const UNBREAKABLE = /^\S{30,}$/;

export const blanked = (text: string): string => text.replace(/[^ ]+/g, BLANK);

/** Most words are plain ASCII, which needs no cleaning. */
export const isPlain = (word: string): boolean => PLAIN.test(word);

/** A word as it is shown, without ligatures or invisible marks. */
export function cleaned(word: string): string {
  return word
    .replace(PRESENTATION_FORMS, form => form.normalize('NFKC'))
    .replace(/[\u2010\u2011]|\u00ad$/g, '-')
    .replace(INVISIBLE, '')
    .normalize('NFC');
}

/** A token as it is compared, whichever glyphs its font has for the same sign. */
export function comparable(token: string): string {
  if (isPlain(token)) return token;
  return token
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\u2212/g, '-')
    .replace(/\uf0b7/g, '•')
    .replace(/_{4,}/g, '____');
}

const withoutIdleSpaces = (text: string): string =>
  text.replace(/ /g, (space, at: number) =>
    MEANINGFUL_SPACE.test(
      `${text.slice(Math.max(0, at - 2), at)}\n${text.slice(at + 1, at + 3)}`,
    )
      ? space
      : '',
  );

/** True when two spellings differ only by where their lines broke. */
export function readTheSame(first: string, second: string): boolean {
  const isOneWord = UNBREAKABLE.test(first) || UNBREAKABLE.test(second);
  const [a, b] = [first, second]
    .map(comparable)
    .map(text =>
      isOneWord ? text.replace(/ /g, '') : withoutIdleSpaces(text),
    );
  const isHyphen = (sign: string): boolean =>
    sign === '-' || sign === OPTIONAL_HYPHEN;
  let i = 0;
  let j = 0;
  while (i < a.length || j < b.length) {
    if (a[i] === b[j] || (isHyphen(a[i]) && isHyphen(b[j]))) {
      i += 1;
      j += 1;
    } else if (a[i] === OPTIONAL_HYPHEN) i += 1;
    else if (b[j] === OPTIONAL_HYPHEN) j += 1;
    else return false;
  }
  return true;
}
