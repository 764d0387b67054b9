import { fold } from '../../fold';
import { mapInSteps, type Steps } from '../slices';
import type { Line } from './lines';

interface Entry {
  line: Line;
  /** The line's own title, and the same after the line above, in case it wrapped. */
  titles: string[];
  target: number;
}

const MOST_HEADING_LINES = 3;
const FURTHEST_TARGET = 1000;
const ASCENDING_SHARE = 0.8;

const squeezed = (text: string): string =>
  fold(text).replace(/[\s!-/:-@[-`{-~·–—…、]/g, '');

function entriesOn(lines: Line[]): Entry[] {
  const entries: Entry[] = [];
  lines.forEach((line, index) => {
    const last = line.text[line.text.length - 1];
    if (last < '0' || last > '9') return;
    const digits = /(?: |\.\.|[·…])(\d{1,4})$/.exec(line.text.slice(-6))?.[1];
    if (!digits) return;
    const title = line.text.slice(0, -digits.length);
    const titles = [title, `${lines[index - 1]?.text ?? ''}${title}`];
    entries.push({ line, titles, target: Number(digits) });
  });
  const ascending = entries.filter(
    ({ target }, index) => index === 0 || target >= entries[index - 1].target,
  );
  return entries.length > 1 &&
    ascending.length >= entries.length * ASCENDING_SHARE
    ? entries
    : [];
}

function headingsOn(lines: Line[]): Set<string> {
  const texts = lines.map(({ text }) => squeezed(text));
  const headings = new Set<string>();
  texts.forEach((_, start) => {
    for (let count = 1; count <= MOST_HEADING_LINES; count++)
      headings.add(texts.slice(start, start + count).join(''));
  });
  return headings;
}

/**
 * The lines of a table of contents. "Fees .... 12" is one only if page 12 has the heading
 * "Fees" and the lines around it check out too; otherwise its 12 is a figure.
 */
export function* findContentsEntries(
  lines: Line[][],
  pageNumbers: number[][],
): Steps<Set<Line>> {
  const headings: Set<string>[] = [];
  const pagesNumbered = new Map<number, number[]>();
  pageNumbers.forEach((numbers, page) => {
    for (const number of numbers)
      pagesNumbered.set(number, [...(pagesNumbered.get(number) ?? []), page]);
  });

  function leadsToHeading({ titles, target }: Entry, from: number): boolean {
    const page =
      pagesNumbered
        .get(target)
        ?.find(other => other >= from && other < from + FURTHEST_TARGET) ??
      target - 1;
    if (page < from || !lines[page]) return false;
    return titles
      .map(squeezed)
      .some(
        title =>
          /\D/.test(title) &&
          (headings[page] ??= headingsOn(lines[page])).has(title),
      );
  }

  const confirmed = yield* mapInSteps(lines, (own, page) => {
    const entries = entriesOn(own);
    const leading = entries.filter(entry => leadsToHeading(entry, page));
    const titles = new Set(leading.map(entry => entry.titles[0]));
    return titles.size > 1 && titles.size * 2 >= entries.length ? leading : [];
  });
  return new Set(confirmed.flat().map(({ line }) => line));
}
