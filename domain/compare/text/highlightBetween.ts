import { wordBox, type PageText } from '../../documents/pageText';
import { highlightOfWords, type Highlight } from '../../reader/highlights';
import { isSpaceless } from './scripts';

/** A place in a page's text: a word, and how many of its characters come before. */
export interface TextPoint {
  word: number;
  offset: number;
}

/** Marks whole words, except in a script without spaces, where a "word" may be a whole line. */
export function highlightBetween(
  page: PageText,
  from: TextPoint,
  to: TextPoint,
): Highlight {
  const wordsAndBreaks = page.text.split(/([ \n])/);
  const boxes = Array.from(page.boxes);
  for (const index of new Set([from.word, to.word])) {
    const word = wordsAndBreaks[index * 2];
    if (!isSpaceless(word)) continue;
    const start = index === from.word ? from.offset : 0;
    const end = index === to.word ? to.offset : word.length;
    const { width, height } = wordBox(page, index);
    const along = index * 4 + Number(height * page.height > width * page.width);
    const character = boxes[along + 2] / word.length;
    boxes[along] += start * character;
    boxes[along + 2] = (end - start) * character;
    wordsAndBreaks[index * 2] = word.slice(start, end);
  }
  const text = wordsAndBreaks.join('');
  return highlightOfWords({ ...page, text, boxes }, from.word, to.word);
}
