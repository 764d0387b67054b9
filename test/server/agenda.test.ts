import { database, newBoard, newPerson } from '../support/world';
import * as contracts from '@domain/meetings/contracts';
import { agendaOf } from '../../functions/src/meetings/agenda';
import { publishPaper } from '../support/documents';
import {
  addAgendaItem,
  cancelMeeting,
  endMeeting,
  publishMeeting,
  scheduleMeeting,
  setAgendaStatus,
  startMeeting,
} from '../support/meetings';

let board;
beforeAll(async () => {
  board = await newBoard();
});

const newMeeting = (details = {}) =>
  scheduleMeeting(board, { attendeeIds: [board.admin.id], ...details });
const idsOf = item => ({ meetingId: item.meetingId, agendaItemId: item.id });
const column = async (meeting, field) =>
  (await agendaOf(database, meeting.id)).map(item => item[field]);

async function addItems(meeting, titles) {
  const items = [];
  for (const title of titles)
    items.push(await addAgendaItem(board, meeting, { title }));
  return items;
}

test('two administrators reorder while one deletes an item: positions 1 to n, nothing lost or doubled', async () => {
  const deputy = await board.seat(await newPerson('Dee Deputy'), {
    role: 'admin',
  });
  const meeting = await newMeeting();
  const [a, , c, , e] = await addItems(meeting, 'ABCDE');
  await Promise.all([
    board.admin.call(contracts.moveAgendaItem, { ...idsOf(a), position: 5 }),
    deputy.call(contracts.moveAgendaItem, { ...idsOf(e), position: 1 }),
    board.admin.call(contracts.deleteAgendaItem, idsOf(c)),
  ]);
  expect(await column(meeting, 'position')).toEqual([1, 2, 3, 4]);
  expect(await column(meeting, 'title')).toEqual([...'EBDA']);
  await expect(
    deputy.call(contracts.moveAgendaItem, { ...idsOf(c), position: 1 }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('one item is discussed at a time, and only while the meeting is in progress', async () => {
  const meeting = await newMeeting();
  const [a, b] = await addItems(meeting, 'ABC');
  const discuss = (item, person = board.admin) =>
    person.call(contracts.setAgendaStatus, {
      ...idsOf(item),
      status: 'discussing',
    });
  await expect(discuss(a)).rejects.toThrow('has not started');
  await startMeeting(board, meeting);
  await expect(discuss(a, board.member)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await discuss(a);
  await discuss(b);
  expect(await column(meeting, 'status')).toEqual([
    'done',
    'discussing',
    'pending',
  ]);
  await endMeeting(board, meeting);
  expect(await column(meeting, 'status')).toEqual(['done', 'done', 'pending']);
  await expect(discuss(a)).rejects.toThrow('has ended');
});

test('publishing releases a draft’s papers, and a presenter has them only while presenting', async () => {
  const { admin, member, leader } = board;
  const meeting = await newMeeting({ draft: true });
  const { paper } = await publishPaper(board, {
    title: 'Forecast',
    meetingId: meeting.id,
  });
  const item = await addAgendaItem(board, meeting, {
    presenterUserId: leader.id,
    documentIds: [paper.id],
  });
  const access = () =>
    Promise.all(
      [member, leader].map(person => person.statusOf(`documents/${paper.id}`)),
    );
  const edit = changes =>
    admin.call(contracts.editAgendaItem, {
      ...item,
      ...idsOf(item),
      ...changes,
    });

  expect(await access()).toEqual([403, 403]);
  await publishMeeting(board, meeting);
  expect(await access()).toEqual([200, 200]);
  await edit({ documentIds: [] });
  expect(await access()).toEqual([200, 403]);
  await edit({});
  expect(await access()).toEqual([200, 200]);
  await admin.call(contracts.deleteAgendaItem, idsOf(item));
  expect(await access()).toEqual([200, 403]);
});

test('a duplicate starts from the earlier agenda, and a deferred item brings its papers, once', async () => {
  const earlier = await startMeeting(board, await newMeeting());
  const { paper } = await publishPaper(board, { title: 'Risk register' });
  const details = { presenterUserId: board.member.id, documentIds: [paper.id] };
  const done = await addAgendaItem(board, earlier, {
    ...details,
    title: 'Results',
  });
  const deferred = await addAgendaItem(board, earlier, {
    ...details,
    title: 'Risk',
  });
  await setAgendaStatus(board, done, 'done');
  await setAgendaStatus(board, deferred, 'deferred');

  const duplicate = await newMeeting({
    draft: true,
    copyAgendaFrom: earlier.id,
  });
  expect(await agendaOf(database, duplicate.id)).toMatchObject([
    {
      ...details,
      position: 1,
      title: 'Results',
      status: 'pending',
      documentIds: [],
    },
    { ...details, position: 2, title: 'Risk', status: 'pending' },
  ]);

  const next = await newMeeting({ draft: true });
  const carry = item =>
    board.admin.call(contracts.carryAgendaItem, {
      meetingId: next.id,
      deferredItemId: item.id,
    });
  await carry(deferred);
  await expect(carry(deferred)).rejects.toThrow('no longer waiting');
  await expect(carry(done)).rejects.toThrow('no longer waiting');
  expect(await agendaOf(database, next.id)).toMatchObject([
    { ...details, title: 'Risk', status: 'pending' },
  ]);
});

test('an agenda takes nothing from another board, and nothing once its meeting is cancelled', async () => {
  const other = await newBoard();
  const theirs = await scheduleMeeting(other, { draft: true });
  const theirItem = await addAgendaItem(other, theirs);
  const { paper } = await publishPaper(other, { title: 'Their paper' });
  const meeting = await newMeeting({ draft: true });
  const notFound = attempt =>
    expect(attempt).rejects.toMatchObject({ code: 'not-found' });

  await notFound(
    addAgendaItem(board, meeting, { presenterUserId: other.member.id }),
  );
  await notFound(addAgendaItem(board, meeting, { documentIds: [paper.id] }));
  await notFound(newMeeting({ copyAgendaFrom: theirs.id }));
  await notFound(
    board.admin.call(contracts.deleteAgendaItem, {
      meetingId: meeting.id,
      agendaItemId: theirItem.id,
    }),
  );
  await cancelMeeting(board, meeting);
  await expect(addAgendaItem(board, meeting)).rejects.toThrow('cancelled');
});
