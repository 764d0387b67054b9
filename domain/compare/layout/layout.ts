import type { PageText } from '../../documents/pageText';
import { mapInSteps, type Steps } from '../slices';
import { onBothSides, SIDES, type Both } from '../spans';
import type { LineReader } from '../text/LineReader';
import { findContentsEntries } from './contents';
import {
  areLevel,
  edgeLinesOf,
  linesOf,
  type EdgeLine,
  type Line,
} from './lines';
import { blankPageNumbers } from './pageNumbers';
import { findRunningLines, withStandIns } from './runningLines';
import { setFrames } from './sectionNames';

/** What pagination added to a version's text. Each list has one entry for each page. */
export interface Layout {
  lines: Line[][];
  edges: EdgeLine[][];
  running: EdgeLine[][];
  /** The frames of its own running lines, on whichever page. */
  frames: Set<string>;
  contentsEntries: Set<Line>;
}

function* layoutOf(pages: PageText[], reader: LineReader): Steps<Layout> {
  const lines = yield* mapInSteps(pages, page => linesOf(page, reader));
  const edges = yield* mapInSteps(lines, edgeLinesOf);
  const pageNumbers = yield* blankPageNumbers(pages, edges);
  yield* setFrames(lines, edges);
  const running = yield* findRunningLines(lines, edges);
  return {
    lines,
    edges,
    running,
    frames: new Set(
      running.flat().flatMap(edge => (edge.wording ? edge.frame : [])),
    ),
    contentsEntries: yield* findContentsEntries(lines, pageNumbers),
  };
}

/** A version may be too short for its header to repeat, while the other shows what it is. */
function* shareRunningLines(layouts: Both<Layout>): Steps {
  const examples = new Map(
    SIDES.flatMap(side => layouts[side].running.flat()).map(edge => [
      edge.frame,
      edge,
    ]),
  );
  for (const side of SIDES) {
    const { edges, running, frames } = layouts[side];
    function isKnown(edge: EdgeLine): boolean {
      const example = examples.get(edge.frame);
      return !!example && (!frames.has(edge.frame) || areLevel(edge, example));
    }
    const shared = yield* mapInSteps(edges, (own, page) =>
      own.filter(
        edge =>
          running[page].includes(edge) ||
          (isKnown(edge) &&
            own.find(({ frame }) => frame === edge.frame) === edge),
      ),
    );
    layouts[side].running = yield* withStandIns(edges, shared);
  }
}

/** A line that both versions have equally often, and one mostly in its body, only fell at an edge. */
function* restoreBodyLines(layouts: Both<Layout>): Steps {
  const counts = new Map<string, Both<{ all: number; running: number }>>();
  for (const side of SIDES) {
    for (const { line } of layouts[side].running.flat()) {
      const count =
        counts.get(line.text) ?? onBothSides(() => ({ all: 0, running: 0 }));
      count[side].running += 1;
      counts.set(line.text, count);
    }
  }
  for (const [text, { before, after }] of counts)
    if (before.running === after.running) counts.delete(text);
  // Hashing every line of a book takes longer than checking its length first.
  const lengths = new Set([...counts.keys()].map(text => text.length));

  for (const side of SIDES) {
    yield* mapInSteps(layouts[side].lines, lines => {
      for (const { text } of lines) {
        const count = lengths.has(text.length) && counts.get(text);
        if (count) count[side].all += 1;
      }
    });
  }
  const isBody = ({ line, wording }: EdgeLine): boolean => {
    const count = counts.get(line.text);
    if (!count || !wording || count.before.all !== count.after.all)
      return false;
    return SIDES.some(side => count[side].running * 2 <= count[side].all);
  };
  for (const side of SIDES) {
    layouts[side].running = yield* mapInSteps(layouts[side].running, own =>
      own.filter(edge => !isBody(edge)),
    );
  }
}

export function* layoutsOf(
  pages: Both<PageText[]>,
  reader: LineReader,
): Steps<Both<Layout>> {
  const layouts = {
    before: yield* layoutOf(pages.before, reader),
    after: yield* layoutOf(pages.after, reader),
  };
  yield* shareRunningLines(layouts);
  yield* restoreBodyLines(layouts);
  return layouts;
}
