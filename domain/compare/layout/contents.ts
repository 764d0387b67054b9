import { mapInSteps, type Steps } from '../slices';
import type { Line } from './lines';

interface Entry {
  line: Line;
  title: string;
  /** The line above, in case the title wrapped. */
  above: string;
  target: number;
}

const ZERO = '0'.charCodeAt(0);
const FURTHEST_TARGET = 1000;
const FIRST_ENTRIES_TRIED = 4;
const ASCENDING_SHARE = 0.8;
const OPENS_PLAINLY = /^[a-z\d][ -~]/i;

const squeezed = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ -/:-@[-`{-~·–—、‘’]+/g, '');

function entriesOn(lines: Line[]): Entry[] {
  const entries: Entry[] = [];
  lines.forEach((line, index) => {
    const last = line.text.charCodeAt(line.text.length - 1);
    if (last < ZERO || last > ZERO + 9) return;
    const digits = /(?: |\.\.|[·…])(\d{1,4})$/.exec(line.text.slice(-6))?.[1];
    if (!digits) return;
    const title = line.text.slice(0, -digits.length);
    const above = lines[index - 1]?.text ?? '';
    entries.push({ line, title, above, target: Number(digits) });
  });
  const ascending = entries.filter(
    ({ target }, index) => index === 0 || target >= entries[index - 1].target,
  );
  return entries.length > 1 &&
    ascending.length >= entries.length * ASCENDING_SHARE
    ? entries
    : [];
}

/** Rules most lines out by their first letter, which is quicker than squeezing them. */
function mayOpen({ text }: Line, title: string): boolean {
  const first = text.charAt(0).toLowerCase();
  return first === title[0] || !OPENS_PLAINLY.test(text);
}

function hasHeading(
  lines: Line[],
  title: string,
  wordingOf: (line: Line) => string,
): boolean {
  return lines.some((line, first) => {
    if (!mayOpen(line, title)) return false;
    let length = 0;
    for (let at = first; at < lines.length && length < title.length; at++) {
      const part = wordingOf(lines[at]);
      if (!part || !title.startsWith(part, length)) break;
      length += part.length;
    }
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
  const wordings = new Map<Line, string>();
  function wordingOf(line: Line): string {
    const wording = wordings.get(line) ?? squeezed(line.text);
    wordings.set(line, wording);
    return wording;
  }
  const pagesNumbered = new Map<number, number[]>();
  pageNumbers.forEach((numbers, page) => {
    for (const number of numbers)
      pagesNumbered.set(number, [...(pagesNumbered.get(number) ?? []), page]);
  });

  function leadsToHeading(
    { title, above, target }: Entry,
    from: number,
  ): boolean {
    const page =
      pagesNumbered
        .get(target)
        ?.find(other => other >= from && other < from + FURTHEST_TARGET) ??
      target - 1;
    if (page < from || !lines[page]) return false;
    return [title, above + title].some(text => {
      const heading = squeezed(text);
      return /\D/.test(heading) && hasHeading(lines[page], heading, wordingOf);
    });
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
    const titles = new Set(leading.map(entry => entry.title));
    return titles.size > 1 && titles.size * 2 >= entries.length ? leading : [];
  });
  return new Set(confirmed.flat().map(({ line }) => line));
}
