import { mapInSteps, type Steps } from '../slices';
import type { EdgeLine, Line } from './lines';

/** Facing pages may have different headers, so a name can skip a page. */
const PAGES_BACK = 2;
const HAS_WORD = /[^\d\s!-@]{2}/;

/** Rules most lines out by their first letter. */
function mayBeEndOf(header: string, text: string): boolean {
  const first = text.charAt(0).toLowerCase();
  return (
    first === header.charAt(0).toLowerCase() ||
    first === header.charAt(header.length - text.length).toLowerCase()
  );
}

/** What remains of a header without the heading that it starts or ends with. */
function frameOf({ wording, line }: EdgeLine, nearby: Line[][]): string | null {
  const header = wording.toLowerCase();
  let longest = '';
  let count = 0;
  for (const lines of nearby) {
    for (const { text, y } of lines) {
      if (text.length > header.length || text.length < longest.length) continue;
      const isFurtherIn = line.y < 0.5 ? y > line.y : y < line.y;
      if (!isFurtherIn || !mayBeEndOf(wording, text)) continue;
      const heading = text.toLowerCase();
      if (header.endsWith(heading) || header.startsWith(heading)) {
        count = heading === longest ? count + 1 : 1;
        longest = heading;
      }
    }
  }
  return count === 1 && HAS_WORD.test(longest)
    ? (header.endsWith(longest)
        ? wording.slice(0, -longest.length)
        : wording.slice(longest.length)
      ).trim()
    : null;
}

/**
 * Sets each edge line's frame. A header that names the current section changes whenever
 * pages break elsewhere, and a real change to that name shows in the heading itself.
 */
export function* setFrames(lines: Line[][], edges: EdgeLine[][]): Steps {
  const frames = new Map<string, string | null>();
  yield* mapInSteps(edges, (own, page) => {
    const nearby = lines.slice(Math.max(0, page - PAGES_BACK), page + 1);
    for (const edge of own) {
      if (edge.isOutermost && edge.apart && !frames.has(edge.wording))
        frames.set(edge.wording, frameOf(edge, nearby));
    }
  });

  const names = new Map<string | null, number>();
  for (const frame of frames.values())
    names.set(frame, (names.get(frame) ?? 0) + 1);
  yield* mapInSteps(edges, own => {
    for (const edge of own) {
      const frame = frames.get(edge.wording) ?? null;
      // A name that never varies is the paper's title or status, and is compared.
      const varies = frame !== null && names.get(frame) !== 1;
      edge.frame = varies ? frame : edge.wording;
    }
  });
}
