import { formatInstant } from '@domain/time';
import { storeReading } from '../../dev/fixtures/reader';
import { button, expect, openTab, shown, tap, test } from '../support/browser';
import { publishPaper } from '../support/documents';
import {
  boardWithPaper,
  expectPage,
  leaf,
  numberedPages,
  openInBook,
  touch,
} from '../support/reader';
import { database, transact } from '../support/world';

const eventsOf = (person: { id: string }) =>
  database.list('viewEvents', { where: [['userId', '==', person.id]] });

test('acceptance 8: a member who views 5 of 10 pages shows as 50% read, with the time', async ({
  device,
}) => {
  const board = await boardWithPaper(numberedPages(10));
  const [reader, secretary] = await Promise.all([
    device(board.member),
    device(board.admin),
  ]);
  await openTab(secretary, 'More');
  await tap(secretary, /^Engagement/);
  await tap(secretary, /^Budget/);
  const row = (name: string) =>
    secretary.getByTestId('reader').filter({ hasText: name });
  await expect(row('Max Director')).toContainText('Not opened');

  // A page that is drawn ahead of the reader is not a page read.
  await openInBook(reader);
  await expect(leaf(reader)).toContainText(/Max Director · \d+ \w+ \d{4}/);
  await expect(reader.locator('canvas')).toHaveCount(2);
  await tap(reader, 'Back');
  await expect(row('Max Director')).toContainText('10% read');

  await tap(reader, 'Continue reading');
  await expectPage(reader, 'Page 1 of 10');
  for (const page of [2, 3, 4, 5]) {
    await tap(reader, 'Next page');
    await expectPage(reader, `Page ${page} of 10`);
  }
  await tap(reader, 'More actions');
  await tap(reader, 'My reading');
  await expect(reader.getByTestId('reader')).toHaveText([
    /Max Director.*50% read/,
  ]);
  await expect(row('Max Director')).toContainText(/50% read.*Pages 1–5 of 10/);
  const openedAt = Math.max(
    ...(await eventsOf(board.member)).map(event => event.openedAt),
  );
  await expect(row('Max Director')).toContainText(
    `Last opened ${formatInstant(openedAt, 'dateTime', 'Europe/London')}`,
  );

  const { version } = await publishPaper(board, {
    title: 'Budget',
    meetingId: board.meeting.id,
  });
  await transact(work =>
    storeReading(work, board.admin.id, version, 1, work.now),
  );
  await expect(row('Ada Secretary')).toContainText('100% read');
  await expect(row('Max Director')).toContainText('Read an earlier version');
  await tap(secretary, 'Back');
  await tap(secretary, board.meeting.title);
  await expect(button(secretary, /Max Director/)).toContainText(
    'Read an earlier version of 1 paper',
  );
  await expect(button(secretary, /Audrey Auditor/)).toContainText(
    '1 paper not opened',
  );
  await tap(secretary, 'Remind 2 people');
  await tap(secretary, 'Send reminder');
  await expect(shown(secretary, 'Reminder sent')).toBeVisible();
});

test('pages are swiped, zoomed, scrubbed and gone to, and the reading survives the background and a kill', async ({
  device,
}) => {
  const { member } = await boardWithPaper(numberedPages(10));
  const page = await device(member, { hasTouch: true });
  await openInBook(page);
  await touch(page, { x: 0.8, y: 0.5 }, { x: 0.2, y: 0.5 });
  await expectPage(page, 'Page 2 of 10');

  const { width } = await leaf(page).boundingBox();
  const zoom = expect.poll(
    async () => (await leaf(page).boundingBox()).width / width,
  );
  const screen = await page.context().newCDPSession(page);
  for (let reach = 30; reach <= 120; reach += 10)
    await screen.send('Input.dispatchTouchEvent', {
      type: reach === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195 - reach, y: 400 },
        { x: 195 + reach, y: 400 },
      ],
    });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await zoom.toBeGreaterThan(1.5);
  await expect(leaf(page).locator('canvas')).toHaveCount(2);
  await page.mouse.dblclick(195, 400);
  await zoom.toBeCloseTo(1);
  await tap(page, 'Zoom in');
  await zoom.toBeCloseTo(1.5);

  const scrubber = page.getByRole('slider');
  await scrubber.dragTo(button(page, 'Next page'), { steps: 5 });
  await expectPage(page, 'Page 10 of 10');
  const pagesRead = expect.poll(async () =>
    (await eventsOf(member)).map(event => event.pagesViewed.join()).sort(),
  );
  const setVisibility = (state: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await pagesRead.toEqual(['1,2,10']);
  await setVisibility('visible');

  await tap(page, /go to page$/);
  await page.getByRole('textbox', { name: 'Page number' }).fill('11');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Enter a whole number from 1 to 10.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Page number' }).fill(' 7 ');
  await page.keyboard.press('Enter');
  await expectPage(page, 'Page 7 of 10');
  await page.reload();
  await pagesRead.toEqual(['1,2,10', '7,10']);
  await expect(page.getByTestId('next-meeting')).toContainText('40% read');
  await openInBook(page);
  await expectPage(page, 'Page 7 of 10');
});
