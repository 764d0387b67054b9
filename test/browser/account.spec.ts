import { announce, noticesOf } from '../support/account';
import { newActionItem } from '../support/actionItems';
import { button, expect, openTab, shown, tap, test } from '../support/browser';
import { scheduleMeeting } from '../support/meetings';
import { PORTRAIT } from '../support/pictures';
import { database, newBoard } from '../support/world';

async function openFromMore(page, ...rows) {
  await openTab(page, 'More');
  for (const row of rows) await tap(page, new RegExp(`^${row}`));
}

const savedKeysOf = (page, person) =>
  page.evaluate(
    id => Object.keys(localStorage).filter(key => key.startsWith(id)),
    person.id,
  );

test('a director edits their profile and choices, and signs a lost phone out', async ({
  device,
}) => {
  const { member } = await newBoard();
  const page = await device(member);
  await openFromMore(page, 'Settings', 'Profile');

  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add a photo');
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: PORTRAIT });
  await expect(shown(page, 'Photo saved')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toBeAttached();

  const phone = page.getByRole('textbox', { name: 'Phone' });
  await phone.fill('ask my office');
  await tap(page, 'Save');
  await expect(shown(page, /Enter a phone number/)).toBeVisible();
  await phone.fill('+44 20 7946 0001');
  await page.getByRole('switch', { name: 'Show in the directory' }).click();
  await tap(page, 'Save');

  await tap(page, /^Notification choices/);
  await expect(shown(page, /Alerts are off on this device/)).toBeVisible();
  await page
    .getByRole('group', { name: 'Email' })
    .getByRole('switch', { name: 'Surveys' })
    .click();
  await tap(page, 'Save');
  await expect(button(page, /^Sign out other devices/)).toBeVisible();
  expect(await database.get('users', member.id)).toMatchObject({
    phone: '+44 20 7946 0001',
    contactVisible: true,
  });
  expect(await database.get('settings', member.id)).toMatchObject({
    mutedMail: ['surveys'],
    mutedAlerts: [],
  });

  // Unlike Firebase, its emulator dates a refreshed token from the latest sign-in, so the lost phone's is that.
  const lost = await device(member);
  await openTab(lost, 'More');
  expect(await savedKeysOf(lost, member)).not.toEqual([]);
  await tap(page, /^Sign out other devices/);
  await tap(page, 'Sign them out');
  await expect(lost.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect.poll(() => savedKeysOf(lost, member)).toEqual([]);
  await expect(shown(page, 'Your other devices are signed out')).toBeVisible();
});

test('badges work with alerts refused, and a notice is read once its subject opens', async ({
  device,
}) => {
  const board = await newBoard();
  await scheduleMeeting(board, { title: 'Spring meeting' });
  await newActionItem(board, { title: 'Call the bank' });
  const page = await device(board.member);
  const tab = name => page.getByRole('tab', { name, exact: true });
  await expect(tab('Meetings, 1 unread')).toBeVisible();

  await tab('Action items, 1 unread').click();
  await tap(page, /^Call the bank/);
  await tap(page, 'Back');
  await expect(tab('Action items')).toBeVisible();

  await Promise.all(Array.from({ length: 11 }, () => announce(board)));
  await openFromMore(page, 'Notifications 9\\+ new');
  await button(page, /Away day/)
    .first()
    .click();
  await expect(shown(page, 'Bring boots.').first()).toBeVisible();
  const unread = async () =>
    (await noticesOf(board.member))
      .filter(({ read }) => !read)
      .map(({ linkType }) => linkType);
  await expect.poll(unread).toEqual(['meeting']);

  await tap(page, 'Back');
  await tap(page, 'Mark all read');
  await expect.poll(unread).toEqual([]);
});

test('the last administrator filters the audit log, names a successor and is deleted', async ({
  device,
}) => {
  const board = await newBoard();
  await scheduleMeeting(board, { title: 'Spring meeting' });
  await announce(board);
  const page = await device(board.admin);
  await openFromMore(page, 'Audit log');
  await expect(shown(page, /^By Ada Secretary at/)).toHaveCount(2);

  async function filterBy(area, person) {
    await tap(page, /^Filter/);
    await page.getByRole('radio', { name: area }).click();
    await tap(page, /^Changed by/);
    await page.getByRole('radio', { name: person }).click();
    await tap(page, 'Show changes');
  }
  await filterBy('Announcements', 'Anyone');
  await expect(shown(page, 'Posted an announcement')).toBeVisible();
  await expect(shown(page, 'Spring meeting')).toHaveCount(0);
  await filterBy('Announcements', 'Max Director');
  await expect(shown(page, 'No changes match this filter')).toBeVisible();
  await filterBy('All areas', 'Ada Secretary');
  await expect(shown(page, 'Spring meeting')).toBeVisible();

  await tap(page, 'Back');
  await openFromMore(page, 'Settings', 'Request data deletion');
  await expect(
    shown(page, /Recorded votes and approved minutes/),
  ).toBeVisible();
  await expect(button(page, 'Delete my data')).toBeDisabled();
  await tap(page, /You are its only administrator/);
  await page.getByRole('radio', { name: 'Max Director' }).click();
  await tap(page, 'Make administrator');
  await tap(page, 'Delete my data');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete my data' })
    .click();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
  await expect
    .poll(() => database.get('deletionRequests', board.admin.id))
    .toMatchObject({ status: 'done' });
  expect(await savedKeysOf(page, board.admin)).toEqual([]);
});
