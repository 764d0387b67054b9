import type { Pdfium } from './pdfium';

/** In the PDF's own coordinates, where y grows upwards. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Bounds {
  text: string;
}

const LINE_END_HYPHEN = 2;
const LINE_FEED = 10;
const SOFT_HYPHEN = 0xad;
const LAST_CODE_POINT = 0x10ffff;
const UNPRINTED = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u200b\ufeff\ufffe\uffff]/gu;

const isPlain = (code: number): boolean => code > 32 && code < 127;

/** A page's lines of words, in the order that PDFium reads them. */
export function readLines(pdfium: Pdfium, textPage: number): Word[][] {
  const direct = pdfium.runtime.wasmExports;
  const lines: Word[][] = [[]];
  let [text, first, plain] = ['', 0, true];

  function endWord(end: number): void {
    const word = {
      text: plain ? text : text.replace(UNPRINTED, ''),
      left: Infinity,
      top: -Infinity,
      right: -Infinity,
      bottom: Infinity,
    };
    // The two ends of a plain word bound it, which saves most calls into PDFium.
    const step = plain ? Math.max(1, end - 1 - first) : 1;
    for (let index = first; word.text && index < end; index += step) {
      const box = pdfium.readRectangle(address =>
        direct.FPDFText_GetLooseCharBox(textPage, index, address),
      );
      word.left = Math.min(word.left, box[0], box[2]);
      word.top = Math.max(word.top, box[1], box[3]);
      word.right = Math.max(word.right, box[0], box[2]);
      word.bottom = Math.min(word.bottom, box[1], box[3]);
    }
    if (word.text) lines[lines.length - 1].push(word);
    [text, plain] = ['', true];
  }

  const count = pdfium.FPDFText_CountChars(textPage);
  for (let index = 0; index < count; index++) {
    const code = direct.FPDFText_GetUnicode(textPage, index);
    if (!text) first = index;
    if (isPlain(code)) {
      text += String.fromCharCode(code);
    } else if (code === LINE_END_HYPHEN) {
      text += '-';
      endWord(index + 1);
      lines.push([]);
    } else if (code === SOFT_HYPHEN) {
      text += '-';
    } else if (code >= 0 && code <= LAST_CODE_POINT) {
      const character = String.fromCodePoint(code);
      if (character.trim()) [text, plain] = [text + character, false];
      else endWord(index);
      if (code === LINE_FEED) lines.push([]);
    }
  }
  endWord(count);
  return lines;
}
