import type { Page } from '@playwright/test';
import { newAnnotation } from '@domain/reader/annotations';
import { plainPdf } from '../../dev/fixtures/pdf';
import { highlightOfPhrase, storedPages } from '../../dev/fixtures/reader';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  shown,
  tap,
  test,
} from '../support/browser';
import { chooseFiles, publishPaper } from '../support/documents';
import { boardWithPaper, expectPage, leaf } from '../support/reader';
import { database, transact } from '../support/world';

const CRANES = 'The crane lease at the Comité quay runs for ten more years.';
const FIRST = [
  `${CRANES}\nA special dividend is planned.`,
  'The dues will rise by 4% in May.',
];
const SECOND = [
  'Foreword from the chair.',
  CRANES,
  'The dues will not rise by 5% in May.',
];

async function openPapers(page: Page) {
  await openTab(page, 'Documents');
  await tap(page, 'Board papers');
}

test('acceptance 6: the same title makes version 2, and its differences are highlighted', async ({
  device,
}) => {
  const board = await boardWithPaper(FIRST);
  const admin = await device(board.admin);
  await openTab(admin, 'Documents');
  await tap(admin, /^Upload$/);
  await chooseFiles(admin, { 'Budget.pdf': await plainPdf(SECOND) });
  await expect(shown(admin, 'This becomes version 2')).toBeVisible();
  await tap(admin, 'Publish');

  const page = await device(board.member);
  await openPapers(page);
  await tap(page, /^Budget.*Version 2/);
  await expectPage(page, 'Page 1 of 3');
  await tap(page, 'More actions');
  await tap(page, 'Compare');
  const added = page.getByTestId('column-after').getByTestId('added');
  const removed = page.getByTestId('column-before').getByTestId('removed');
  await expect(added).toHaveText(['Foreword from the chair.', 'not', '5%']);
  await expect(removed).toHaveText(['A special dividend is planned.', '4%']);
  await expect(added.first()).toHaveCSS('color', 'rgb(15, 112, 52)');
  await expect(removed.first()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );

  await expect(shown(page, '3 changes')).toBeVisible();
  await tap(page, 'Previous change');
  await expect(shown(page, 'Change 3 of 3')).toBeVisible();
  await tap(page, 'Show in one column');
  await tap(page, /^Changed/);
  await expectPage(page, 'Page 3 of 3');
  await expect(leaf(page).getByTestId('current-hit')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openPapers(page);
  await tap(page, 'Details of Budget');
  await tap(page, 'Compare');
  await expect(page.getByTestId('column-both').last()).toHaveText(
    'The dues will not rise by 4% 5% in May.',
  );

  await goOnline(page);
  await publishPaper(board, { title: 'Budget', pages: [''] });
  await expect(shown(page, 'Text not available for comparison.')).toBeVisible();
  await tap(page, 'Later version: Version 3');
  await page.getByRole('radio', { name: 'Version 2' }).click();
  await expect(shown(page, '3 changes')).toBeVisible();
});

test('notes follow a new version once, and one whose passage went is listed', async ({
  device,
}) => {
  const board = await boardWithPaper(FIRST);
  const { member, version } = board;
  const text = await storedPages(version);
  await transact(async work => {
    for (const phrase of ['crane lease', 'special dividend']) {
      const { page, geometry, quote } = highlightOfPhrase(text, phrase);
      const details = { quote, text: `Ask about the ${phrase}`, updatedAt: 9 };
      work.set(
        'annotations',
        newAnnotation(version, member.id, page, geometry, details),
      );
    }
  });
  const phone = await device(member);
  await openPapers(phone);
  await tap(phone, /^Budget.*Version 1/);
  await expectPage(phone, 'Page 1 of 2');
  await tap(phone, 'Back');

  const next = await publishPaper(board, { title: 'Budget', pages: SECOND });
  const tablet = await device(member);
  await openPapers(tablet);
  await tap(phone, /^Budget.*Version 2/);
  await expect(button(phone, 'What changed')).toBeVisible();
  await tap(tablet, /^Budget.*Version 2/);
  for (const page of [phone, tablet]) {
    await expect(button(page, '1 note not placed')).toBeVisible();
    await tap(page, 'Next page');
    await expect(leaf(page).getByTestId('highlight')).toHaveCount(1);
  }
  await expect
    .poll(() =>
      database.list('annotations', {
        where: [['versionId', '==', next.version.id]],
      }),
    )
    .toMatchObject([{ page: 2, quote: 'crane lease' }]);

  await tap(phone, 'What changed');
  await expect(shown(phone, '3 changes')).toBeVisible();
  await tap(tablet, '1 note not placed');
  await tap(tablet, /Version 1.*Ask about the special dividend/);
  await expectPage(tablet, 'Page 1 of 2');
  await expect(leaf(tablet).getByTestId('highlight')).toHaveCount(2);
});

test('search says what it left out, fetches a meeting or folder, and works offline', async ({
  device,
}) => {
  const board = await boardWithPaper(SECOND);
  await publishPaper(board, {
    title: 'Comité report',
    pages: ['The comite met.'],
  });
  await publishPaper(board, {
    title: 'Comité secrets',
    pages: [CRANES],
    accessCommitteeIds: [board.auditId],
  });
  const page = await device(board.member);
  async function search(typed: string) {
    await openTab(page, 'Documents');
    await tap(page, /^Search$/);
    await page
      .getByRole('textbox', { name: 'Search papers and notes' })
      .fill(typed);
  }

  await search('COMITE');
  await expect(button(page, /^Comité report/)).toBeVisible();
  await expect(
    shown(page, 'The text of 2 papers was not searched.'),
  ).toBeVisible();
  await tap(page, 'Include a meeting');
  await page.getByRole('radio', { name: 'Board meeting' }).click();
  await expect(
    shown(page, 'The text of 1 paper was not searched.'),
  ).toBeVisible();
  await tap(page, 'Include a folder');
  await page.getByRole('radio', { name: 'Board papers' }).click();
  await expect(button(page, /The comite met/)).toBeVisible();
  await expect(page.getByText(/secrets|not searched/)).toHaveCount(0);
  await tap(page, /^Page 2.*Comité quay/);
  await expectPage(page, 'Page 2 of 3');

  await goOffline(page);
  await page.reload();
  await search('crane lease');
  await tap(page, /^Page 2.*crane lease/);
  await expect(leaf(page).getByTestId('current-hit')).toBeVisible();
  await page.getByRole('textbox', { name: 'Find in this paper' }).fill('the');
  await expect(shown(page, '2 of 4')).toBeVisible();
  await tap(page, 'Previous match');
  await expectPage(page, 'Page 1 of 3');
});
