import fc from 'fast-check';
import {
  ANNOTATION_LIMITS,
  annotationForm,
  geometryOf,
  newAnnotation,
} from '@domain/reader/annotations';
import { highlightOfDrag, highlightOfWords } from '@domain/reader/highlights';
import { erased, joinedDrawing, strokeOf } from '@domain/reader/ink';
import {
  annotationAt,
  firstInReadingOrder,
  marksOf,
} from '@domain/reader/marks';

const SIZE = { width: 600, height: 600 };
const VERSION = { id: 'version', boardId: 'board', documentId: 'paper' };
const annotation = (geometry, details = {}) =>
  newAnnotation(VERSION, 'ann', 1, geometry, details);

/** Two lines of three words, the last of which stands apart as in a table. */
const WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const LEFT_TO_RIGHT = [
  [0.1, 0.1],
  [0.21, 0.1],
  [0.32, 0.1],
  [0.1, 0.13],
  [0.21, 0.13],
  [0.7, 0.13],
].map(([x, y]) => [x, y, 0.1, 0.02]);
const LAYOUTS = {
  'left to right': LEFT_TO_RIGHT,
  'right to left': LEFT_TO_RIGHT.map(([x, y, width, height]) => [
    1 - x - width,
    y,
    width,
    height,
  ]),
  'on its side': LEFT_TO_RIGHT.map(([x, y, width, height]) => [
    y,
    x,
    height,
    width,
  ]),
};
const pageOf = boxes => ({
  ...SIZE,
  text: 'one two three\nfour five six',
  boxes: boxes.flat(),
});

describe.each(Object.entries(LAYOUTS))(
  'on text that runs %s',
  (_name, boxes) => {
    const middleOf = word => ({
      x: boxes[word][0] + boxes[word][2] / 2,
      y: boxes[word][1] + boxes[word][3] / 2,
    });

    test('a drag in either direction marks the words between its ends', () => {
      const word = fc.nat(WORDS.length - 1);
      fc.assert(
        fc.property(word, word, (from, to) => {
          const { quote } = highlightOfDrag(
            pageOf(boxes),
            middleOf(from),
            middleOf(to),
          );
          expect(quote).toBe(
            WORDS.slice(Math.min(from, to), Math.max(from, to) + 1).join(' '),
          );
        }),
        { seed: 1 },
      );
    });

    test('neighbours on a line share a box, and lines and columns do not', () => {
      expect(highlightOfWords(pageOf(boxes), 0, 5).geometry.boxes).toHaveLength(
        3,
      );
    });
  },
);

test('a drag on a scan or a picture marks an area within the page, and a tap there marks nothing', () => {
  for (const page of [
    null,
    { ...SIZE, text: '', boxes: [] },
    pageOf(LEFT_TO_RIGHT),
  ]) {
    const from = { x: 0.5, y: 0.75 };
    expect(highlightOfDrag(page, from, { x: 1.4, y: 0.5 }).geometry).toEqual({
      kind: 'highlight',
      boxes: [{ x: 0.5, y: 0.5, width: 0.5, height: 0.25 }],
      words: null,
    });
    expect(highlightOfDrag(page, from, from)).toBeNull();
  }
});

test('a long quotation is cut to its limit between characters', () => {
  const { quote } = highlightOfWords(
    { ...SIZE, text: '𠮷'.repeat(3000), boxes: [0, 0, 1, 1] },
    0,
    0,
  );
  expect(quote.length).toBeLessThanOrEqual(ANNOTATION_LIMITS.quote);
  expect(quote.endsWith('𠮷…')).toBe(true);
});

describe('ink', () => {
  const line = (y, details = {}) =>
    annotation(
      {
        kind: 'ink',
        strokes: [
          strokeOf(
            [
              { x: 0.1, y },
              { x: 0.9, y },
            ],
            SIZE,
          ),
        ],
      },
      details,
    );

  test('a line beside the page draws nothing', () => {
    expect(strokeOf([{ x: -0.2, y: 0.5 }], SIZE)).toBeNull();
  });

  test('nearby strokes of one colour join, unless the drawing is shared', () => {
    expect(
      geometryOf(joinedDrawing(line(0.1), line(0.15), SIZE)).strokes,
    ).toHaveLength(2);
    expect(joinedDrawing(line(0.1), line(0.6), SIZE)).toBeNull();
    expect(
      joinedDrawing(line(0.1), line(0.15, { color: 'red' }), SIZE),
    ).toBeNull();
    expect(
      joinedDrawing(line(0.1, { shared: true }), line(0.15), SIZE),
    ).toBeNull();
  });

  test('a quick rub takes the strokes that it crosses, and the drawing with the last of them', () => {
    const drawing = joinedDrawing(line(0.1), line(0.17), SIZE);
    const rubbedDownTo = y =>
      erased(drawing, { x: 0.5, y: 0 }, { x: 0.5, y }, SIZE);
    expect(rubbedDownTo(0.05)).toBeNull();
    expect(geometryOf(rubbedDownTo(0.13))).toEqual(geometryOf(line(0.17)));
    expect(rubbedDownTo(0.9)).toMatchObject({ deleted: true, geometry: '' });
  });
});

describe('marks', () => {
  const highlight = annotation({
    kind: 'highlight',
    boxes: [{ x: 0.2, y: 0.2, width: 0.6, height: 0.2 }],
    words: null,
  });
  const note = annotation({ kind: 'note', x: 0.5, y: 0.3 });

  test('a tap picks a note before the highlight under it', () => {
    const at = (x, y) =>
      annotationAt(marksOf([highlight, note]), { x, y }, SIZE);
    expect([at(0.51, 0.3), at(0.7, 0.3), at(0.7, 0.8)]).toEqual([
      note,
      highlight,
      null,
    ]);
  });

  test('they are listed by page and then from the top', () => {
    expect(
      firstInReadingOrder([note, highlight, { ...highlight, page: 2 }], 1),
    ).toEqual([highlight]);
  });

  test.each([
    '{',
    'null',
    '{"kind":"ink","strokes":[]}',
    '{"kind":"note","x":"1","y":1e9}',
  ])('the geometry %s is left out', geometry => {
    expect(marksOf([{ ...note, geometry }, highlight])).toMatchObject([
      { annotation: highlight },
    ]);
  });
});

test('a note needs text, and a highlight does not', () => {
  const accepts = kind =>
    annotationForm.safeParse({ kind, text: '  ', color: 'red', shared: false })
      .success;
  expect([accepts('note'), accepts('highlight')]).toEqual([false, true]);
});
