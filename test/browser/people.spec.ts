import { newId } from '@domain/ids';
import accounts from '../../dev/accounts.json';
import {
  button,
  expect,
  openTab,
  shown,
  signIn,
  tap,
  test,
} from '../support/browser';
import { publishPaper } from '../support/documents';
import {
  boardCreate,
  codeMailedTo,
  invited,
  newAddress,
} from '../support/people';
import { expectPage, leaf } from '../support/reader';
import { field, signOn } from '../support/signOn';
import { database, newBoard } from '../support/world';

async function openFromMore(page, name) {
  await openTab(page, 'More');
  await tap(page, name);
}

async function enterCode(page, { email, code }) {
  await tap(page, 'I have an invitation');
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Email').fill(email);
  await field(page, 'Code').fill(code);
  await tap(page, 'Continue');
}

const savedOn = page => page.evaluate(() => JSON.stringify(localStorage));

test('from board:create to a director who joins by single sign-on and is removed while reading', async ({
  device,
}) => {
  test.slow();
  const name = `Rowan ${newId()}`;
  const [secretary, director] = [newAddress('sue'), newAddress('ann')];
  const firstCode = await codeMailedTo(secretary, () =>
    boardCreate(
      '--board',
      name,
      '--company',
      'Rowan plc',
      '--time-zone',
      'Europe/London',
      '--admin',
      secretary,
    ),
  );
  const office = await device();
  await enterCode(office, { email: secretary, code: firstCode });
  await field(office, 'Full name').fill('Sue Rowan');
  await field(office, 'Choose a password').fill('a long enough password');
  await tap(office, 'Join the board');

  await openFromMore(office, 'Members');
  await tap(office, 'Invite people');
  await field(office, 'Email addresses').fill(
    `Lee, Ann < ${director.toUpperCase()} >; ${director}`,
  );
  await expect(office.getByTestId('invitees')).toContainText(
    `Ann Lee${director}`,
  );
  const code = await codeMailedTo(director, () =>
    tap(office, 'Send invitation'),
  );
  await expect(button(office, director)).toBeVisible();

  const phone = await device();
  await enterCode(phone, { email: director, code });
  await expect(field(phone, 'Full name')).toHaveValue('Ann Lee');
  await tap(phone, 'Use single sign-on');
  await signOn(phone, director);

  const [board] = await database.list('boards', {
    where: [['name', '==', name]],
  });
  const [user] = await database.list('users', {
    where: [['email', '==', secretary]],
  });
  await publishPaper(
    {
      boardId: board.id,
      admin: { identity: { userId: user.id, authTime: 0 } },
    },
    { title: 'Merger terms' },
  );
  await openTab(phone, 'Documents');
  await tap(phone, /^Merger terms/);
  await expectPage(phone, 'Page 1 of 1');
  await expect.poll(() => savedOn(phone)).toContain('Merger terms');

  await office.getByRole('radio', { name: 'On the board' }).click();
  await tap(office, /Ann Lee/);
  await tap(office, 'Remove from board');
  await tap(office, /^Remove$/);
  await expect(shown(phone, /You are not on any board yet/)).toBeVisible();
  await expect(leaf(phone)).toHaveCount(0);
  await expect.poll(() => savedOn(phone)).not.toContain('Merger terms');
});

test('a director gains boards by code, signed out or in, and a lost phone loses only one', async ({
  device,
}) => {
  const [alder, birch, cedar] = await Promise.all(
    ['Alder', 'Birch', 'Cedar'].map(name =>
      newBoard({ name: `${name} Board` }),
    ),
  );
  const { member } = alder;
  // Birch's own member has the same name.
  await birch.seat(birch.member, { status: 'removed' });
  const phone = await device();
  await enterCode(phone, await invited(birch, member.email));
  await expect(shown(phone, /You have joined Birch Board/)).toBeVisible();
  await signIn(phone, member);
  await tap(phone, 'Join a board');
  await field(phone, 'Code').fill((await invited(cedar, member.email)).code);
  await tap(phone, 'Join the board');
  await tap(phone, 'Cedar Board, switch board');

  const office = await device(birch.admin);
  await openFromMore(office, 'Members');
  await tap(office, member.fullName);
  await tap(office, 'End sign-ins');
  await tap(office, /^End sign-ins$/);
  await expect(shown(phone, 'A board is locked on this device')).toBeVisible();
  await expect(button(phone, /Birch Board/)).toHaveCount(0);
  await expect.poll(() => savedOn(phone)).not.toContain('Birch Board');
  expect(await savedOn(phone)).toContain('Alder Board');
});

test('an administrator sets up a committee, changes a role, revokes an invitation and creates a board', async ({
  device,
}) => {
  const board = await newBoard();
  const { email } = await invited(board);
  const page = await device(board.admin);
  await openFromMore(page, 'Committees');
  await tap(page, 'New committee');
  await field(page, 'Name').fill('Risk');
  await tap(page, /^Members:/);
  await page.getByRole('checkbox', { name: 'Max Director' }).click();
  await tap(page, 'Done');
  await tap(page, /^Chair:/);
  await page.getByRole('radio', { name: 'Max Director' }).click();
  await tap(page, 'Save');
  await tap(page, /Risk.*Chaired by Max Director/);
  await tap(page, /^Max Director/);
  await tap(page, 'Change role or title');
  await page.getByRole('radio', { name: 'Leader' }).click();
  await tap(page, 'Save');
  await expect(shown(page, /^Does not vote/)).toBeVisible();

  await page.reload();
  await openFromMore(page, 'Members');
  await page.getByRole('radio', { name: 'Invited' }).click();
  await tap(page, email);
  await tap(page, 'Revoke invitation');
  await tap(page, /^Revoke$/);
  await expect(shown(page, 'No invitations are waiting')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Your boards');
  await tap(page, 'New board');
  await field(page, 'Board name').fill('Alder Pensions');
  await tap(page, 'Create board');
  await expect(button(page, 'Alder Pensions, switch board')).toBeVisible();
});

test('the directory ignores case and accents, and shows contact details only when shared', async ({
  device,
}) => {
  const page = await device(accounts.member);
  await openFromMore(page, 'Directory');
  await field(page, 'Search by name').fill('GONCALVES ines');
  await expect(button(page, /Alasdair Kerr/)).toHaveCount(0);
  await tap(page, /Inês Gonçalves/);
  await expect(shown(page, 'Contact details are private')).toBeVisible();
  await expect(button(page, 'Remove from board')).toHaveCount(0);
  await tap(page, /^Audit/);
  await tap(page, /^Priya Raman/);
  await expect(button(page, accounts.auditor.email)).toBeVisible();
});
