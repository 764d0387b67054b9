import { saveCommitteeAction } from '../../functions/src/people/saveCommittee';
import { expect, shown, tap, test } from '../support/browser';
import { database, newBoard } from '../support/world';

test('two administrators edit one committee at once, and neither undoes the other', async ({
  device,
}) => {
  const { boardId, auditId, admin, member, leader, seat } = await newBoard();
  const page = await device(admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await tap(page, /^Committees/);
  await tap(page, /^Audit/);
  await tap(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Audit and Risk');
  await tap(page, /^Members:/);
  await page.getByRole('checkbox', { name: member.fullName }).click();

  await saveCommitteeAction.perform(admin.identity, {
    boardId,
    committeeId: auditId,
    name: 'Audit',
    userIds: [leader.id],
    chairUserId: leader.id,
  });
  // Changes reach a device in order, so once this one shows, it has the committee's too.
  await seat(leader, { title: 'Treasurer' });
  await expect(shown(page, 'Treasurer')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Save');

  await expect
    .poll(() => database.require('committees', auditId))
    .toMatchObject({
      name: 'Audit and Risk',
      chairUserId: leader.id,
      seats: [{ userId: member.id }, { userId: leader.id }],
    });
});
