import { readFile } from 'node:fs/promises';
import {
  expect,
  goOffline,
  goOnline,
  openTab,
  shown,
  tap,
  tapAndConfirm,
  test,
} from '../support/browser';
import { answer, openSurvey } from '../support/surveys';
import { newBoard } from '../support/world';

async function openSurveys(page) {
  await openTab(page, 'More');
  await tap(page, /^Surveys/);
}

test('acceptance 9: with two responses the results are withheld', async ({
  device,
}) => {
  const board = await newBoard();
  const surveyId = await openSurvey(board);
  await answer(board.member, surveyId, 5);
  await answer(board.auditor, surveyId, 4);
  const page = await device(board.admin);
  await openSurveys(page);
  await tap(page, /How are we doing/);
  await tap(page, 'Results');
  await expect(shown(page, 'Results appear after 3 responses')).toBeVisible();

  await answer(board.leader, surveyId, 2);
  await tap(page, 'Back');
  await tap(page, 'Results');
  await tap(page, 'Look now');
  await expect(shown(page, '3.7')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Share as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'The board works well.,Average,3.7',
  );
});

test('a secretary builds a survey, and a director answers it across an offline restart', async ({
  device,
}) => {
  const board = await newBoard();
  const [secretary, director] = await Promise.all([
    device(board.admin),
    device(board.member),
  ]);
  await openSurveys(secretary);
  await tap(secretary, 'New survey');
  await tap(secretary, 'A blank survey');
  await secretary.getByRole('textbox', { name: 'Title' }).fill('Away day');
  await tap(secretary, 'Add question');
  await secretary
    .getByRole('textbox', { name: 'Question' })
    .fill('It was worth the time.');
  await tap(secretary, 'Done');
  await expect(secretary.getByRole('dialog')).toHaveCount(0);
  await tap(secretary, 'Add question');
  await secretary
    .getByRole('textbox', { name: 'Question' })
    .fill('Where next?');
  await secretary.getByRole('radio', { name: 'One choice' }).click();
  await secretary
    .getByRole('textbox', { name: 'Choices' })
    .fill(' Leeds \n\nBath');
  await tap(secretary, 'Done');
  await tap(secretary, 'Actions for question 2');
  await tap(secretary, 'Move up');
  await tapAndConfirm(secretary, 'Publish');
  await expect(secretary.getByTestId('field-asked')).toContainText(
    'ask at least 3 people',
  );
  await tap(secretary, /Who is asked/);
  await secretary.getByRole('radio', { name: /Everyone/ }).click();
  await tapAndConfirm(secretary, 'Publish');

  await tap(director, /Away day/);
  await expect(shown(director, 'Your answers are anonymous')).toBeVisible();
  await expect(shown(director, '1. Where next?')).toBeVisible();
  await director.getByRole('radio', { name: 'Bath' }).click();
  await goOffline(director);
  await director.reload();
  await tap(director, /Away day/);
  await expect(director.getByRole('radio', { name: 'Bath' })).toBeChecked();
  await goOnline(director);
  await tap(director, 'Send answers');
  await expect(shown(director, 'Please answer this question.')).toBeVisible();
  await director.getByRole('radio', { name: '4' }).click();
  await tapAndConfirm(director, 'Send answers', 'Send');
  await expect(
    shown(director, 'Thank you. Your answers are in.'),
  ).toBeVisible();
  await expect
    .poll(() =>
      director.evaluate(() =>
        Object.keys(localStorage).filter(key => key.includes('values/survey')),
      ),
    )
    .toEqual([]);
});
