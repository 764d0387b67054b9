import { changeListOf } from '../../../dev/inspect/changeList';
import { changesBetween, compared } from '../../support/compare/compared';
import { prose } from '../../support/compare/prose';

test.each([
  ['a reflowed line', 'pay the\nfee now', 'pay\nthe fee now'],
  ['a broken word', 'an exam-\nple here', 'an example here'],
  ['a break at a hyphen', 'a well-\nknown risk', 'a well-known risk'],
  ['two different breaks', 'self-\ngoverning', 'self-govern-\ning'],
  ['a break before a capital', 'Ms Mc-\nKay', 'Ms McKay'],
  ['a suspended hyphen', 'pre-\nand post-tax', 'pre- and post-tax'],
  ['a broken range', 'years 2026-\n2030', 'years 2026-2030'],
  ['a break at a slash or dash', 'and/\nor this—\nthat', 'and/or this—that'],
  ['a ligature', 'the ﬁnal oﬃce', 'the final office'],
  ['a typeset quotation mark', 'the “board’s”', 'the "board\'s"'],
  ['a composed accent', 'cafe\u0301 open', 'café open'],
  ['a typeset minus', 'net −4', 'net -4'],
  ['a longer leader', 'Fees ...... 120', 'Fees . . . . . . . . 120'],
  [
    'reflowed Chinese',
    '董事会批准\n了2027年预算',
    '董事会\n批准了 2027 年预算',
  ],
  ['Arabic letter forms', 'ﺍﻟﻤﺠﻠﺲ', 'المجلس'],
])('%s is no change', async (_, before, after) => {
  expect(await changesBetween(before, after)).toEqual([]);
  expect(await changesBetween(after, before)).toEqual([]);
});

test.each([
  ['we will pay', 'we will not pay', '→ not'],
  ['net 4.2 m', 'net -4.2 m', '4.2 → -4.2'],
  ['net 250 m', 'net (250) m', '250 → (250)'],
  ['fee 1,000 due', 'fee 1.000 due', '1,000 → 1.000'],
  ['pay 10-\n20 each', 'pay 1020 each', '10-20 → 1020'],
  ['net -\n5 now', 'net 5 now', '- →'],
  ['net 500-\nnext', 'net 500\nnext', '500-next → 500 next'],
  ['rows 1\n2 end', 'rows 12 end', '1 2 → 12'],
  ['rows 1, 200 end', 'rows 1,200 end', '1, 200 → 1,200'],
  ['area 10² m', 'area 102 m', '10² → 102'],
  ['he will re-sign', 'he will resign', 're-sign → resign'],
  ['to non-\nEU firms', 'to all firms', 'non-EU → all'],
  ['is not\nable', 'is notable', 'not able → notable'],
  ['the board', 'the Board', 'board → Board'],
  ['Rate ...... .5', 'Rate ...... 5', '.5 → 5'],
  ['董事会批准了预算', '董事会未批准了预算', '→ 未'],
  ['收入为1,200万元', '收入为1,300万元', '1,200 → 1,300'],
  ['คณะกรรมการอนุมัติ', 'คณะกรรมการไม่อนุมัติ', '→ ไม่'],
  ['وافق المجلس على 47', 'رفض المجلس على 47', 'وافق → رفض'],
])('%j to %j is a change', async (before, after, change) => {
  expect(await changesBetween(before, after)).toEqual([change]);
});

test('an added sentence is marked from its own start', async () => {
  expect(
    await changesBetween(
      'We met. The board noted the report.',
      'We met. The board refused the loan. The board noted the report.',
    ),
  ).toEqual(['→ The board refused the loan.']);
});

test('a moved section is a move, and an edit inside it still shows', async () => {
  const [first, second] = [prose(1, 900), prose(2, 900)];
  const section = (fee: string) =>
    `Moorings ${prose(3, 60)} ${fee} ${prose(4, 60)} ends.`;
  const { changes, moves } = changeListOf(
    await compared(
      [section('£40'), first, second].join('\n'),
      [first, section('£90'), second].join('\n'),
    ),
  );
  expect(changes).toEqual([{ removed: '£40', added: '£90' }]);
  expect(moves).toEqual([{ text: section('£90'), fromPage: 1, toPage: 3 }]);
});

test('a paper that a book holds twice still aligns', async () => {
  const paper = (fee: string) => `${prose(5, 3000)} ${fee} ${prose(6, 3000)}`;
  expect(
    await changesBetween(
      `Old ${paper('£40')}\n${paper('£40')} old`,
      `New ${paper('£40')}\n${paper('£90')} new`,
    ),
  ).toEqual(['Old → New', '£40 → £90', 'old → new']);
});
