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
import { recuse } from '../support/decisions';
import { addAgendaItem, scheduleMeeting } from '../support/meetings';
import { newBoard } from '../support/world';
import { addComment } from '../support/account';
import { mentionOf } from '@domain/discussion/mentions';

const composer = page => page.getByRole('textbox', { name: 'Your comment' });

test('two directors discuss an item live, until one is recused', async ({
  device,
}) => {
  const board = await newBoard();
  const { admin, member, auditor } = board;
  const item = await addAgendaItem(board, await scheduleMeeting(board), {
    title: 'Crane tender',
  });
  const thread = { subjectType: 'agendaItem', subjectId: item.id };
  await Promise.all(
    Array.from({ length: 8 }, () =>
      addComment(board, admin, thread, 'Background.'),
    ),
  );
  await addComment(
    board,
    admin,
    thread,
    `Views, ${mentionOf(member.id)} and ${mentionOf(auditor.id)}?`,
  );
  const [max, audrey] = await Promise.all([device(member), device(auditor)]);
  for (const page of [max, audrey]) {
    await tap(page, /^Notifications/);
    await tap(page, /Ada Secretary mentioned you/);
    await expect(
      shown(page, 'Views, @Max Director and @Audrey Auditor?'),
    ).toBeInViewport();
    await expect(shown(page, 'New comments')).toBeVisible();
  }

  await composer(max).fill('Is the bid sound, @aud');
  await tap(max, 'Mention Audrey Auditor');
  await goOffline(max);
  await tap(max, 'Send');
  await expect(shown(max, /Reconnect to make this change/)).toBeVisible();
  await tap(max, 'Back');
  await goOnline(max);
  await tap(max, /Ada Secretary mentioned you/);
  await tap(max, 'Send');
  await expect(
    shown(audrey, 'Is the bid sound, @Audrey Auditor'),
  ).toBeVisible();
  await expect(composer(max)).toHaveValue('');

  await tap(max, /^Edit or delete/);
  await tap(max, /^Edit$/);
  await composer(max).fill('Is the bid fair?');
  await tap(max, 'Save');
  await expect(shown(audrey, 'Is the bid fair?')).toBeVisible();
  await expect(shown(audrey, /· edited/)).toBeVisible();

  await composer(audrey).fill('Posted in error');
  await tap(audrey, 'Send');
  await expect(shown(max, 'Posted in error')).toBeVisible();
  await tap(audrey, /^Edit or delete/);
  await tap(audrey, /^Delete$/);
  await expect(shown(audrey, 'Delete this comment?')).toBeVisible();
  await tap(audrey, /^Delete$/);
  await expect(shown(max, 'Posted in error')).toHaveCount(0);

  await recuse(board, member, item.id);
  await expect(shown(max, 'You are recused from this business.')).toBeVisible();
  await expect
    .poll(() => max.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Is the bid fair?');
});

test('an announcement reaches a committee as an alert, a badge and a new card', async ({
  device,
}) => {
  const { admin, auditor } = await newBoard();
  const audrey = await device(auditor, { permissions: ['notifications'] });
  await openTab(audrey, 'More');
  const page = await device(admin);
  await openTab(page, 'More');
  await tap(page, 'Announcements');
  await tap(page, 'New announcement');
  await page.getByRole('radio', { name: 'Audit' }).click();
  await page
    .getByRole('textbox', { name: 'Subject' })
    .fill('New audit partner');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('She joins us in May.');
  await tap(page, 'Post announcement');

  await expect(audrey.getByRole('alert')).toHaveText('New audit partner');
  await tap(audrey, 'Announcements 1 new');
  await expect(shown(audrey, 'She joins us in May.')).toBeVisible();
  await expect(shown(audrey, /^New$/)).toBeVisible();
  await expect(button(audrey, 'New announcement')).toHaveCount(0);
});
