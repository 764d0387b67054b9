import { button, expect, shown, tap, test } from '../support/browser';
import { newBoard } from '../support/world';

test('a form keeps its field and its first error in view, and asks before it is left', async ({
  device,
}) => {
  const board = await newBoard();
  const page = await device(board.admin);
  await tap(page, 'Schedule the first meeting');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring meeting');
  await page.getByLabel('End date').fill('2020-01-01');

  await test.step('a long list starts with the present choice, and a pull closes its sheet', async () => {
    await tap(page, 'Time zone');
    await expect(page.getByRole('radio').first()).toBeChecked();
    await page.getByTestId('sheet-grip').hover();
    await page.mouse.down();
    await page.mouse.move(160, 400, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('when a keyboard takes half of the screen', async () => {
    const link = page.getByRole('textbox', { name: 'Video link' });
    await link.click();
    await page.setViewportSize({ width: 390, height: 400 });
    await expect(link).toBeInViewport({ ratio: 1 });
  });

  await tap(page, 'Save and invite');
  await expect(shown(page, 'The end must be after the start.')).toBeInViewport({
    ratio: 1,
  });

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Spring meeting',
  );
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(button(page, 'Schedule the first meeting')).toBeVisible();
});
