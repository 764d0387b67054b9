import { mapInSteps, type Steps } from '../slices';
import { areLevel, around, type EdgeLine, type Line } from './lines';

const REACH = 3;

const isOnceAmong = (lines: Line[], line: Line): boolean =>
  !lines.some(other => other !== line && other.text === line.text);

function* findRepeating(
  lines: Line[][],
  edges: EdgeLine[][],
): Steps<Set<EdgeLine>> {
  const repeating = yield* mapInSteps(edges, (own, page) => {
    const nearby = around(edges, page, REACH);
    return own.filter(
      edge =>
        nearby.some(
          other => other.frame === edge.frame && areLevel(edge, other),
        ) &&
        (edge.apart || isOnceAmong(lines[page], edge.line)),
    );
  });
  return new Set(repeating.flat());
}

/**
 * Each page's headers, footers and bare page numbers. A running line repeats on nearby
 * pages at a height where most lines do, which body text does not even when it recurs.
 */
export function* findRunningLines(
  lines: Line[][],
  edges: EdgeLine[][],
): Steps<EdgeLine[][]> {
  const repeating = yield* findRepeating(lines, edges);
  const steady = yield* mapInSteps(edges, (own, page) =>
    own.filter(edge => {
      if (!edge.wording) return true;
      if (!repeating.has(edge)) return false;
      const level = around(edges, page, REACH).filter(other =>
        areLevel(edge, other),
      );
      return (
        level.filter(other => repeating.has(other)).length * 2 >= level.length
      );
    }),
  );
  // A line that never has other text beside it is itself the body.
  const besideBody = new Set(
    steady
      .filter((own, page) => own.length < lines[page].length)
      .flatMap(own => own.map(({ frame }) => frame)),
  );
  return steady.map(own =>
    own.filter(({ wording, frame }) => !wording || besideBody.has(frame)),
  );
}

function resembles(a: EdgeLine, b: EdgeLine): boolean {
  const [words, others] = [a, b].map(({ wording }) => wording.split(' '));
  const shared = words.filter(word => others.includes(word)).length;
  return shared * 2 >= Math.max(words.length, others.length);
}

/** Adds lines that stand in for a running one, as on the one page where a header's figure was changed. */
export const withStandIns = (
  edges: EdgeLine[][],
  running: EdgeLine[][],
): Steps<EdgeLine[][]> =>
  mapInSteps(edges, (own, page) => {
    const absent = around(running, page, REACH).filter(
      other => !running[page].some(({ frame }) => frame === other.frame),
    );
    const standsIn = (edge: EdgeLine): boolean =>
      edge.apart &&
      absent.some(other => areLevel(edge, other) && resembles(edge, other));
    return own.filter(edge => running[page].includes(edge) || standsIn(edge));
  });
