import { splitIntoTokens } from './scripts';
import { cleaned, comparable, OPTIONAL_HYPHEN } from './spelling';

export interface Token {
  text: string;
  /** Equal for tokens that compare as equal. */
  key: number;
}

/** The key of every page number in a table of contents. */
export const PAGE_REFERENCE = 0;

/** The words of both versions, each examined once however often it occurs. */
export class Vocabulary {
  private readonly keys = new Map<string, number>();
  private readonly words = new Map<string, Token[]>();

  tokensOf(word: string): Token[] {
    let tokens = this.words.get(word);
    if (!tokens) {
      tokens = splitIntoTokens(cleaned(word)).map(text => this.tokenFor(text));
      this.words.set(word, tokens);
    }
    return tokens;
  }

  /** A word broken at a line's end keeps its hyphen if that is how the papers spell it elsewhere. */
  mend(spelling: string): Token {
    const parts = spelling.split(OPTIONAL_HYPHEN);
    const [closed, hyphenated] = [parts.join(''), parts.join('-')];
    const keepsHyphen =
      this.keys.has(comparable(hyphenated)) &&
      !this.keys.has(comparable(closed));
    return this.tokenFor(keepsHyphen ? hyphenated : closed);
  }

  private tokenFor(text: string): Token {
    const form = comparable(text);
    const key = this.keys.get(form) ?? this.keys.size + 1;
    this.keys.set(form, key);
    return { text, key };
  }
}
