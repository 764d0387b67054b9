/* eslint-disable no-bitwise -- a mask is the quickest way to a cache slot */
import type { PageText } from '../../documents/pageText';
import type { Span } from '../spans';
import { extended } from './columns';
import { blanked } from './spelling';
import { Vocabulary } from './Vocabulary';

/** A line's text, and the stretch of `LineReader.ids` that holds its words. */
export interface Reading extends Span {
  text: string;
}

const MAY_HAVE_LEADER = /[.·…] ?[.·…]| \. \d/;
const LEADER =
  /[.·…](?:[.·…]| [.·…](?!\d)){3,}|…{2,}(?= ?\d+$)|(?: \.){1,3}(?= \d+$)/g;
const SPACE = 32;
const CHARACTERS_PER_SLOT = 32;

/** A few characters tell most lines apart. */
function hashOfLine(page: string, start: number, end: number): number {
  const step = 1 + ((end - start) >> 2);
  let hash = end - start;
  for (let at = end - 1; at >= start; at -= step)
    hash = hash * 61 + page.charCodeAt(at);
  return hash;
}

/**
 * Turns the lines of both versions into word ids. Most lines and words recur, so the last
 * one with the same rough hash is tried before the vocabulary, and used if its text is equal.
 */
export class LineReader {
  readonly vocabulary = new Vocabulary();
  ids = new Int32Array(0);
  private length = 0;
  private readonly mask: number;
  private readonly lastLines: (Reading | null)[];
  private readonly lastWords: Int32Array;

  constructor(pages: PageText[]) {
    const characters = pages.reduce((sum, { text }) => sum + text.length, 0);
    const slots =
      2 ** Math.round(Math.log2(1 + characters / CHARACTERS_PER_SLOT));
    this.mask = slots - 1;
    this.lastLines = Array(slots).fill(null);
    this.lastWords = new Int32Array(slots);
  }

  /** Takes a place in a page, whose characters are quicker to reach than those of a slice. */
  readLine(page: string, start: number, end: number): Reading {
    const text = page.slice(start, end);
    const slot = hashOfLine(page, start, end) & this.mask;
    const last = this.lastLines[slot];
    if (last?.text === text) return last;

    const first = this.length;
    if (MAY_HAVE_LEADER.test(text)) this.readText(text);
    else this.readInPlace(page, start, end);
    return (this.lastLines[slot] = { text, start: first, end: this.length });
  }

  readText(text: string): Reading {
    const words = text.replace(LEADER, blanked).split(' ');
    const start = this.length;
    this.reserve(words.length);
    for (const word of words)
      this.ids[this.length++] = this.vocabulary.idOfWord(word);
    return { text, start, end: this.length };
  }

  private readInPlace(page: string, start: number, end: number): void {
    this.reserve(end - start + 1);
    const { ids, lastWords, mask, vocabulary } = this;
    const { texts } = vocabulary;
    for (let from = start, to = start; from <= end; from = ++to) {
      let slot = 0;
      for (let code; to < end && (code = page.charCodeAt(to)) !== SPACE; to++)
        slot = (slot * 31 + code) & mask;
      const word = page.slice(from, to);
      let id = lastWords[slot];
      if (id < 0 || texts[id] !== word)
        id = lastWords[slot] = vocabulary.idOfWord(word);
      ids[this.length++] = id;
    }
  }

  private reserve(words: number): void {
    const needed = this.length + words;
    if (needed > this.ids.length) this.ids = extended(this.ids, 2 * needed);
  }
}
