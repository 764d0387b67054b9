import { splitIntoTokens } from './scripts';
import { cleaned, comparable, isPlain, OPTIONAL_HYPHEN } from './spelling';

/** The key of every page number in a table of contents. */
export const PAGE_REFERENCE = -1;

const SENTENCE_END = /(?:[^\d.]{2}|\d{3}|\d[a-z%])[.!?;؟]["”)]?$|[。！？；]/;
const BREAK_BEFORE_CAPITAL = new RegExp(`[a-z]${OPTIONAL_HYPHEN}[A-Z]`);

/** Numbers the tokens of both versions, and examines each word once however often it occurs. */
export class Vocabulary {
  /** By token id. */
  readonly texts: string[] = [];
  /** By token id, and equal for tokens that compare as equal. */
  readonly keys: number[] = [];
  private readonly ids = new Map<string, number>();
  private readonly unusualWords = new Map<string, number>();
  private readonly compounds: number[][] = [];
  private readonly sentenceEnds: (boolean | null)[] = [];
  private readonly hyphenEnds: (boolean | null)[] = [];

  /** Its token's id. A word of several tokens, or of none, gets a negative one for `tokensOf`. */
  idOfWord(word: string): number {
    const known = this.ids.get(word) ?? this.unusualWords.get(word);
    if (known !== undefined) return known;
    if (isPlain(word)) return this.add(word);
    const tokens = splitIntoTokens(cleaned(word)).map(text => this.idOf(text));
    const id = tokens.length === 1 ? tokens[0] : -this.compounds.push(tokens);
    this.unusualWords.set(word, id);
    return id;
  }

  tokensOf(compound: number): number[] {
    return this.compounds[-compound - 1];
  }

  endsSentence(id: number): boolean {
    return (this.sentenceEnds[id] ??= SENTENCE_END.test(this.texts[id]));
  }

  endsInHyphen(word: number): boolean {
    const id = word < 0 ? this.tokensOf(word).at(-1) : word;
    if (id === undefined) return false;
    return (this.hyphenEnds[id] ??= /.-$/.test(this.texts[id]));
  }

  /** A word broken at a line's end keeps its hyphen if that is how the papers spell it elsewhere, or before a capital. */
  idOfBroken(spelling: string): number {
    const parts = spelling.split(OPTIONAL_HYPHEN);
    const [closed, hyphenated] = [parts.join(''), parts.join('-')];
    const keepsHyphen =
      !this.ids.has(closed) &&
      (this.ids.has(hyphenated) || BREAK_BEFORE_CAPITAL.test(spelling));
    return this.idOf(keepsHyphen ? hyphenated : closed);
  }

  private idOf(text: string): number {
    const known = this.ids.get(text);
    if (known !== undefined) return known;
    const id = this.add(text);
    const form = comparable(text);
    if (form !== text) this.keys[id] = this.idOf(form);
    return id;
  }

  private add(text: string): number {
    const id = this.texts.push(text) - 1;
    this.keys.push(id);
    this.sentenceEnds.push(null);
    this.hyphenEnds.push(null);
    this.ids.set(text, id);
    return id;
  }
}
