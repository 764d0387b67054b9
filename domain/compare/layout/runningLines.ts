import { mapInSteps, type Steps } from '../slices';
import { areLevel, around, type EdgeLine, type Line } from './lines';

const REACH = 3;

/** As a header does on the one page where its figure was changed. */
function resembles(a: EdgeLine, b: EdgeLine): boolean {
  const [words, others] = [a, b].map(({ wording }) => wording.split(' '));
  const shared = words.filter(word => others.includes(word)).length;
  return shared * 2 >= Math.max(words.length, others.length);
}

/**
 * Each page's headers, footers and bare page numbers. A running line repeats on nearby
 * pages at a height where most lines do, which body text does not even when it recurs.
 */
export function* findRunningLines(
  lines: Line[][],
  edges: EdgeLine[][],
): Steps<EdgeLine[][]> {
  const repeating = new Set<EdgeLine>();
  yield* mapInSteps(edges, (own, page) => {
    const nearby = around(edges, page, REACH);
    for (const edge of own) {
      const repeats =
        nearby.some(
          other => areLevel(edge, other) && other.frame === edge.frame,
        ) &&
        (edge.apart ||
          !lines[page].some(
            line => line !== edge.line && line.text === edge.line.text,
          ));
      if (repeats) repeating.add(edge);
    }
  });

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

  return yield* mapInSteps(edges, (own, page) => {
    const absent = around(steady, page, REACH).filter(
      other => !steady[page].some(({ frame }) => frame === other.frame),
    );
    const standsIn = (edge: EdgeLine): boolean =>
      edge.apart &&
      absent.some(other => areLevel(edge, other) && resembles(edge, other));
    return own.filter(edge => steady[page].includes(edge) || standsIn(edge));
  });
}
