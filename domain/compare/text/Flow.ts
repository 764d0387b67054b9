import { blanked } from '../layout/lines';
import { indexesIn, type Span } from '../spans';
import { isSpaceless } from './scripts';
import { OPTIONAL_HYPHEN } from './spelling';
import { PAGE_REFERENCE, type Vocabulary } from './Vocabulary';

/** A word of the extracted text. Both count from 0. */
export interface Place {
  page: number;
  word: number;
}

const MAY_HAVE_LEADER = /[.·…] ?[.·…]| \. \d/;
const LEADER =
  /[.·…](?:[.·…]| [.·…](?!\d)){3,}|…{2,}(?= ?\d+$)|(?: \.){1,3}(?= \d+$)/g;
const SENTENCE_END = /(?:[^\d.]{2}|\d{3})[.!?;؟]["”)]?$|[。！？；]/;
const BETWEEN_LETTERS = /^[^\d!-@]-[^\d!-@£€¥]/;

/** A version's text as one run of tokens, free of its lines and pages, with where each stands. */
export class Flow {
  readonly keys: number[] = [];
  readonly texts: string[] = [];
  readonly pages: number[] = [];
  readonly words: number[] = [];
  /** Tokens broken at a line's end, with the places of their later parts. */
  readonly broken = new Map<number, { spelling: string; rest: Place[] }>();
  readonly paragraphEnds = new Set<number>();
  private endsInHyphen = false;

  constructor(private readonly vocabulary: Vocabulary) {}

  get length(): number {
    return this.keys.length;
  }

  addLine(text: string, page: number, firstWord: number): void {
    const { keys, texts, pages, words, vocabulary } = this;
    const parts = (
      MAY_HAVE_LEADER.test(text) ? text.replace(LEADER, blanked) : text
    ).split(' ');
    let last = '';
    for (let index = 0; index < parts.length; index++) {
      const tokens = vocabulary.tokensOf(parts[index]);
      for (let part = 0; part < tokens.length; part++) {
        last = tokens[part].text;
        if (this.endsInHyphen) {
          this.continueWord(last, { page, word: firstWord + index });
        } else {
          keys.push(tokens[part].key);
          texts.push(last);
          pages.push(page);
          words.push(firstWord + index);
        }
      }
    }
    this.endsInHyphen = last.length > 1 && last.endsWith('-');
  }

  endParagraph(): void {
    if (!this.endsInHyphen) this.paragraphEnds.add(this.length - 1);
  }

  endContentsEntry(): void {
    this.keys[this.length - 1] = PAGE_REFERENCE;
    this.endParagraph();
  }

  /** What is added next does not continue the last word. */
  endText(): void {
    this.endsInHyphen = false;
    this.endParagraph();
  }

  /** Call this once both versions are read, so that either can show how a word is spelled. */
  mendBrokenWords(): void {
    for (const [index, { spelling }] of this.broken) {
      const { key, text } = this.vocabulary.mend(spelling);
      this.keys[index] = key;
      this.texts[index] = text;
    }
  }

  /** The tokens as a person reads them, each with the space or line break that follows it. */
  textOf(tokens: Span): string {
    return indexesIn(tokens)
      .map(index => this.texts[index] + this.separatorAfter(index))
      .join('');
  }

  /** The tokens with their line-end hyphens still marked. */
  spellingOf(tokens: Span): string {
    return indexesIn(tokens)
      .map(index => this.broken.get(index)?.spelling ?? this.texts[index])
      .join(' ');
  }

  startsSentence(index: number): boolean {
    return (
      index <= 0 ||
      index >= this.length ||
      this.paragraphEnds.has(index - 1) ||
      SENTENCE_END.test(this.texts[index - 1])
    );
  }

  inSameWord(a: number, b: number): boolean {
    return this.words[a] === this.words[b] && this.pages[a] === this.pages[b];
  }

  private separatorAfter(index: number): string {
    if (this.paragraphEnds.has(index)) return '\n';
    const spaceless = this.texts.slice(index, index + 2).filter(isSpaceless);
    const needed = this.inSameWord(index, index + 1) ? 1 : 2;
    return spaceless.length >= needed ? '' : ' ';
  }

  private continueWord(tail: string, place: Place): void {
    const index = this.length - 1;
    const { spelling: head = this.texts[index], rest = [] } =
      this.broken.get(index) ?? {};
    const hyphen = BETWEEN_LETTERS.test(head.slice(-2) + tail)
      ? OPTIONAL_HYPHEN
      : '-';
    this.broken.set(index, {
      spelling: head.slice(0, -1) + hyphen + tail,
      rest: [...rest, place],
    });
    this.endsInHyphen = false;
  }
}
