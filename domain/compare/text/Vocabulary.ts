import { splitIntoTokens } from './scripts';
import { cleaned, comparable, isPlain, OPTIONAL_HYPHEN } from './spelling';

/** The key of every page number in a table of contents. */
export const PAGE_REFERENCE = -1;

/** Numbers the tokens of both versions, and examines each word once however often it occurs. */
export class Vocabulary {
  /** By token id. */
  readonly texts: string[] = [];
  /** By token id, and equal for tokens that compare as equal. */
  readonly keys: number[] = [];
  private readonly ids = new Map<string, number>();
  private readonly compounds = new Map<string, number[]>();

  /** Undefined for a word that is new, or is not exactly one token. */
  knownId(word: string): number | undefined {
    return this.ids.get(word);
  }

  idsOf(word: string): number[] {
    if (isPlain(word)) return [this.idOf(word)];
    const ids =
      this.compounds.get(word) ??
      splitIntoTokens(cleaned(word)).map(text => this.idOf(text));
    this.compounds.set(word, ids);
    return ids;
  }

  /** A word broken at a line's end keeps its hyphen if that is how the papers spell it elsewhere. */
  idOfBroken(spelling: string): number {
    const parts = spelling.split(OPTIONAL_HYPHEN);
    const [closed, hyphenated] = [parts.join(''), parts.join('-')];
    const keepsHyphen = this.ids.has(hyphenated) && !this.ids.has(closed);
    return this.idOf(keepsHyphen ? hyphenated : closed);
  }

  private idOf(text: string): number {
    const known = this.ids.get(text);
    if (known !== undefined) return known;
    const id = this.texts.push(text) - 1;
    this.keys.push(id);
    this.ids.set(text, id);
    const form = comparable(text);
    if (form !== text) this.keys[id] = this.idOf(form);
    return id;
  }
}
