import type { Place } from '@domain/compare/text/Flow';
import type { PageText } from '@domain/documents/pageText';

export interface Setting {
  columns?: number;
  linesPerPage?: number;
  hyphenate?: boolean;
  header?(page: number): string;
  footer?(page: number, total: number): string;
}

const BODY = { top: 0.12, height: 0.76, left: 0.1, width: 0.8 };

/** Pages as the extractor gives them, from each page's lines. */
export function pagesOf(
  bodies: string[][],
  { columns = 70, linesPerPage = 30, header, footer }: Setting = {},
): PageText[] {
  const pitch = BODY.height / linesPerPage;
  const letter = BODY.width / columns;
  return bodies.map((body, index) => {
    const lines = [
      ...body.map((text, line) => ({ text, y: BODY.top + line * pitch })),
      { text: header?.(index + 1) ?? '', y: 0.03 },
      { text: footer?.(index + 1, bodies.length) ?? '', y: 0.95 },
    ].filter(({ text }) => text);
    return {
      width: letter ** -1 * 6,
      height: pitch ** -1 * 15,
      text: lines.map(({ text }) => text).join('\n'),
      boxes: lines.flatMap(({ text, y }) =>
        [...text.matchAll(/[^ ]+/g)].flatMap(word => [
          BODY.left + word.index * letter,
          y,
          word[0].length * letter,
          pitch * 0.8,
        ]),
      ),
    };
  });
}

/** Sets text in lines and pages. `places` says where each of its words went, in one part or two. */
export function typeset(text: string, setting: Setting = {}) {
  const { columns = 70, linesPerPage = 30, hyphenate } = setting;
  const bodies: string[][][] = [];
  const places: Place[][] = [];
  let line: string[] = [];

  function newLine() {
    if ((bodies.at(-1)?.length ?? linesPerPage) === linesPerPage)
      bodies.push([]);
    bodies.at(-1)!.push((line = []));
  }
  function put(word: string): Place {
    line.push(word);
    return { page: bodies.length - 1, word: bodies.at(-1)!.flat().length - 1 };
  }

  for (const paragraph of text.split('\n')) {
    newLine();
    for (const word of paragraph.split(' ')) {
      const fits =
        line.length === 0 || [...line, word].join(' ').length <= columns;
      const head =
        !fits &&
        hyphenate &&
        /^[a-z]+[-/]|^[a-z]{4}(?=[a-z]{3})/.exec(word)?.[0];
      const first = head ? [put(/\w$/.test(head) ? `${head}-` : head)] : [];
      if (!fits) newLine();
      places.push([...first, put(head ? word.slice(head.length) : word)]);
    }
  }
  const pages = pagesOf(
    bodies.map(lines => lines.map(words => words.join(' '))),
    setting,
  );
  return { pages, places };
}
