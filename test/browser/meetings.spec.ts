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
import {
  addAgendaItem,
  ageMeeting,
  cancelMeeting,
  endMeeting,
  scheduleMeeting,
  setAgendaStatus,
} from '../support/meetings';
import { publishPaper } from '../support/documents';
import { database, newBoard } from '../support/world';
import { DAY } from '@domain/time';

const radio = (page, name) =>
  page.getByRole('radio', { name, exact: true }).last();
const titles = page => page.getByRole('button').getByTestId('agenda-title');

async function openMeeting(page, title) {
  await openTab(page, 'Meetings');
  await tap(page, title);
}

async function setTime(page, field, date, time) {
  await page.getByLabel(`${field} date`).fill(date);
  await page.getByLabel(`${field} time`).fill(time);
}

async function dragItem(page, from, to) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(from).hover();
  const target = await handles.nth(to).boundingBox();
  await page.mouse.down();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 },
  );
  await page.mouse.up();
}

test('acceptance 2: a meeting that ends before it starts is blocked on the end field', async ({
  device,
}) => {
  const board = await newBoard({ timeZone: 'America/New_York' });
  const meetings = () =>
    database.list('meetings', { where: [['boardId', '==', board.boardId]] });
  const page = await device(board.admin);
  await openTab(page, 'Meetings');
  await expect(shown(page, 'No meetings scheduled.')).toBeVisible();
  await tap(page, 'New meeting');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring meeting');
  await setTime(page, 'Start', '2038-03-18', '09:00');
  await expect(page.getByLabel('End time')).toHaveValue('11:00');
  await setTime(page, 'End', '2038-03-18', '08:00');
  await tap(page, 'Save and invite');
  await expect(page.getByTestId('field-end')).toContainText(
    'The end must be after the start.',
  );
  expect(await meetings()).toEqual([]);

  await test.step('a time that the clocks skip is refused too', async () => {
    await setTime(page, 'End', '2038-03-18', '11:30');
    await setTime(page, 'Start', '2038-03-14', '02:30');
    await tap(page, 'Save and invite');
    await expect(page.getByTestId('field-start')).toContainText(
      'That time does not exist in New York',
    );
  });

  await test.step('once saved, it shows in London time beside the board’s', async () => {
    await setTime(page, 'Start', '2038-03-18', '09:00');
    await tap(page, 'Save and invite');
    await expect(button(page, 'Start meeting')).toBeVisible();
    await expect(
      shown(page, '13:00–15:30 (09:00–11:30 New York)'),
    ).toBeVisible();
    await expect(button(page, /4\s*Invited/)).toBeVisible();
    expect(await meetings()).toMatchObject([
      { startAt: Date.parse('2038-03-18T13:00Z') },
    ]);
  });

  await test.step('moving it offers to ask for RSVPs again', async () => {
    await radio(page, 'Yes').click();
    await expect(button(page, /1\s*Accepted/)).toBeVisible();
    await tap(page, 'Edit meeting');
    await setTime(page, 'Start', '2038-04-15', '09:00');
    await page.getByRole('switch', { name: 'Ask for RSVPs again' }).click();
    await tap(page, 'Save and notify');
    await expect(
      shown(page, '14:00–16:30 (09:00–11:30 New York)'),
    ).toBeVisible();
    await expect(radio(page, 'Yes')).not.toBeChecked();
  });
});

test('acceptance 3: a member’s "yes" shows in the administrator’s attendee list', async ({
  device,
}) => {
  const board = await newBoard();
  const meeting = await scheduleMeeting(board, {
    title: 'Budget meeting',
    rsvpDeadline: Date.now() + DAY,
  });
  const [admin, member] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);
  await openMeeting(admin, 'Budget meeting');
  await tap(admin, '4 attendees');
  const listed = button(admin, 'Max Director');
  await expect(listed).toContainText('No answer');

  await openMeeting(member, 'Budget meeting');
  await radio(member, 'Yes').click();
  await expect(listed).toContainText('Yes');

  await test.step('an answer given offline survives a restart and is sent later', async () => {
    await goOffline(member);
    await radio(member, 'Maybe').click();
    await expect(
      shown(member, 'It counts once it reaches the server'),
    ).toBeVisible();
    await member.reload();
    await openMeeting(member, 'Budget meeting');
    await expect(radio(member, 'Maybe')).toBeChecked();
    await goOnline(member);
    await expect(listed).toContainText('Maybe');
  });

  await test.step('one that arrives after the deadline is refused, and the member is told on any screen', async () => {
    await goOffline(member);
    await radio(member, 'Yes').click();
    await tap(member, 'Back');
    await openTab(member, 'More');
    await ageMeeting(meeting, { rsvpDeadline: Date.now() - DAY });
    await goOnline(member);
    await expect(
      shown(member, '“Yes” to “Budget meeting” arrived after RSVPs had closed'),
    ).toBeVisible();
    await tap(member, 'Open meeting');
    await expect(shown(member, 'RSVPs closed on')).toBeVisible();
    await expect(radio(member, 'Maybe')).toBeChecked();
    await expect(radio(member, 'Yes')).toBeDisabled();
  });

  await test.step('the administrator can still change it', async () => {
    await listed.click();
    await radio(admin, 'Yes').click();
    await expect(radio(member, 'Yes')).toBeChecked();
  });
});

test('an agenda is written, dragged into order and run, and a second browser follows it live', async ({
  device,
}) => {
  const board = await newBoard();
  const earlier = await endMeeting(
    board,
    await scheduleMeeting(board, { startAt: Date.now() - 30 * DAY }),
  );
  await setAgendaStatus(
    board,
    await addAgendaItem(board, earlier, { title: 'Risk' }),
    'deferred',
  );
  const meeting = await scheduleMeeting(board, { title: 'Strategy meeting' });
  await addAgendaItem(board, meeting, { title: 'Welcome' });
  await publishPaper(board, {
    title: 'Audit findings',
    accessCommitteeIds: [board.auditId],
  });
  const [admin, member] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);
  await openMeeting(member, 'Strategy meeting');
  await openMeeting(admin, 'Strategy meeting');
  await tap(admin, 'Edit agenda');

  await test.step('warnings never block, and a hidden paper is not counted', async () => {
    await tap(admin, 'Add Risk to this agenda');
    await expect(titles(admin)).toHaveText(['Welcome', 'Risk']);
    await tap(admin, 'Add item');
    await admin.getByRole('textbox', { name: 'Title' }).fill('Controls');
    await admin.getByRole('textbox', { name: 'Minutes allotted' }).fill('100');
    await tap(admin, 'Presenter');
    await admin.getByRole('radio', { name: 'Lee Executive' }).click();
    await tap(admin, 'Link papers');
    await admin.getByRole('checkbox', { name: 'Audit findings' }).click();
    await tap(admin, 'Done');
    await tap(admin, 'Save');
    await expect(
      shown(admin, 'The agenda is 10 min longer than the meeting.'),
    ).toBeVisible();
    await expect(
      shown(admin, 'Lee Executive cannot open: Audit findings'),
    ).toBeVisible();
    await expect(button(member, 'Controls')).toHaveText(
      /ControlsLee Executive$/,
    );
  });

  await test.step('a drag reaches the member without a refresh', async () => {
    await dragItem(admin, 0, 2);
    await expect(titles(admin)).toHaveText(['Risk', 'Controls', 'Welcome']);
    await expect(titles(member)).toHaveText(['Risk', 'Controls', 'Welcome']);
    await tap(admin, 'Options for Welcome');
    await tap(admin, 'Move up');
    await expect(titles(member)).toHaveText(['Risk', 'Welcome', 'Controls']);
  });

  await test.step('the member sees the current item and its time', async () => {
    await tap(admin, 'Back');
    await tap(admin, 'Start meeting');
    await tap(admin, 'Start meeting');
    await tap(admin, 'Run agenda');
    await tap(admin, 'Begin item 1');
    await tap(admin, 'Next item');
    await expect(member.getByTestId('now-card')).toHaveText(
      /Now · item 2 of 3.*min ahead.*Welcome.*0 of 15 min used/,
    );
    await expect(button(member, 'Risk')).toContainText('Done');
  });

  await test.step('once ended it is a past meeting, from which the next is duplicated', async () => {
    await tap(admin, 'Back');
    await tap(admin, 'End meeting');
    await tap(admin, 'End meeting');
    for (const page of [member, admin]) {
      await tap(page, 'Back');
      await expect(shown(page, 'No meetings scheduled.')).toBeVisible();
      await radio(page, 'Past').click();
      await page
        .getByRole('textbox', { name: 'Search meetings' })
        .fill('STRAT');
      await expect(button(page, /(Board|Strategy) meeting/)).toHaveText([
        /Strategy meeting/,
      ]);
    }
    await tap(admin, 'Strategy meeting');
    await tap(admin, 'Duplicate');
    await tap(admin, 'Save as draft');
    await expect(button(admin, 'Publish and invite')).toBeVisible();
    await expect(titles(admin)).toHaveText(['Risk', 'Welcome', 'Controls']);
  });
});

test('a drag shows at once, and rolls back with the server’s message when it is refused', async ({
  device,
}) => {
  const board = await newBoard();
  const meeting = await scheduleMeeting(board, {
    title: 'Away day',
    draft: true,
  });
  for (const title of ['First', 'Second'])
    await addAgendaItem(board, meeting, { title });
  const page = await device(board.admin);
  await openMeeting(page, 'Away day');
  await tap(page, 'Edit agenda');

  const heldCalls = [];
  await page.route(/\/meetings$/, route => heldCalls.push(route));
  await dragItem(page, 1, 0);
  await expect(titles(page)).toHaveText(['Second', 'First']);
  await expect.poll(() => heldCalls).toHaveLength(1);
  await heldCalls[0].abort();
  await expect(shown(page, 'The server did not answer.')).toBeVisible();
  await expect(titles(page)).toHaveText(['First', 'Second']);

  await dragItem(page, 1, 0);
  await expect.poll(() => heldCalls).toHaveLength(2);
  await cancelMeeting(board, meeting);
  await heldCalls[1].continue();
  await expect(shown(page, 'This meeting was cancelled.')).toBeVisible();
  await expect(titles(page)).toHaveText(['First', 'Second']);
});
