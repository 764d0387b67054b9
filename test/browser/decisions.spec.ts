import {
  button,
  expect,
  goOffline,
  openTab,
  shown,
  tap,
  test,
} from '../support/browser';
import { recuse, vote } from '../support/decisions';
import { publishPaper } from '../support/documents';
import {
  addAgendaItem,
  scheduleMeeting,
  setRsvp,
  startMeeting,
} from '../support/meetings';
import { database, newBoard, newPerson } from '../support/world';

const type = (page, name, text) =>
  page.getByRole('textbox', { name }).fill(text);
const option = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });

async function tapAndConfirm(page, name) {
  await tap(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a written resolution is withdrawn, reissued, carried, found in the register and exported', async ({
  device,
}) => {
  const board = await newBoard();
  const [secretary, director] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);

  await openTab(secretary, 'More');
  await tap(secretary, /^Resolutions/);
  await expect(shown(secretary, 'No resolutions yet')).toBeVisible();
  await tap(secretary, 'Written resolution');
  await type(secretary, 'Title', 'Lease in Malmö');
  await type(
    secretary,
    'Wording',
    'That the warehouse be leased for five years.',
  );
  await tap(secretary, 'Save as draft');
  await expect(secretary.getByTestId('field-deadline')).toContainText(
    'A written resolution needs a deadline.',
  );
  await secretary
    .getByLabel('Deadline date')
    .fill(`${new Date().getFullYear() + 1}-06-01`);
  await secretary.getByLabel('Deadline time').fill('17:00');
  await tap(secretary, 'Save as draft');
  await tapAndConfirm(secretary, 'Open the vote');
  await openTab(director, 'More');
  await tap(director, /^Resolutions/);
  await tap(director, /Lease in Malmö/);

  await tapAndConfirm(secretary, 'Withdraw');
  await tap(secretary, 'Reissue');
  await tapAndConfirm(secretary, 'Open the vote');
  await tap(director, 'See the reissued resolution');
  await option(director, 'Your vote', 'Against').click();
  await expect(option(director, 'Your vote', 'Against')).toBeChecked();
  await option(director, 'Your vote', 'For').click();
  await expect(option(director, 'Your vote', 'For')).toBeChecked();
  await goOffline(director);
  await expect(shown(director, 'Voting needs a connection.')).toBeVisible();
  await expect(option(director, 'Your vote', 'Against')).toBeDisabled();

  await expect(shown(secretary, '1 person has not voted yet.')).toBeVisible();
  const [awaited] = await database.list('votes', {
    where: [['userId', '==', board.auditor.id]],
  });
  await vote(board.auditor, awaited.resolutionId, 'for');
  await tapAndConfirm(secretary, 'Close the vote');
  await expect(
    secretary.getByRole('heading', { name: 'Resolution 1' }),
  ).toBeVisible();
  await expect(
    shown(secretary, 'Carried: 2 for, 0 against, 0 abstentions'),
  ).toBeVisible();

  await tap(secretary, 'Back');
  await type(secretary, 'Search by words or number', 'pension');
  await expect(shown(secretary, 'Nothing matches your search.')).toBeVisible();
  await type(secretary, 'Search by words or number', 'malmo warehouse carried');
  await expect(shown(secretary, 'Lease in Malmö')).toHaveCount(1);
  await tap(secretary, 'Share or print the register');
  const download = secretary.waitForEvent('download');
  await tap(secretary, /^PDF/);
  expect((await download).suggestedFilename()).toBe(
    'Register of decisions.pdf',
  );
});

test('a meeting takes its roll call, a director steps aside, and a show of hands decides', async ({
  device,
}) => {
  const board = await newBoard();
  const third = await board.seat(await newPerson('Théo Third'));
  const { paper } = await publishPaper(board, { title: 'Tender report' });
  const meeting = await scheduleMeeting(board, { title: 'March board' });
  const item = await addAgendaItem(board, meeting, {
    title: 'Crane tender',
    documentIds: [paper.id],
  });
  await setRsvp(board, meeting, board.member, 'yes');
  await startMeeting(board, meeting);
  const [secretary, director] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);

  await openTab(director, 'More');
  await tap(director, /^Interests/);
  await tap(director, 'Add an interest');
  await type(director, 'Organisation', 'Birch Cranes');
  await type(director, 'Nature of the interest', 'Shareholder');
  await tap(director, /^Save$/);
  await expect(button(director, /Birch Cranes/)).toBeVisible();
  await tap(director, 'Back');
  await openTab(director, 'Home');

  await openTab(secretary, 'Meetings');
  await tap(secretary, /March board/);
  await expect(shown(secretary, '1 voter said yes, 2 needed')).toBeVisible();
  await tap(secretary, /^Roll call/);
  await tap(secretary, 'Fill in from RSVPs');
  await expect(shown(secretary, 'No quorum')).toBeVisible();
  await option(secretary, third.fullName, 'Remote').click();
  await tap(secretary, 'Mark the rest present');
  await tap(secretary, 'Save roll call');
  await expect(shown(secretary, 'Present: 4 · Remote: 1')).toBeVisible();
  await expect(shown(secretary, '3 voters present, 2 needed')).toBeVisible();

  await tap(secretary, /Crane tender/);
  await tap(secretary, 'Add resolution');
  await type(secretary, 'Wording', 'That the lowest tender be accepted.');
  await tap(secretary, 'Save as draft');
  await tapAndConfirm(secretary, 'Open the vote');

  await tap(director, /Your vote is needed/);
  await expect(button(director, /Tender report/)).toBeVisible();
  await tap(director, 'Declare a conflict');
  await director.getByRole('checkbox', { name: 'Birch Cranes' }).click();
  await tap(director, 'Save declaration');
  await tap(director, /^Recuse$/);
  await expect(shown(director, 'Closed to you by a recusal')).toBeVisible();
  await expect(shown(director, /so you cannot vote on it/)).toBeVisible();
  await expect(shown(secretary, 'Birch Cranes: Shareholder')).toBeVisible();

  await recuse(board, board.admin, item.id);
  await expect(
    shown(secretary, /you can still open every document/),
  ).toBeVisible();

  await tap(secretary, 'Show of hands');
  await option(secretary, third.fullName, 'Abstain').click();
  await expect(shown(secretary, board.member.fullName)).toHaveCount(0);
  await tap(secretary, 'Mark the rest in favour');
  await tap(secretary, 'Record votes');
  await expect(shown(secretary, 'By show of hands')).toHaveCount(2);
  await tapAndConfirm(secretary, 'Close the vote');
  await expect(
    shown(secretary, '100% of votes cast are in favour'),
  ).toBeVisible();
  await expect(
    shown(director, 'Carried: 1 for, 0 against, 1 abstention'),
  ).toBeVisible();
  await tap(director, 'Back');
  await expect(button(director, /Your vote is needed/)).toHaveCount(0);
  await tap(director, /March board/);
  await expect(button(director, /Resolution 1.*Carried/)).toBeVisible();
});
