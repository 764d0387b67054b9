import { DAY } from '@domain/time';
import { drawPdf } from '../../dev/fixtures/pdf';
import {
  button,
  expect,
  goOffline,
  goOnline,
  shown,
  tap,
  test,
} from '../support/browser';
import {
  addNote,
  boardWithPaper,
  chooseTool,
  leaf,
  openInBook,
  touch,
} from '../support/reader';

const TABLET = { viewport: { width: 1024, height: 768 } };

test('acceptance 7: a note made offline survives a restart, syncs, and appears on a second device', async ({
  device,
}) => {
  const { member } = await boardWithPaper();
  const [phone, tablet] = await Promise.all([
    device(member),
    device(member, TABLET),
  ]);
  await Promise.all([openInBook(phone), openInBook(tablet)]);

  await goOffline(phone);
  await phone.clock.setSystemTime(Date.now() + DAY);
  await addNote(phone, 'Ask about the pension deficit');
  await expect(shown(phone, '1 unsent')).toBeVisible();

  // As if the connection had dropped before the paper's list of notes arrived.
  await phone.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('/records/annotations/'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await phone.reload();
  await openInBook(phone);
  await tap(phone, 'All notes');
  await expect(button(phone, /pension deficit/)).toContainText('Unsent');

  await goOnline(phone);
  await expect(button(phone, /pension deficit/)).not.toContainText(
    /Unsent|Not accepted/,
  );
  await tap(tablet, 'All notes');
  await tap(tablet, 'Edit the note on page 1');
  const text = tablet.getByRole('textbox', { name: 'Your note' });
  await expect(text).toHaveValue('Ask about the pension deficit');

  // The phone's clock is a day ahead, which must not freeze the note.
  await text.fill('Answered by the treasurer');
  await tap(tablet, 'Save');
  await expect(shown(phone, 'Answered by the treasurer')).toBeVisible();
});

test('a highlight on a cropped, rotated page is on its word at any size, and deleting it offline deletes it everywhere', async ({
  device,
}) => {
  const { member } = await boardWithPaper(
    await drawPdf(pdf => {
      pdf
        .addPage()
        .fontSize(24)
        .text('Revenue rose', 150, 200)
        .fillColor('red')
        .text('Dividend', 300, 420);
      Object.assign(pdf.page.dictionary.data, {
        CropBox: [100, 250, 500, 750],
        Rotate: 90,
      });
    }),
  );
  const [phone, tablet] = await Promise.all([
    device(member),
    device(member, TABLET),
  ]);
  await Promise.all([openInBook(phone), openInBook(tablet)]);

  /** The middle of the one red word, found in the drawn page's own pixels. */
  const word = await leaf(phone)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data, width, height } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
      const red = [...Array(width * height).keys()].filter(
        pixel => data[pixel * 4] - data[pixel * 4 + 1] > 100,
      );
      const middle = (values: number[]) =>
        (Math.min(...values) + Math.max(...values)) / 2;
      return {
        x: middle(red.map(pixel => pixel % width)) / width,
        y: middle(red.map(pixel => pixel / width)) / height,
      };
    });
  await chooseTool(phone, 'Highlight');
  await touch(phone, word);

  for (const page of [phone, tablet]) {
    const mark = await leaf(page).getByTestId('highlight').boundingBox();
    const paper = await leaf(page).boundingBox();
    expect(
      Math.abs((mark.x + mark.width / 2 - paper.x) / paper.width - word.x),
    ).toBeLessThan(0.01);
    expect(
      Math.abs((mark.y + mark.height / 2 - paper.y) / paper.height - word.y),
    ).toBeLessThan(0.01);
  }

  await goOffline(phone);
  await touch(phone, word);
  await expect(shown(phone, 'Dividend')).toBeVisible();
  await tap(phone, 'Delete');
  await expect(shown(phone, 'Delete this annotation?')).toBeVisible();
  await tap(phone, 'Delete');
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await phone.reload();
  await goOnline(phone);
  await expect(leaf(tablet).getByTestId('highlight')).toHaveCount(0);
  await openInBook(phone);
  await tap(phone, 'All notes');
  await expect(shown(phone, 'No notes here yet')).toBeVisible();
});

test('ink is drawn, erased, undone and redone, and a note is private until shared and can be taken back', async ({
  device,
}) => {
  const { member, admin } = await boardWithPaper();
  const [author, colleague] = await Promise.all([
    device(member),
    device(admin),
  ]);
  await Promise.all([openInBook(author), openInBook(colleague)]);
  const strokes = leaf(author).getByTestId('stroke');

  await chooseTool(author, 'Draw');
  await author.getByRole('radio', { name: 'Red' }).click();
  await touch(author, { x: 0.2, y: 0.3 }, { x: 0.8, y: 0.3 });
  await touch(author, { x: 0.2, y: 0.37 }, { x: 0.8, y: 0.37 });
  await expect(strokes).toHaveCount(2);
  await chooseTool(author, 'Eraser');
  await touch(author, { x: 0.5, y: 0.2 }, { x: 0.5, y: 0.31 });
  await expect(strokes).toHaveCount(1);
  await tap(author, 'Undo');
  await expect(strokes).toHaveCount(2);
  await tap(author, 'Redo');
  await expect(strokes).toHaveCount(1);

  await tap(author, 'Next page');
  await tap(author, 'All notes');
  await tap(author, 'New note on page 2');
  await author
    .getByRole('textbox', { name: 'Your note' })
    .fill('Is this figure audited?');
  await author.getByRole('switch', { name: 'Share with the board' }).click();
  await tap(author, 'Save');

  await tap(colleague, 'All notes');
  await expect(button(colleague, /figure audited/)).toContainText(
    'Max Director',
  );
  await expect(shown(colleague, /^Drawing/)).toHaveCount(0);
  await tap(colleague, /figure audited/);
  await expect(leaf(colleague)).toHaveAccessibleName('Page 2 of 3');
  await expect(leaf(colleague).getByTestId('pin')).toHaveCount(1);

  await tap(author, 'All notes');
  await tap(author, 'Edit the note on page 2');
  await author.getByRole('switch', { name: 'Share with the board' }).click();
  await tap(author, 'Save');
  await expect(leaf(colleague).getByTestId('pin')).toHaveCount(0);
});
