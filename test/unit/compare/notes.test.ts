import { carried, notesAwaiting } from '@domain/compare/notes/carry';
import { Counterparts } from '@domain/compare/notes/Counterparts';
import type { Place } from '@domain/compare/text/Flow';
import { wordBox, wordsOf, type PageText } from '@domain/documents/pageText';
import {
  asDeleted,
  geometryOf,
  newAnnotation,
} from '@domain/reader/annotations';
import { boundsOf } from '@domain/reader/geometry';
import { highlightOfWords } from '@domain/reader/highlights';
import type { Annotation, Geometry } from '@domain/reader/records';
import { compared } from '../../support/compare/compared';
import {
  below,
  edited,
  prose,
  randomFrom,
  wordsFrom,
} from '../../support/compare/prose';
import { pagesOf, typeset } from '../../support/compare/typeset';

const V1 = { id: 'v1', boardId: 'board', documentId: 'paper' };

const mark = (page: number, geometry: Geometry, details = {}) =>
  newAnnotation(V1, 'me', page, geometry, details);

function highlight(
  pages: PageText[],
  page: number,
  first: number,
  last = first,
) {
  const { geometry, quote } = highlightOfWords(pages[page], first, last);
  return mark(page + 1, geometry, { quote, text: 'Ask why' });
}

async function carrier(before: PageText[], after: PageText[]) {
  const counterparts = new Counterparts(await compared(before, after));
  return (note: Annotation) => carried(counterparts, [note], 'v2');
}

function placesUnder(note: Annotation): Place[] {
  const [first, last] = JSON.parse(note.geometry).words;
  return Array.from({ length: last - first + 1 }, (_, offset) => ({
    page: note.page - 1,
    word: first + offset,
  }));
}

test('over random edits, a move and a reflow, 99% of surviving highlights land on their words and none elsewhere', async () => {
  const tally = { landed: 0, unplaced: 0, elsewhere: 0 };
  for (let seed = 1; seed <= 10; seed++) {
    const random = randomFrom(seed * 7919);
    const words = wordsFrom(random, 3000);
    const revision = edited(random, words, 0.03);
    for (const list of [revision.words, revision.origins] as unknown[][])
      list.push(...list.splice(500, 200));
    const setting = { hyphenate: true, header: () => 'Alder', footer: String };
    const before = typeset(words.join(' '), setting);
    const after = typeset(revision.words.join(' '), {
      ...setting,
      columns: 52,
    });
    const carry = await carrier(before.pages, after.pages);

    for (let count = 0; count < 150; count++) {
      const [start, length] = [below(random, 2980), 1 + below(random, 12)];
      const places = before.places.slice(start, start + length).flat();
      const [first, last] = [places[0], places.at(-1)!];
      const now = revision.origins.indexOf(start);
      const survives = Array.from({ length }).every(
        (_, at) => now >= 0 && revision.origins[now + at] === start + at,
      );
      // Nothing tells which of two equal neighbours is the one that was there before.
      const isDoubled =
        length === 1 &&
        [now - 1, now + 1].some(at => revision.words[at] === words[start]);
      if (!survives || isDoubled || first.page !== last.page) continue;
      const copies = carry(
        highlight(before.pages, first.page, first.word, last.word),
      );
      const isRight =
        JSON.stringify(copies.flatMap(placesUnder)) ===
        JSON.stringify(after.places.slice(now, now + length).flat());
      tally[isRight ? 'landed' : copies.length ? 'elsewhere' : 'unplaced'] += 1;
    }
  }
  expect(tally.landed).toBeGreaterThan(1000);
  expect(tally.unplaced).toBeLessThanOrEqual(tally.landed / 100);
  expect(tally.elsewhere).toBe(0);
});

describe('a paper whose lines moved down', () => {
  const LINES = [
    'The harbour dues rise by 4% in May.',
    'The board will approve the crane lease.',
    'The board thanks the pilots for their work.',
    'Nothing else was raised.',
  ];
  const setting = { header: () => 'Alder plc' };
  const before = pagesOf([LINES, [prose(1, 9)], []], setting);
  const after = pagesOf(
    [
      [prose(2, 9), 'The harbour dues rise'],
      ['by 5% in May.', prose(3, 9), prose(4, 9), LINES[2], LINES[3]],
      [prose(1, 9)],
    ],
    setting,
  );
  const indexOf = (word: string, page = before[0]) =>
    wordsOf(page).indexOf(word);
  const boxOf = (word: string, page = before[0]) =>
    wordBox(page, indexOf(word, page));
  const underline = (first: string, last: string): Geometry => {
    const [from, to] = [boxOf(first), boxOf(last)];
    const y = from.y + from.height;
    const points = [from.x, y, to.x + to.width, y];
    return { kind: 'ink', strokes: [{ points, width: 0.004 }] };
  };
  let carry: Awaited<ReturnType<typeof carrier>>;
  beforeAll(async () => {
    carry = await carrier(before, after);
  });

  test('a highlight whose words changed or went has no place', () => {
    expect(carry(highlight(before, 0, 3, 6))).toEqual([]);
    expect(carry(highlight(before, 0, 8, 9))).toEqual([]);
  });

  test('a highlight on the header stays on the header', () => {
    expect(carry(highlight(before, 0, indexOf('Alder')))).toMatchObject([
      { quote: 'Alder' },
    ]);
  });

  test('a pin follows a corrected figure, and one in the margin stays level with its line', () => {
    const [onFigure] = carry(mark(1, { kind: 'note', ...boxOf('4%') }));
    expect(onFigure.page).toBe(2);
    expect(boundsOf(geometryOf(onFigure)).x).toBeCloseTo(
      boxOf('5%', after[1]).x,
    );

    const [inMargin] = carry(
      mark(1, { kind: 'note', x: 0.95, y: boxOf('pilots').y }),
    );
    expect(geometryOf(inMargin)).toMatchObject({
      x: 0.95,
      y: expect.closeTo(boxOf('pilots', after[1]).y, 3),
    });
  });

  test('ink moves with its words, unless they went or were pulled apart', () => {
    const [moved] = carry(mark(1, underline('thanks', 'pilots')));
    const { x, y, height } = boxOf('thanks', after[1]);
    expect(boundsOf(geometryOf(moved))).toMatchObject({
      x: expect.closeTo(x, 3),
      y: expect.closeTo(y + height, 3),
    });
    expect(carry(mark(1, underline('approve', 'crane')))).toEqual([]);
    expect(carry(mark(1, underline('harbour', 'May.')))).toEqual([]);
  });

  test('a mark on a page without text has no place', () => {
    expect(carry(mark(3, { kind: 'note', x: 0.5, y: 0.5 }))).toEqual([]);
  });

  test('a page break cuts a highlight in two, with the same ids on any device', async () => {
    const note = highlight(before, 0, 2, 4);
    const copies = carry(note);
    expect(copies).toMatchObject([
      { page: 1, quote: 'dues rise', text: 'Ask why', originId: note.id },
      { page: 2, quote: 'by', text: null, originId: note.id },
    ]);
    expect(new Set([note, ...copies].map(({ id }) => id)).size).toBe(3);
    expect((await carrier(before, after))(note)).toEqual(copies);
  });
});

test('a highlighted line of Chinese keeps to its own characters after a reflow', async () => {
  const before = pagesOf([
    ['公司董事会保证', '季度报告真实', '并承担法律责任'],
  ]);
  const after = pagesOf([['公司董事会保证季度报', '告真实并承担法律责任']]);
  const [copy] = (await carrier(before, after))(highlight(before, 0, 1));
  expect(copy.quote).toBe('季度报 告真实');
});

describe('which notes wait to be carried', () => {
  const [v1, v2, v3] = [1, 2, 3].map(version => ({
    id: `v${version}`,
    version,
  }));
  const first = mark(
    1,
    { kind: 'note', x: 0, y: 0 },
    { shared: true, updatedAt: 5 },
  );
  const second = {
    ...first,
    id: 'b',
    versionId: 'v2',
    originId: first.id,
    updatedAt: 1,
  };
  const all = [v1, v2, v3];

  test('each comes from the last version that had it, and never from a later one', () => {
    expect(notesAwaiting([first], all, v3)).toEqual([[first]]);
    expect(notesAwaiting([first, second], all, v3)).toEqual([[second]]);
    expect(notesAwaiting([second], all, v1)).toEqual([]);
  });

  test('one that was carried or deleted does not come again', () => {
    expect(notesAwaiting([first, second], all, v2)).toEqual([]);
    expect(notesAwaiting([first, asDeleted(second)], all, v2)).toEqual([]);
    expect(notesAwaiting([first, asDeleted(second)], all, v3)).toEqual([]);
  });

  test('an edit on a version that was then withdrawn is kept', () => {
    const edit = { text: 'Private now', shared: false };
    expect(
      notesAwaiting(
        [first, { ...second, ...edit, updatedAt: 9 }],
        [v1, v3],
        v3,
      ),
    ).toEqual([[{ ...first, ...edit }]]);
  });
});
