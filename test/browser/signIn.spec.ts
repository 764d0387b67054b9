import accounts from '../../dev/accounts.json';
import {
  button,
  expect,
  goOffline,
  openTab,
  shown,
  tap,
  test,
} from '../support/browser';
import { newBoard } from '../support/world';

test('acceptance 1: the switcher lists both boards with the right roles', async ({
  device,
}) => {
  const page = await device(accounts.admin);
  await expect(button(page, /Halden Ports Board/)).toContainText(
    'Administrator',
  );
  await expect(button(page, /Brightwater Trustees/)).toContainText('Member');
  await tap(page, /Halden Ports Board/);
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('acceptance 11: a new user with no boards is told whom to ask', async ({
  device,
}) => {
  const page = await device(accounts.newcomer);
  await expect(
    shown(
      page,
      'You are not on any board yet. Ask your secretary for an invite.',
    ),
  ).toBeVisible();
});

test('with one board the switcher is skipped, and the session survives an offline restart', async ({
  device,
}) => {
  const { member, name } = await newBoard();
  const page = await device(member);
  await openTab(page, 'Meetings');
  await expect(button(page, `${name}, switch board`)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Meetings');
  await expect(button(page, `${name}, switch board`)).toBeVisible();
  await expect(shown(page, /You are offline/)).toBeVisible();
});
