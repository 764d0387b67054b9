import { mapInSteps, type Steps } from '../slices';
import type { Line } from './lines';

interface Entry {
  line: Line;
  /** The line's own title, and the same after the line above, in case it wrapped. */
  titles: string[];
  target: number;
}

const FURTHEST_TARGET = 1000;
const FIRST_ENTRIES_TRIED = 4;
const ASCENDING_SHARE = 0.8;

const squeezed = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ -/:-@[-`{-~·–—、‘’]+/g, '');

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

function hasHeading(lines: string[], title: string): boolean {
  return lines.some((_, first) => {
    let length = 0;
    for (let at = first; lines[at] && title.startsWith(lines[at], length); at++)
      length += lines[at].length;
    return length === title.length;
  });
}

/**
 * The lines of a table of contents. "Fees .... 12" is one only if page 12 has the heading
 * "Fees" and the lines around it check out too; otherwise its 12 is a figure.
 */
export function* findContentsEntries(
  lines: Line[][],
  pageNumbers: number[][],
): Steps<Set<Line>> {
  const squeezedPages: string[][] = [];
  const squeezedLinesOf = (page: number): string[] =>
    (squeezedPages[page] ??= squeezed(
      lines[page].map(({ text }) => text).join('\n'),
    ).split('\n'));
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
        title => /\D/.test(title) && hasHeading(squeezedLinesOf(page), title),
      );
  }

  const confirmed = yield* mapInSteps(lines, (own, page) => {
    const entries = entriesOn(own);
    if (
      !entries
        .slice(0, FIRST_ENTRIES_TRIED)
        .some(entry => leadsToHeading(entry, page))
    )
      return [];
    const leading = entries.filter(entry => leadsToHeading(entry, page));
    const titles = new Set(leading.map(entry => entry.titles[0]));
    return titles.size > 1 && titles.size * 2 >= entries.length ? leading : [];
  });
  return new Set(confirmed.flat().map(({ line }) => line));
}
