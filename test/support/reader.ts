import type { Page } from '@playwright/test';
import { expect, tap } from './browser';
import { publishPaper } from './documents';
import { scheduleMeeting } from './meetings';
import { newBoard } from './world';

export const numberedPages = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `This is page ${index + 1} of the paper for the board.`,
  );

/** A new board whose next meeting has one paper, "Budget". */
export async function boardWithPaper(
  pages: string[] | Uint8Array = numberedPages(3),
) {
  const board = await newBoard();
  const meeting = await scheduleMeeting(board, {});
  return {
    ...board,
    meeting,
    ...(await publishPaper(board, {
      title: 'Budget',
      pages,
      meetingId: meeting.id,
    })),
  };
}

/** The page that is being read. */
export const leaf = (page: Page) =>
  page.getByRole('img', { name: /^Page \d+ of/ });

/** Waits until that page is drawn and has slid into place. */
export async function expectPage(page: Page, name: string | RegExp) {
  await expect(leaf(page)).toHaveAccessibleName(name);
  await expect(leaf(page)).toHaveAttribute('aria-busy', 'false');
  await expect
    .poll(async () => (await leaf(page).locator('..').boundingBox())?.x)
    .toBe(0);
}

/** From Home. */
export async function openBook(page: Page) {
  await page.getByTestId('next-meeting').getByRole('button').first().click();
  await tap(page, /^Board book/);
}

/** From Home. */
export async function openInBook(
  page: Page,
  title: string | RegExp = /^Budget/,
) {
  await openBook(page);
  await tap(page, title);
  await expectPage(page, /^Page/);
}

export const chooseTool = (page: Page, name: string) =>
  page.getByRole('switch', { name }).click();

/** Presses at the first of these page coordinates, and lifts at the last. */
export async function touch(page: Page, ...points: { x: number; y: number }[]) {
  const box = await leaf(page).boundingBox();
  if (!box) throw new Error('No page is shown');
  const [first, ...rest] = points.map(
    ({ x, y }) => [box.x + x * box.width, box.y + y * box.height] as const,
  );
  await page.mouse.move(...first);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 6 });
  await page.mouse.up();
}

export async function addNote(page: Page, text: string) {
  await chooseTool(page, 'Add a note');
  await touch(page, { x: 0.5, y: 0.5 });
  await page.getByRole('textbox', { name: 'Your note' }).fill(text);
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
