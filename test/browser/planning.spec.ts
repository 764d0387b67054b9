import { readFile } from 'node:fs/promises';
import { DAY, HOUR } from '@domain/time';
import {
  button,
  expect,
  goOffline,
  openTab,
  shown,
  tap,
  test,
} from '../support/browser';
import { daysFromToday, newActionItem } from '../support/actionItems';
import { scheduleMeeting, setRsvp } from '../support/meetings';
import { newBoard } from '../support/world';

const field = (page, name) => page.getByLabel(name, { exact: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const card = (page, title) => button(page, new RegExp(`^${title}`));

test('acceptance 4: a yes with no plan is flagged, until a plan whose hotel dates read the same everywhere', async ({
  device,
}) => {
  const board = await newBoard();
  const meeting = await scheduleMeeting(board, {
    startAt: Date.now() + 2 * DAY,
  });
  await setRsvp(board, meeting, board.member, 'yes');
  const [admin, member] = await Promise.all([
    device(board.admin, { timezoneId: 'Pacific/Honolulu' }),
    device(board.member, { timezoneId: 'Pacific/Auckland' }),
  ]);

  await expect(shown(admin, '2 of 3 steps done')).toBeVisible();
  await admin.getByTestId('next-meeting').click();
  await tap(admin, /^Travel roster/);
  const traveller = admin.getByTestId(`traveller-${board.member.id}`);
  await expect(traveller).toContainText('no travel');
  await expect(shown(admin, /^no travel$/)).toHaveCount(1);

  await member.getByTestId('next-meeting').click();
  await tap(member, /^Add travel details/);
  await choose(member, 'Rail');
  for (const [name, value] of Object.entries({
    'Arrival date': '2040-06-01',
    'Arrival time': '09:00',
    'Departure date': '2040-05-31',
    'Departure time': '17:00',
    Carrier: '=Coastal',
    'Hotel name': 'The Alder',
    'Check-in': '2040-06-01',
    'Check-out': '2040-06-02',
  }))
    await field(member, name).fill(value);
  await tap(member, 'Save');
  await expect(member.getByTestId('field-departAt')).toContainText(
    'Departure must be on or after arrival.',
  );
  await field(member, 'Departure date').fill('2040-06-02');
  await tap(member, 'Save');

  await expect(button(member, /^By rail/)).toContainText('Check-in 1 Jun 2040');
  await expect(traveller).toContainText('Check-in 1 Jun 2040');
  await expect(traveller).toContainText('arrives after the start');
  await expect(traveller).not.toContainText('no travel');

  const [download] = await Promise.all([
    admin.waitForEvent('download'),
    tap(admin, 'Share as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Rail,"'=Coastal",,The Alder,2040-06-01,2040-06-02`,
  );

  await tap(member, /^By rail/);
  await tap(member, 'Remove travel details');
  await tap(member, /^Remove$/);
  await expect(traveller).toContainText('no travel');
  await tap(member, 'I need no travel');
  await expect(traveller).toContainText('No travel needed');
});

test('acceptance 10: an open item due yesterday is overdue, until its owner marks it done', async ({
  device,
}) => {
  const board = await newBoard();
  await Promise.all([
    scheduleMeeting(board, {
      title: 'Fraud inquiry',
      committeeId: board.auditId,
    }),
    newActionItem(board, {
      title: 'Sign the accounts',
      dueDate: daysFromToday(0),
    }),
    newActionItem(board, {
      title: 'Brief the auditors',
      dueDate: daysFromToday(-3),
      ownerUserId: board.auditor.id,
    }),
  ]);
  const [admin, member] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);

  await openTab(admin, 'Action items');
  await tap(admin, 'New action item');
  await field(admin, 'Title').fill('Send the ledger');
  await tap(admin, /^Owner/);
  await choose(admin, 'Max Director');
  await field(admin, 'Due date').fill(daysFromToday(-1));
  await tap(admin, /^Source meeting/);
  await choose(admin, 'Fraud inquiry');
  await tap(admin, /^Assign$/);
  await choose(admin, 'Overdue 2');
  await expect(card(admin, 'Send the ledger')).toContainText(
    /Max Director.*Fraud inquiry.*Open/,
  );

  await openTab(member, 'Action items');
  await expect(member.getByRole('radio')).toHaveText([/^Mine/, /^Overdue/]);
  await expect(card(member, 'Sign the accounts')).toContainText('Due today');
  await choose(member, 'Overdue');
  await expect(card(member, '(Send|Sign|Brief) the')).toHaveText([
    /^Send the ledger/,
  ]);
  await card(member, 'Send the ledger').click();
  await tap(member, 'Start');
  await expect(card(admin, 'Send the ledger')).toContainText('In progress');
  await expect(member.getByText('Fraud inquiry')).toHaveCount(0);
  await tap(member, /^Mark done$/);
  await expect(card(admin, 'Send the ledger')).toHaveCount(0);
  await tap(member, 'Reopen');

  await field(admin, 'Search action items').fill('MAX');
  await expect(card(admin, '(Send|Sign|Brief) the')).toHaveText([
    /^Send the ledger/,
  ]);
  await card(admin, 'Send the ledger').click();
  await tap(admin, 'Cancel this item');
  await tap(admin, 'Cancel item');
  await expect(shown(member, /^Cancelled$/)).toBeVisible();
  await expect(button(member, /^Reopen$/)).toHaveCount(0);
});

test('Home shows what is next, also offline, and All my boards marks a clash', async ({
  device,
}) => {
  const [alder, birch] = await Promise.all([
    newBoard(),
    newBoard({ name: 'Birch Trust' }),
  ]);
  const person = await birch.seat(alder.member);
  const startAt = Date.now() + 5 * DAY;
  await Promise.all([
    scheduleMeeting(alder, { title: 'Budget meeting', startAt }),
    scheduleMeeting(alder, {
      title: 'Never ended',
      startAt: Date.now() - 30 * DAY,
    }),
    scheduleMeeting(birch, {
      title: 'Grants meeting',
      startAt: startAt + HOUR,
    }),
    newActionItem(alder, {
      title: 'Read the budget',
      dueDate: daysFromToday(14),
    }),
    newActionItem(alder, {
      title: 'Read the strategy',
      dueDate: daysFromToday(15),
    }),
  ]);
  const page = await device(person);

  await tap(page, /^All my boards/);
  await expect(card(page, 'Budget meeting')).toContainText(
    'Overlaps Grants meeting (Birch Trust)',
  );
  await card(page, 'Read the strategy').click();
  await expect(button(page, /^Mark done$/)).toBeVisible();
  await tap(page, 'Back');

  const showsHome = async () => {
    await expect(page.getByTestId('next-meeting')).toContainText(
      'Budget meeting',
    );
    await expect(button(page, /^Will you attend/)).toContainText(
      'Budget meeting',
    );
    await expect(card(page, 'Read the')).toHaveText([/^Read the budget/]);
    await expect(button(page, '2 Open actions')).toBeVisible();
  };
  await showsHome();
  await goOffline(page);
  await page.reload();
  await showsHome();
  await tap(page, 'Mark done: Read the budget');
  await expect(
    shown(page, 'You are offline. Reconnect to make this change.'),
  ).toBeVisible();
});
