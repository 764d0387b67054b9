import accounts from '../../dev/accounts.json';
import { HOST } from '../../dev/addresses';
import {
  button,
  expect,
  goOffline,
  goOnline,
  openTab,
  shown,
  signIn,
  tap,
  test,
} from '../support/browser';
import { appUrl } from '../support/chromium';
import { anotherCodeThan, codeMailedTo } from '../support/people';
import { field, providerPage, signOn } from '../support/signOn';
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

test('a wrong password and an unreachable service each say so, and a retry works', async ({
  device,
}) => {
  const page = await device({
    ...accounts.newcomer,
    password: 'not the password',
  });
  await expect(shown(page, 'Incorrect credentials')).toBeVisible();
  await goOffline(page);
  await signIn(page, accounts.newcomer);
  await expect(shown(page, "Can't reach sign-in, retry")).toBeVisible();
  await goOnline(page);
  await tap(page, /^Sign in$/);
  await expect(shown(page, 'Your boards')).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({
  device,
}) => {
  const { member } = await newBoard();
  const page = await device();
  await field(page, 'Email').fill(member.email.toUpperCase());
  await tap(page, 'Forgot password?');
  const code = await codeMailedTo(member.email, () =>
    tap(page, 'Send the code'),
  );
  await field(page, 'Code').fill(anotherCodeThan(code));
  await field(page, 'New password').fill('a long enough password');
  await tap(page, 'Save and sign in');
  await expect(shown(page, /That code is wrong/)).toBeVisible();
  await field(page, 'Code').fill(`Your code: ${code}`);
  await tap(page, 'Save and sign in');
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('single sign-on leads to the password’s account once the password has vouched for it', async ({
  device,
}) => {
  const { member } = await newBoard();
  const first = await device();
  await tap(first, 'Use single sign-on');
  await providerPage(first).getByRole('button', { name: 'Cancel' }).click();
  await expect(shown(first, /did not let you in/)).toBeVisible();
  await tap(first, 'Use single sign-on');
  await signOn(first, member.email);
  await expect(shown(first, /already has an account/)).toBeVisible();
  await signIn(first, member);
  await expect(shown(first, 'Single sign-on is connected')).toBeVisible();

  const second = await device();
  await second.goto(appUrl.replace(HOST, 'localhost'));
  await tap(second, 'Use single sign-on');
  await signOn(second, member.email);
  await openTab(second, 'More');
  await expect(shown(second, member.fullName)).toBeVisible();
});
