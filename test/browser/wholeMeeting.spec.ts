import { openAsBlob } from 'node:fs';
import { saveMinutesText } from '@domain/minutes/contracts';
import { HOUR } from '@domain/time';
import {
  button,
  expect,
  goOffline,
  goOnline,
  shown,
  tap,
  tapAndConfirm,
  test,
} from '../support/browser';
import { addAgendaItem, scheduleMeeting } from '../support/meetings';
import { squeezed, textOfPdf } from '../support/minutes';
import { newBoard, newPerson } from '../support/world';

const box = (page, name) => page.getByRole('textbox', { name });
const openMeeting = page => page.getByTestId('next-meeting').click();
const ITEM = '1. Supplier contract';

test('a secretary and three directors hold a meeting, and its approved minutes agree with the screens', async ({
  device,
}) => {
  test.slow();
  const board = await newBoard();
  const conflicted = await board.seat(await newPerson('Δήμητρα Παππά'));
  const meeting = await scheduleMeeting(board, {
    startAt: Date.now() + HOUR,
    attendeeIds: [board.admin, board.member, board.auditor, conflicted].map(
      ({ id }) => id,
    ),
  });
  const item = await addAgendaItem(board, meeting, {
    title: 'Supplier contract',
  });
  const [secretary, max, audrey, dimitra] = await Promise.all(
    [board.admin, board.member, board.auditor, conflicted].map(person =>
      device(person),
    ),
  );

  await test.step('the start and the roll call', async () => {
    await openMeeting(secretary);
    await tapAndConfirm(secretary, 'Start meeting');
    await tap(secretary, /^Roll call/);
    await tap(secretary, 'Mark the rest present');
    await tap(secretary, 'Save roll call');
    await expect(shown(secretary, '3 voters present, 2 needed')).toBeVisible();
  });

  await test.step('a recusal', async () => {
    await openMeeting(dimitra);
    await tap(dimitra, /Supplier contract/);
    await tap(dimitra, 'Declare a conflict');
    await box(dimitra, 'Nature of the interest').fill('Owns shares in Birch');
    await tapAndConfirm(dimitra, 'Save declaration', 'Recuse');
    await expect(box(dimitra, 'Nature of the interest')).toHaveCount(0);
    await tap(dimitra, 'Back');
  });

  await test.step('a vote', async () => {
    await tap(secretary, /Supplier contract/);
    await tap(secretary, 'Add resolution');
    await box(secretary, 'Wording').fill('That the contract go to Birch.');
    await tap(secretary, 'Save as draft');
    await tapAndConfirm(secretary, 'Open the vote');
    for (const director of [max, audrey]) {
      await tap(director, /Your vote is needed/);
      await director.getByRole('radio', { name: 'For', exact: true }).click();
      await expect(
        shown(director, 'Your vote is recorded').first(),
      ).toBeVisible();
      await tap(director, 'Back');
    }
    await openMeeting(max);
    await tapAndConfirm(secretary, 'Close the vote');
    await expect(
      shown(secretary, 'Carried: 2 for, 0 against, 0 abstentions').first(),
    ).toBeVisible();
    await tap(secretary, 'Back');
  });

  await test.step('an action item', async () => {
    await tap(secretary, 'Add action item');
    await box(secretary, 'Title').fill('Sign the contract');
    await tap(secretary, /^Owner/);
    await secretary.getByRole('radio', { name: 'Audrey Auditor' }).click();
    await tap(secretary, /^Assign$/);
    await expect(button(secretary, /^Sign the contract/)).toBeVisible();
    await tap(secretary, 'Back');
  });

  await test.step('text survives a dropped connection, a restart and a second editor', async () => {
    await tap(secretary, 'Draft the minutes');
    await tap(secretary, `Add text: ${ITEM}`);
    await goOffline(secretary);
    await box(secretary, 'Text of the minutes').fill(
      'Three bids were compared.',
    );
    await tap(secretary, 'Save');
    await expect(
      shown(secretary, /Reconnect to make this change/),
    ).toBeVisible();
    await secretary.reload();
    await board.admin.call(saveMinutesText, {
      meetingId: meeting.id,
      key: item.id,
      text: 'Birch was cheapest.',
      baseRevision: 0,
    });
    await goOnline(secretary);

    await openMeeting(secretary);
    await tapAndConfirm(secretary, 'End meeting');
    await tap(secretary, /^Draft minutes/);
    await tap(secretary, /^Not saved yet/);
    await expect(box(secretary, 'Text of the minutes')).toHaveValue(
      'Three bids were compared.',
    );
    await tap(secretary, 'Keep both');
    await tap(secretary, 'Save');
  });

  const onScreen = await test.step('circulation', async () => {
    await tapAndConfirm(secretary, 'Circulate for comment', 'Circulate');
    for (const director of [max, dimitra])
      await tap(director, /^Draft minutes Circulated/);
    await expect(
      shown(max, 'Birch was cheapest. Three bids were compared.'),
    ).toBeVisible();
    await expect(
      shown(dimitra, /rest of this item is in a confidential annex/),
    ).toBeVisible();
    await expect(dimitra.getByText(/cheapest|Sign the contract/)).toHaveCount(
      0,
    );
    return (await max.getByTestId('passage').allInnerTexts()).map(text =>
      squeezed(text).toLowerCase(),
    );
  });

  await test.step('approval', async () => {
    await tapAndConfirm(secretary, 'Approve and lock', 'Approve');
    async function shared(title) {
      const [download] = await Promise.all([
        secretary.waitForEvent('download'),
        tap(secretary, `Share or print ${title}`),
      ]);
      return textOfPdf(await openAsBlob(await download.path()));
    }
    const [minutes, annex] = [await shared('Minutes'), await shared('Annex 1')];
    const [attendance, business] = onScreen;
    expect(attendance).toContain('δήμητρα παππά');
    expect(minutes.toLowerCase()).toContain(attendance);
    expect(business).toMatch(
      /was recused: owns shares.*carried: 2 for.*sign the contract audrey auditor/,
    );
    expect(annex.toLowerCase()).toContain(business);
    expect(minutes).toContain('Carried: 2 for, 0 against, 0 abstentions');
    expect(minutes).not.toMatch(/cheapest|Sign the contract/);

    await expect(button(max, /^(Minutes|Annex 1).*page/)).toHaveCount(2);
    await expect(button(dimitra, /^(Minutes|Annex 1).*page/)).toHaveText([
      /^Minutes/,
    ]);
  });
});
