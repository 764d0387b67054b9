import type { PageText } from '../documents/pageText';
import { align } from './align/align';
import { Links } from './align/Links';
import { linkMoves } from './align/moves';
import { piecesOf, type Piece } from './align/pieces';
import { layoutsOf, type Layout } from './layout/layout';
import { findMarginDifferences, type MarginDifference } from './margins';
import { mapInSteps, type Steps } from './slices';
import {
  lengthOf,
  onBothSides,
  SIDES,
  span,
  type Both,
  type Span,
} from './spans';
import { Flow } from './text/Flow';
import { LineReader } from './text/LineReader';

export interface MarginChange {
  pieces: Piece[];
  /** From 1: the first pair of pages that differ so, and every page that does. */
  page: Both<number>;
  pages: number[];
}

export interface Comparison {
  pages: Both<PageText[]>;
  flows: Both<Flow>;
  /** The part of each flow that is the paper's own text. Changed headers follow it. */
  body: Both<Span>;
  pieces: Piece[];
  margins: MarginChange[];
  /** Pages with no text of their own, from 1. */
  notCompared: Both<number[]>;
}

/** A line this much shorter than the page's longest ends a paragraph, heading or table row. */
const SHORT_LINE = 0.75;
const USUAL_TOKENS_PER_WORD = 1.1;

const linksFor = (flows: Both<Flow>): Links =>
  new Links(
    onBothSides(side => flows[side].keys.subarray(0, flows[side].length)),
  );

function expectedTokens({ lines }: Layout): number {
  const words = lines
    .flatMap(own => own.slice(-1))
    .reduce((sum, last) => sum + last.firstWord + lengthOf(last.reading), 0);
  return Math.ceil(words * USUAL_TOKENS_PER_WORD);
}

function* readBody(flow: Flow, layout: Layout): Steps {
  yield* mapInSteps(layout.lines, (lines, page) => {
    const running = layout.running[page].map(({ line }) => line);
    const longest = lines.reduce(
      (most, { text }) => Math.max(most, text.length),
      0,
    );
    for (const line of lines) {
      if (running.includes(line)) continue;
      flow.addLine(line.reading, page, line.firstWord);
      if (layout.contentsEntries.has(line)) flow.endContentsEntry();
      else if (line.text.length < longest * SHORT_LINE) flow.endParagraph();
    }
  });
  flow.endText();
}

function* compareMargins(
  flows: Both<Flow>,
  differences: MarginDifference[],
): Steps<MarginChange[]> {
  const stretches = yield* mapInSteps(differences, ({ lines, page }) =>
    onBothSides(side => {
      const flow = flows[side];
      const start = flow.length;
      const downward = [...lines[side]].sort((a, b) => a.line.y - b.line.y);
      for (const { text, line } of downward)
        flow.addApart(text, page[side], line.firstWord);
      return span(start, flow.length);
    }),
  );
  const links = linksFor(flows);
  const changes: MarginChange[] = [];
  for (const [index, stretch] of stretches.entries()) {
    yield* align(links, stretch);
    const pieces = yield* piecesOf(flows, links, stretch);
    const { page, pages } = differences[index];
    if (pieces.some(({ kind }) => kind === 'changed'))
      changes.push({
        pieces,
        page: onBothSides(side => page[side] + 1),
        pages,
      });
  }
  return changes;
}

/** A scan with only a stamped header or page number counts too. */
function pagesWithoutText({ lines, running }: Layout): number[] {
  return lines.flatMap(({ length }, page) =>
    length === running[page].length ? [page + 1] : [],
  );
}

export function* compareTexts(pages: Both<PageText[]>): Steps<Comparison> {
  const reader = new LineReader([...pages.before, ...pages.after]);
  const layouts = yield* layoutsOf(pages, reader);
  const flows = onBothSides(
    side => new Flow(pages[side], reader, expectedTokens(layouts[side])),
  );
  for (const side of SIDES) yield* readBody(flows[side], layouts[side]);
  for (const side of SIDES) flows[side].mendBrokenWords();

  const body = onBothSides(side => span(0, flows[side].length));
  const links = linksFor(flows);
  yield* align(links, body);
  const pieces = yield* piecesOf(flows, links, body, yield* linkMoves(links));
  const differences = yield* findMarginDifferences(layouts, flows, pieces);
  return {
    pages,
    flows,
    body,
    pieces,
    margins: yield* compareMargins(flows, differences),
    notCompared: onBothSides(side => pagesWithoutText(layouts[side])),
  };
}
