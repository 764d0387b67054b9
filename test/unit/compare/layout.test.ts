import { changesBetween, compared } from '../../support/compare/compared';
import { prose } from '../../support/compare/prose';
import { pagesOf, typeset, type Setting } from '../../support/compare/typeset';

const TEXT = prose(7, 2000);
const set = (setting: Setting) => typeset(TEXT, setting).pages;
const bodyOf = (page: number, length = 29) =>
  Array.from({ length }, (_, line) => prose(1009 * page + 31 * line, 9));

describe('headers, footers and page numbers', () => {
  test.each<[string, Setting]>([
    ['bare numbers', { footer: String }],
    ['numbers that start late', { footer: page => `- ${page + 100} -` }],
    [
      'totals',
      { footer: (page, total) => `Private | Page ${page} of ${total}` },
    ],
    ['a numbered header', { header: page => `Annual report 2026 ${page}` }],
    ['facing headers', { header: page => (page % 2 ? 'Budget' : 'Alder plc') }],
    ['a bare title page', { header: page => (page > 1 ? 'Alder plc' : '') }],
    [
      'Chinese numbering',
      { footer: (page, all) => `第 ${page} 页 共 ${all} 页` },
    ],
  ])('one text in two layouts with %s has no changes', async (_, setting) => {
    const small = { columns: 45, linesPerPage: 24, hyphenate: true };
    expect(
      await changesBetween(set(setting), set({ ...setting, ...small })),
    ).toEqual([]);
  });

  test('a header that one page is too few to repeat is no change', async () => {
    const setting = { header: () => 'Alder plc', footer: String };
    const [one, two] = [70, 35].map(
      columns => typeset(prose(1, 250), { ...setting, columns }).pages,
    );
    expect([one.length, two.length]).toEqual([1, 2]);
    expect(await changesBetween(one, two)).toEqual([]);
  });

  test('a change to every header shows once, with its pages', async () => {
    const before = set({ header: page => `Budget of 3 May | Page ${page}` });
    const after = set({ header: page => `Budget of 4 May | Page ${page}` });
    expect(await changesBetween(before, after)).toEqual(['3 → 4']);
    expect((await compared(before, after)).margins[0].pages).toHaveLength(
      after.length,
    );
  });

  test('a change to one page’s header shows', async () => {
    expect(
      await changesBetween(
        set({ header: () => 'Figures are audited' }),
        set({
          header: page => `Figures are ${page === 3 ? 'not ' : ''}audited`,
        }),
      ),
    ).toEqual(['→ not']);
  });

  test('a page that takes its neighbours’ header shows', async () => {
    const from = (first: number) =>
      set({
        header: page => `Figures are ${page >= first ? 'not ' : ''}audited`,
      });
    expect(await changesBetween(from(4), from(3))).toEqual(['→ not']);
  });

  test.each([
    [['12', '40', '7'], ['13', '40', '7'], ['12 → 13']],
    [['9', '2', '7'], ['9', '3', '7'], ['2 → 3']],
    [['9', '2', '7'], ['9', '-2', '7'], ['2 → -2']],
    [
      ['7', '8', '40'],
      ['8', '9', '40'],
      ['7 → 8', '8 → 9'],
    ],
  ])(
    'figures %j that end pages are not page numbers',
    async (a, b, changes) => {
      const [before, after] = [a, b].map(totals =>
        pagesOf(
          totals.map((total, page) => [...bodyOf(page), total]),
          { footer: String },
        ),
      );
      expect(await changesBetween(before, after)).toEqual(changes);
    },
  );

  test('years and invoice numbers that count up are not page numbers', async () => {
    for (const label of ['', 'Invoice ']) {
      const from = (first: number) =>
        pagesOf([bodyOf(1), bodyOf(2)], {
          header: page => `${label}${first + page}`,
        });
      expect(await changesBetween(from(2025), from(2026))).toEqual([
        '2026 → 2027',
        '2027 → 2028',
      ]);
    }
  });

  test('a header that names its section is no change after a reflow', async () => {
    const names = ['Audit', 'Risk', 'Pay', 'Estates'];
    const lines = names.flatMap((name, at) => [name, ...bodyOf(at, 40)]);
    const [before, after] = [30, 22].map(linesPerPage => {
      const sectionOn = (page: number) =>
        names[Math.min(3, Math.floor((page * linesPerPage - 1) / 41))];
      const header = (page: number) => `Alder ${sectionOn(page)}`;
      return typeset(lines.join('\n'), { columns: 200, linesPerPage, header })
        .pages;
    });
    expect(await changesBetween(before, after)).toEqual([]);
  });

  test.each([
    ['Fee 100|Fee 100', 'Fee 100|Fee 200', ['100 → 200']],
    ['Total,1|Net,2', 'Total,3|Net,4', ['1 → 3', '2 → 4']],
    ['See page 1|See page 2', 'See page 1', ['See page 2 →']],
  ])('the only lines of the pages %j are their body', async (a, b, changes) => {
    const [before, after] = [a, b].map(paper =>
      pagesOf(
        paper.split('|').map(page => page.split(',')),
        { footer: String },
      ),
    );
    expect(await changesBetween(before, after)).toEqual(changes);
  });

  test('a heading that happens to start every page is still body text', async () => {
    const lines = [1, 2, 3, 4].flatMap(page => ['Resolved', ...bodyOf(page)]);
    const [before, after] = [30, 23].map(
      linesPerPage =>
        typeset(lines.join('\n'), { columns: 200, linesPerPage }).pages,
    );
    expect(await changesBetween(before, after)).toEqual([]);
  });
});

describe('dot leaders', () => {
  const report = (blankPages: number) =>
    pagesOf(
      [
        [`1 Audit .... ${2 + blankPages}`, `2 Risk .... ${3 + blankPages}`],
        ...Array(blankPages).fill([]),
        ['1 Audit', ...bodyOf(1)],
        ['2 Risk', ...bodyOf(2)],
      ],
      { footer: String },
    );

  test('a contents page’s numbers are no change, and pages without text are named', async () => {
    expect(await changesBetween(report(0), report(2))).toEqual([]);
    expect((await compared(report(0), report(2))).notCompared).toEqual({
      before: [],
      after: [2, 3],
    });
  });

  test('a figure after a leader is a change, even if it could be a page', async () => {
    const staff = (count: number) =>
      pagesOf([
        ['Pilots .... 1', `Clerks .... ${count}`],
        bodyOf(1),
        bodyOf(2),
      ]);
    expect(await changesBetween(staff(2), staff(3))).toEqual(['2 → 3']);
  });
});
