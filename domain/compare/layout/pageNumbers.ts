import { wordBox, type PageText } from '../../documents/pageText';
import { mapInSteps, type Steps } from '../slices';
import { blanked } from '../text/spelling';
import { around, isWhereBodyStarts, MARGIN, type EdgeLine } from './lines';

interface Candidate extends Pick<EdgeLine, 'text' | 'wording'> {
  edge: EdgeLine;
  value: number;
  /** The value less the page's place in the file, which a run of page numbers shares. */
  offset: number;
}

const NUMBERING =
  /((?:\b(?:page|pg\.?|p\.|seite|p[aá]gina)|第|صفحة|עמוד) ?)?(\d+)(?: ?[页頁])?(?: ?(?:of|\/|von|sur|de|di|van|من|[,，]? ?共) ?\d{1,4}(?: ?[页頁])?)?/gi;
const ORNAMENTS_ONLY = /^(?:[ |·•]*|([-–—]) +\1|[-–—]{2}|\[ *\])$/;
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv'.split(' ');
const YEAR = /^(?:19|20)\d\d$/;
const LONGEST_BARE_NUMBERING = 24;
const WIDE_GAP = 0.025;

/** Tells "Annual report   4" from a heading such as "Resolution 4". */
function standsAlone(
  page: PageText,
  { line }: EdgeLine,
  lead: string,
  rest: string,
): boolean {
  if (lead && rest) return false;
  if (/[-–—|·•] $/.test(lead) || /^ [-–—|·•]/.test(rest)) return true;
  if (Math.min(line.y, 1 - line.y) < MARGIN) return true;
  const second = line.firstWord + Math.max(1, lead.split(' ').length - 1);
  const left = wordBox(page, second - 1);
  return Math.abs(wordBox(page, second).x - left.x - left.width) > WIDE_GAP;
}

function candidatesIn(
  page: PageText,
  place: number,
  edge: EdgeLine,
): Candidate[] {
  const { text, line } = edge;
  const apart = edge.apart && (edge.isOutermost || !isWhereBodyStarts(line.y));
  if (!apart && text.length > LONGEST_BARE_NUMBERING) return [];
  const isRoman = apart && ROMAN.includes(text);
  if (!isRoman && !/\d/.test(text)) return [];
  const found: Candidate[] = [];
  const add = (
    value: number,
    lead: string,
    own: string,
    rest: string,
  ): void => {
    const wording = ORNAMENTS_ONLY.test(lead + rest) ? '' : lead + rest;
    found.push({
      edge,
      value,
      offset: value - place,
      text: lead + blanked(own) + rest,
      wording: wording.trim(),
    });
  };
  if (isRoman) add(ROMAN.indexOf(text) + 1, '', text, '');

  // `matchAll` would copy the pattern for each line, which takes longer than the search.
  for (let match; (match = NUMBERING.exec(text));) {
    const [own, label, digits] = match;
    const value = Number(digits);
    const lead = text.slice(0, match.index);
    const rest = text.slice(match.index + own.length);
    const isWholeWord = /(?:^| )$/.test(lead) && /^(?: |$)/.test(rest);
    const isPlausible = ORNAMENTS_ONLY.test(lead + rest)
      ? label ||
        (value === place && !isWhereBodyStarts(line.y)) ||
        (apart && !YEAR.test(digits))
      : apart &&
        isWholeWord &&
        (label || (value <= place + 1 && standsAlone(page, edge, lead, rest)));
    if (isPlausible) add(value, lead, own, rest);
  }
  return found;
}

/**
 * Blanks each page's number in its edge lines, and returns the numbers. A figure is a
 * page number only if it counts up with the pages around it, or is the page's own place.
 */
export function* blankPageNumbers(
  pages: PageText[],
  edges: EdgeLine[][],
): Steps<number[][]> {
  const candidates = yield* mapInSteps(edges, (lines, page) =>
    lines.flatMap(edge => candidatesIn(pages[page], page + 1, edge)),
  );
  return yield* mapInSteps(candidates, (own, page) => {
    const nearby = around(candidates, page, 2);
    const numbers = own
      .filter(
        ({ edge, offset, wording }) =>
          (offset === 0 && edge.apart && (!wording || pages.length === 1)) ||
          nearby.some(
            other =>
              other.offset === offset &&
              (!wording || other.wording === wording),
          ),
      )
      .sort(
        (a, b) => Math.abs(b.edge.line.y - 0.5) - Math.abs(a.edge.line.y - 0.5),
      )
      // A figure further in may equal the page's number by chance.
      .filter(
        ({ value }, index, all) =>
          all.findIndex(other => other.value === value) === index,
      );
    for (const { edge, text, wording } of numbers)
      Object.assign(edge, { text, wording });
    return numbers.map(({ value }) => value);
  });
}
