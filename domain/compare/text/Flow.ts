import { wordBox, type Box, type PageText } from '../../documents/pageText';
import { indexesIn, type Span } from '../spans';
import { extended } from './columns';
import type { LineReader, Reading } from './LineReader';
import { OPTIONAL_HYPHEN } from './spelling';
import { PAGE_REFERENCE, type Vocabulary } from './Vocabulary';

/** A word of the extracted text. Both count from 0. */
export interface Place {
  page: number;
  word: number;
}

const BETWEEN_LETTERS = /^[^\d!-@]-[^\d!-@£€¥]/;

const COLUMNS = ['ids', 'keys', 'pages', 'words', 'endsParagraph'] as const;

/**
 * A version's text as one run of tokens, free of its lines and pages, with where each
 * stands. A book has a million, so they are columns of numbers, valid up to `length`.
 */
export class Flow {
  length = 0;
  keys = new Int32Array(0);
  pages = new Int32Array(0);
  words = new Int32Array(0);
  endsParagraph = new Int32Array(0);
  /** Tokens broken at a line's end, with the places of their later parts. */
  readonly broken = new Map<number, { spelling: string; rest: Place[] }>();
  private ids = new Int32Array(0);
  private endsInHyphen = false;
  private readonly vocabulary: Vocabulary;

  constructor(
    private readonly source: PageText[],
    private readonly reader: LineReader,
    expectedLength: number,
  ) {
    this.vocabulary = reader.vocabulary;
    this.resize(expectedLength);
  }

  addLine({ start, end }: Reading, page: number, firstWord: number): void {
    const { ids, vocabulary } = this.reader;
    for (let at = start, word = firstWord; at < end; at++, word++) {
      if (ids[at] >= 0) this.add(ids[at], page, word);
      else
        for (const id of vocabulary.tokensOf(ids[at])) this.add(id, page, word);
    }
    this.endsInHyphen = vocabulary.endsInHyphen(ids[end - 1]);
  }

  /** Adds a header or footer, which continues nothing and is not continued. */
  addApart(text: string, page: number, firstWord: number): void {
    this.addLine(this.reader.readText(text), page, firstWord);
    this.endText();
  }

  endParagraph(): void {
    if (!this.endsInHyphen) this.endsParagraph[this.length - 1] = 1;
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
      this.ids[index] = this.vocabulary.idOfBroken(spelling);
      this.keys[index] = this.vocabulary.keys[this.ids[index]];
    }
  }

  boxAt(index: number): Box {
    return wordBox(this.source[this.pages[index]], this.words[index]);
  }

  textAt(index: number): string {
    return this.vocabulary.texts[this.ids[index]];
  }

  /** The tokens with their line-end hyphens still marked. */
  spellingOf(tokens: Span): string {
    return indexesIn(tokens)
      .map(index => this.broken.get(index)?.spelling ?? this.textAt(index))
      .join(' ');
  }

  startsSentence(index: number): boolean {
    return (
      index <= 0 ||
      index >= this.length ||
      this.endsParagraph[index - 1] === 1 ||
      this.vocabulary.endsSentence(this.ids[index - 1])
    );
  }

  inSameWord(a: number, b: number): boolean {
    return this.words[a] === this.words[b] && this.pages[a] === this.pages[b];
  }

  private add(id: number, page: number, word: number): void {
    if (this.endsInHyphen)
      return this.continueWord(this.vocabulary.texts[id], { page, word });
    if (this.length === this.ids.length) this.resize(2 * this.length + 1024);
    const index = this.length++;
    this.ids[index] = id;
    this.keys[index] = this.vocabulary.keys[id];
    this.pages[index] = page;
    this.words[index] = word;
  }

  private resize(length: number): void {
    for (const name of COLUMNS) this[name] = extended(this[name], length);
  }

  private continueWord(tail: string, place: Place): void {
    const index = this.length - 1;
    const { spelling: head = this.textAt(index), rest = [] } =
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
