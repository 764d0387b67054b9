import { database, newBoard, newPerson, transact } from '../support/world';
import {
  createActionItem,
  editActionItem,
  setActionItemStatus,
} from '@domain/actionItems/contracts';
import { storeTravelPlan } from '../../dev/fixtures/travel';
import { remindOwners } from '../../functions/src/actionItems/remindOwners';
import { travelLifecycle } from '../../functions/src/travel/lifecycle';
import { daysFromToday, newActionItem } from '../support/actionItems';
import { waitForMail } from '../support/inbox';
import { addAgendaItem, scheduleMeeting } from '../support/meetings';

let board, other;
beforeAll(async () => {
  [board, other] = await Promise.all([newBoard(), newBoard()]);
});

const noticesOf = async ({ id }) =>
  (await database.list('notifications', { where: [['linkId', '==', id]] })).map(
    ({ userId, title }) => [userId, title],
  );
const stored = ({ id }) => database.require('actionItems', id);
const setStatus = ({ id }, status) =>
  board.admin.call(setActionItemStatus, { actionItemId: id, status });

test('the owner is told of a new item, and never the title of a meeting hidden from them', async () => {
  const { boardId, admin, member, auditId } = board;
  const meeting = await scheduleMeeting(board, {
    title: 'Fraud inquiry',
    committeeId: auditId,
  });
  const { id: agendaItemId } = await addAgendaItem(board, meeting);
  const { actionItemId: id } = await admin.call(createActionItem, {
    boardId,
    item: {
      title: ' Send the ledger ',
      ownerUserId: member.id,
      dueDate: '2040-03-07',
      meetingId: meeting.id,
      agendaItemId,
    },
  });

  expect(await stored({ id })).toMatchObject({
    title: 'Send the ledger',
    status: 'open',
    agendaItemId,
  });
  const [mail] = await waitForMail(member.email);
  expect(mail.subject).toBe('Action item for you: Send the ledger');
  expect(mail.text).toContain('Wednesday 7 March 2040');
  expect(JSON.stringify([mail.text, await stored({ id })])).not.toContain(
    'Fraud',
  );
});

test('members, strangers and sources from elsewhere are refused', async () => {
  const { boardId, admin, member } = board;
  const [ours, theirs] = await Promise.all(
    [board, other].map(each => scheduleMeeting(each, { draft: true })),
  );
  const theirItem = await addAgendaItem(other, theirs);
  const assign = (person, changes) =>
    person.call(createActionItem, {
      boardId,
      item: {
        title: 'Report',
        ownerUserId: member.id,
        dueDate: '2040-01-01',
        ...changes,
      },
    });

  await expect(assign(member)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(
    assign(admin, { ownerUserId: other.member.id }),
  ).rejects.toMatchObject({ field: 'ownerUserId' });
  await expect(assign(admin, { meetingId: theirs.id })).rejects.toMatchObject({
    code: 'not-found',
  });
  await expect(
    assign(admin, { meetingId: ours.id, agendaItemId: theirItem.id }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('reassigning moves the item and its notice, and cancelling tells the new owner', async () => {
  const { admin, member, auditor } = board;
  const item = await newActionItem(board, { title: 'Report' });
  await admin.call(editActionItem, {
    actionItemId: item.id,
    item: { ...item, ownerUserId: auditor.id },
  });
  expect(await noticesOf(item)).toEqual([
    [auditor.id, 'Action item for you: Report'],
  ]);
  expect(await member.statusOf(`actionItems/${item.id}`)).toBe(403);

  await setStatus(item, 'cancelled');
  expect(await noticesOf(item)).toEqual([
    [auditor.id, 'Action item cancelled: Report'],
  ]);
});

test('an owner is reminded once when an open item falls due', async () => {
  const [open, done] = await Promise.all(
    ['Open', 'Done'].map(title =>
      newActionItem(board, { title, dueDate: daysFromToday(2) }),
    ),
  );
  await transact(work => {
    work.set('actionItems', { ...open, remindAt: 1 });
    work.set('actionItems', { ...done, remindAt: 1, status: 'done' });
  });
  await remindOwners(Date.now());

  expect(await noticesOf(open)).toEqual([[board.member.id, 'Due today: Open']]);
  expect(await noticesOf(done)).toEqual([
    [board.member.id, 'Action item for you: Done'],
  ]);
  expect((await stored(open)).remindAt).toBeNull();
});

test('a removal unassigns open items and drops travel on that board; a deletion drops the rest', async () => {
  const leaver = await other.seat(
    await board.seat(await newPerson('Lou Leaver')),
  );
  const [open, done] = await Promise.all(
    [1, 2].map(() => newActionItem(board, { ownerUserId: leaver.id })),
  );
  await setStatus(done, 'done');
  for (const each of [board, other])
    await storeTravelPlan(await scheduleMeeting(each), leaver.id, {
      mode: 'car',
    });
  const plans = () =>
    database.list('travelPlans', { where: [['userId', '==', leaver.id]] });

  await board.seat(leaver, { status: 'removed' });
  expect((await stored(open)).ownerUserId).toBeNull();
  expect((await stored(done)).ownerUserId).toBe(leaver.id);
  expect(await noticesOf(open)).toContainEqual([
    board.admin.id,
    'An action item needs a new owner',
  ]);
  expect(await plans()).toMatchObject([{ boardId: other.boardId }]);

  await setStatus(done, 'open');
  expect(await stored(done)).toMatchObject({
    ownerUserId: null,
    completedAt: null,
  });

  await travelLifecycle.eraseUser(leaver.id);
  expect(await plans()).toEqual([]);
});
