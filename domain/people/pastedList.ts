import Papa from 'papaparse';
import { emailAddress, TEXT_LIMITS } from '../fields';

export interface Invitee {
  email: string;
  fullName: string | null;
}

export interface PastedList {
  people: Invitee[];
  repeats: number;
  /** Text with an @ that is not an address. */
  malformed: string[];
  /** Text that has no address, such as a heading or a name on its own. */
  leftOut: string[];
}

/** One person or one stray piece of text, before the address is checked. */
type Piece = { address: string | null; text: string };

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Between angle brackets a space does not end it, so that `<ann lee@…>` is not read as `lee@…`. */
const WORD = /(?<=<)[^<>,;]+(?=>)|[^\s<>()[\],;:"“”|]+/g;
const QUOTED_CELL = /(?<=^|[\t,;])"[^"@]*"/gm;
const WRAPPING = /[\s<>()[\],;:"“”'‘’|•*–-]/;
/** `example.com`, as left by an address that has lost its @. */
const LIKE_A_DOMAIN = /^\S*\w\.[a-z]{2,}$/;

function unwrapped(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && WRAPPING.test(text[start])) start++;
  while (end > start && WRAPPING.test(text[end - 1])) end--;
  return text.slice(start, end);
}

const addressesIn = (text: string): RegExpExecArray[] =>
  [...text.matchAll(WORD)].filter(([word]) => word.includes('@'));

function cellsOf(line: string): string[] {
  const unquoted = line.replace(/"[^"]*"/g, '');
  const delimiter = ['\t', ';', '|'].find(mark => unquoted.includes(mark));
  return Papa.parse<string[]>(line, { delimiter: delimiter ?? ',' }).data[0];
}

/** The columns that hold a name, given names first; null unless the line is a table's header. */
function nameColumnsOf(line: string): number[] | null {
  const cells = cellsOf(line).map(cell =>
    cell.toLowerCase().replace(/[^a-z]/g, ''),
  );
  if (
    !cells.some(cell => /^(work|business|contact)?email(address)?$/.test(cell))
  )
    return null;
  const find = (...headings: RegExp[]): number[] =>
    headings
      .map(heading => cells.findIndex(cell => heading.test(cell)))
      .filter(column => column >= 0);
  const parts = find(/^(first|given|fore)name$/, /^(last|family|sur)name$/);
  return parts.length === 2 ? parts : find(/^(full|display)?name$/);
}

/** Without a header, the name is the first cell with words, or two cells of one word each. */
function guessName(cells: string[]): string {
  const [first = '', second = ''] = cells
    .map(unwrapped)
    .filter(cell => /[^\d\s.+/()-]/.test(cell));
  return /\s/.test(first + second) ? first : `${first} ${second}`;
}

/** A spreadsheet's row, where one address has a cell to itself; null for any other line. */
function readRow(line: string, nameColumns: number[] | null): Piece[] | null {
  const [found, ...others] = addressesIn(line);
  if (others.length > 0) return null;
  const [address] = found;
  const cells = cellsOf(line).map(cell => cell.trim());
  const at = cells.findIndex(cell => unwrapped(cell) === unwrapped(address));
  if (at < 0) return null;
  if (nameColumns && !nameColumns.includes(at))
    return [
      { address, text: nameColumns.map(column => cells[column]).join(' ') },
    ];
  const strays = cells.filter(
    (cell, column) => column !== at && LIKE_A_DOMAIN.test(cell),
  );
  const words = cells.map(cell => (strays.includes(cell) ? '' : cell));
  const before = guessName(words.slice(0, at)).trim();
  return [
    { address, text: before || guessName(words.slice(at + 1)) },
    ...strays.map(text => ({ address: null, text })),
  ];
}

/** A mail program's line of recipients, where a name stands before its address or in brackets after it. */
function readRecipients(line: string): Piece[] {
  const pieces: Piece[] = [];
  let from = 0;
  for (const { 0: address, index } of addressesIn(line)) {
    const before = line.slice(from, index);
    // Only a name before <address> may hold a comma, as in `Kerr, Alasdair <…>`.
    const parts = before.split(/<\s*$/.test(before) ? /[;\t]/ : /[;,\t]/);
    const name = unwrapped(parts.pop() ?? '');
    from = index + address.length;
    const [comment = ''] = /^>? *\([^()@]*\)/.exec(line.slice(from)) ?? [];
    from += comment.length;
    pieces.push(...parts.map(text => ({ address: null, text })), {
      address,
      text: name || unwrapped(comment),
    });
  }
  return [...pieces, { address: null, text: line.slice(from) }];
}

function piecesOf(pasted: string): Piece[] {
  let nameColumns: number[] | null = null;
  return pasted
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(QUOTED_CELL, cell => cell.replace(/\s/g, ' '))
    .replace(/mailto:|^(to|cc|bcc|from):/gim, '')
    .split(/[\r\n\u2028]/)
    .filter(line => unwrapped(line))
    .flatMap(line => {
      if (line.includes('@'))
        return readRow(line, nameColumns) ?? readRecipients(line);
      const header = nameColumnsOf(line);
      nameColumns = header ?? nameColumns;
      return header ? [] : [{ address: null, text: line }];
    });
}

function tidyName(text: string): string | null {
  const name = unwrapped(text.replace(/\([^()]*\)?/g, ''))
    .replace(/\s+/g, ' ')
    .replace(/^\d+[.)] /, '')
    .replace(/^([^\s,]+), ?([^,]+)$/, '$2 $1');
  return name && name.length <= TEXT_LIMITS.name ? name : null;
}

/** Reads people from text copied out of a mail program or a spreadsheet. */
export function readPastedList(pasted: string): PastedList {
  const names = new Map<string, string | null>();
  const list: PastedList = {
    people: [],
    repeats: 0,
    malformed: [],
    leftOut: [],
  };
  for (const { address, text } of piecesOf(pasted)) {
    if (address === null) {
      if (unwrapped(text)) list.leftOut.push(unwrapped(text));
      continue;
    }
    const { data: email } = emailAddress.safeParse(
      unwrapped(address.replace(/\.$/, '')),
    );
    if (!email) {
      list.malformed.push(address);
      continue;
    }
    if (names.has(email)) list.repeats++;
    names.set(email, names.get(email) ?? tidyName(text));
  }
  names.forEach((fullName, email) => list.people.push({ email, fullName }));
  return list;
}
