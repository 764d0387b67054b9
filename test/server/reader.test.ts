import '../support/stack';
import { newAnnotation } from '@domain/reader/annotations';
import { remindToReadContract } from '@domain/reader/contracts';
import { storeReading } from '../../dev/fixtures/reader';
import { readerLifecycle } from '../../functions/src/reader/lifecycle';
import { waitForMail } from '../support/inbox';
import { scheduleMeeting } from '../support/meetings';
import { database, newBoard, newPerson, transact } from '../support/world';

let board, meeting;
beforeAll(async () => {
  board = await newBoard();
  meeting = await scheduleMeeting(board, {
    title: 'Spring meeting',
    attendeeIds: [board.member.id, board.auditor.id],
  });
});

const remind = (caller, people, meetingId = meeting.id) =>
  caller.call(remindToReadContract, {
    meetingId,
    userIds: people.map(({ id }) => id),
  });
const recordsOf = (name, person) =>
  database.list(name, { where: [['userId', '==', person.id]] });
const remindersOf = async person =>
  (await recordsOf('notifications', person)).filter(
    ({ topic }) => topic === 'documents',
  );

test('a reminder reaches only those named, in the inbox and by mail', async () => {
  await remind(board.admin, [board.member, board.member]);
  const title = 'Papers to read: Spring meeting';
  expect(await remindersOf(board.member)).toMatchObject([
    { title, linkId: meeting.id },
  ]);
  expect(await remindersOf(board.auditor)).toEqual([]);
  expect(
    (await waitForMail(board.member.email, 2)).map(({ subject }) => subject),
  ).toContain(title);
});

test('only an administrator reminds, and only attendees of a published meeting', async () => {
  const { admin, member, auditor, leader } = board;
  const draft = await scheduleMeeting(board, { draft: true });
  await expect(remind(member, [auditor])).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(remind(admin, [])).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  await expect(
    remind(admin, [await newPerson('Olive Outsider')]),
  ).rejects.toMatchObject({ code: 'not-found' });
  await expect(remind(admin, [auditor, leader])).rejects.toThrow(
    'no longer invited',
  );
  await expect(remind(admin, [auditor], draft.id)).rejects.toThrow(
    'published meetings',
  );
  expect(await remindersOf(auditor)).toEqual([]);
});

test('erasing a person takes their notes and reading, and nobody else’s', async () => {
  const version = {
    id: 'version',
    boardId: board.boardId,
    documentId: 'paper',
    version: 1,
    pageCount: 2,
  };
  await transact(work => {
    for (const { id } of [board.member, board.auditor]) {
      work.set(
        'annotations',
        newAnnotation(
          version,
          id,
          1,
          { kind: 'note', x: 0, y: 0 },
          { shared: true },
        ),
      );
      storeReading(work, id, version, 1, work.now);
    }
  });
  await readerLifecycle.eraseUser(board.member.id);
  for (const name of ['annotations', 'viewEvents', 'readMarks']) {
    expect(await recordsOf(name, board.member)).toHaveLength(0);
    expect(await recordsOf(name, board.auditor)).toHaveLength(1);
  }
});
