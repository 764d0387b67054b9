import type { Page } from '@playwright/test';
import {
  setPaperAccess,
  withdrawPaper,
  withdrawVersion,
} from '@domain/documents/contracts';
import { newAnnotation } from '@domain/reader/annotations';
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
import { recuse } from '../support/decisions';
import { publishPaper } from '../support/documents';
import { addAgendaItem } from '../support/meetings';
import {
  addNote,
  boardWithPaper,
  expectPage,
  leaf,
  openBook,
  openInBook,
} from '../support/reader';
import { transact } from '../support/world';

/** The versions of which the device holds a file or any text. */
const savedVersionIds = (page: Page) =>
  page.evaluate(async () => {
    const files = await (await caches.open('downloads')).keys();
    return [
      ...new Set(files.map(({ url }) => url.split('/').pop().split('.')[0])),
    ].sort();
  });

test('a downloaded board book reads as one after an offline restart, and clearing it keeps unsent work', async ({
  device,
}) => {
  const board = await boardWithPaper();
  const { paper, version } = await publishPaper(board, {
    title: 'Strategy',
    pages: ['Grow the northern ports.'],
  });
  await addAgendaItem(board, board.meeting, { documentIds: [paper.id] });
  await transact(work =>
    work.set(
      'annotations',
      newAnnotation(
        version,
        board.auditor.id,
        1,
        { kind: 'note', x: 0.9, y: 0.1 },
        { text: 'Which ports?', shared: true },
      ),
    ),
  );
  const page = await device(board.member);
  await openBook(page);

  await page.route('**/files/*', async route => {
    const response = await route.fetch();
    const whole = await response.body();
    const body = whole.subarray(0, whole.length / 2);
    await route.fulfill({
      body,
      headers: { ...response.headers(), 'content-length': String(body.length) },
    });
  });
  await tap(page, /^Download the board book/);
  await expect(shown(page, /The file server did not answer/)).toBeVisible();
  expect(await savedVersionIds(page)).toEqual([]);
  await page.unroute('**/files/*');

  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: 1,
  });
  await tap(page, /^Download the board book/);
  await expect(shown(page, /This device is full/)).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin });

  await tap(page, /^Download the board book/);
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openBook(page);
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await tap(page, 'Start reading');
  await expectPage(page, 'Page 1 of 1');
  await expect(leaf(page)).toContainText('Max Director');
  await tap(page, 'All notes');
  await expect(button(page, /Which ports/)).toContainText('Audrey Auditor');
  await tap(page, 'Close');
  await tap(page, 'More actions');
  await tap(page, 'Read this page as text');
  await expect(shown(page, 'Grow the northern ports.')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Next page');
  await expectPage(page, 'Page 1 of 3');
  await addNote(page, 'Written on the plane');
  await tap(page, /^Budget.*Contents$/);
  await expect(button(page, /^Strategy/)).toContainText('100%');

  await page.reload();
  await openTab(page, 'More');
  await tap(page, /^Settings/);
  await tap(page, /storage/i);
  await expect(shown(page, /^2 papers · \d+ KB/)).toBeVisible();
  await tap(page, 'Remove saved papers');
  await tap(page, /^Remove$/);
  await expect(shown(page, 'No papers are saved on this device')).toBeVisible();
  await expect(shown(page, 'Written on the plane')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});

test('saved copies go on the next contact once their access has ended, and so does an open page', async ({
  device,
}) => {
  const board = await boardWithPaper();
  const { admin, member, meeting } = board;
  const publish = (title: string) =>
    publishPaper(board, { title, meetingId: meeting.id });
  const [narrowed, conflicted, kept] = await Promise.all(
    ['Audit plan', 'Supplier deal', 'Risks'].map(publish),
  );
  const item = await addAgendaItem(board, meeting, {
    documentIds: [conflicted.paper.id],
  });
  const page = await device(member);
  await openBook(page);
  await tap(page, /^Download the board book/);
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await goOffline(page);
  await tap(page, /^Audit plan/);
  await expectPage(page, 'Page 1 of 1');
  await addNote(page, 'Too late to send');
  await page.reload();
  await openTab(page, 'More');
  await tap(page, /^Settings/);
  await tap(page, /storage/i);

  await publish('Budget');
  await admin.call(withdrawVersion, { versionId: board.version.id });
  await admin.call(setPaperAccess, {
    documentId: narrowed.paper.id,
    accessCommitteeIds: [board.auditId],
    visibleToLeaders: false,
  });
  await recuse(board, member, item.id);
  expect(await savedVersionIds(page)).toHaveLength(4);
  await goOnline(page);
  await expect.poll(() => savedVersionIds(page)).toEqual([kept.version.id]);

  await expect(shown(page, 'Not accepted')).toBeVisible();
  await expect(shown(page, 'Too late to send')).toBeVisible();
  await tap(page, 'Discard');
  await expect(shown(page, 'Discard this change?')).toBeVisible();
  await tap(page, 'Discard');
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  await page.reload();
  await openInBook(page, /^Risks/);
  await admin.call(withdrawPaper, { documentId: kept.paper.id });
  await expect(shown(page, 'No longer available')).toBeVisible();
  await expect.poll(() => savedVersionIds(page)).not.toContain(kept.version.id);
  await tap(page, 'Back');
  await expect(shown(page, 'Recused')).toBeVisible();
  await expect(shown(page, 'Audit plan')).toHaveCount(0);
});
