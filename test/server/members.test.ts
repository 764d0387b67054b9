import { MAX_SEATS_PER_PERSON } from '@domain/access';
import {
  MAX_BOARDS_PER_PERSON,
  membershipId,
  newBoardId,
  newId,
} from '@domain/ids';
import * as people from '@domain/people/contracts';
import { syncClaims } from '../../functions/src/access/claims';
import { auth } from '../../functions/src/core/firebase';
import { endSignIns } from '../../functions/src/people/signIns';
import { publishPaper } from '../support/documents';
import { invited } from '../support/people';
import { eventually } from '../support/stack';
import { database, newBoard, transact } from '../support/world';

const details = {
  name: 'Birch Board',
  companyName: 'Birch',
  timeZone: 'Asia/Tokyo',
  watermark: false,
  quorum: ' 3 ',
};
const membershipOf = ({ boardId }, person) =>
  database.require('memberships', membershipId(boardId, person.id));
const saveAudit = ({ admin, boardId, auditId }, changes) =>
  admin.call(people.saveCommittee, {
    boardId,
    committeeId: auditId,
    name: 'Audit',
    userIds: [],
    chairUserId: null,
    quorum: '',
    ...changes,
  });
const setRole = ({ admin, boardId }, person, role, votes = false) =>
  admin.call(people.updateMember, {
    boardId,
    userId: person.id,
    role,
    title: '',
    votes,
  });

test('only this board’s administrators manage its people', async () => {
  const [board, other] = await Promise.all([newBoard(), newBoard()]);
  const input = {
    boardId: board.boardId,
    board: details,
    userId: board.auditor.id,
    committeeId: board.auditId,
    people: 'ann@example.test',
    role: 'admin',
    title: '',
    votes: true,
    name: 'Audit',
    userIds: [],
    chairUserId: null,
    quorum: '',
  };
  for (const name of [
    'createBoard',
    'updateBoard',
    'invite',
    'updateMember',
    'removeMember',
    'endMemberSignIns',
    'saveCommittee',
    'deleteCommittee',
  ]) {
    await expect(board.member.call(people[name], input)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(other.admin.call(people[name], input)).rejects.toMatchObject({
      code: 'not-found',
    });
  }
  for (const foreign of [
    { committeeId: other.auditId },
    { userIds: [other.member.id] },
  ])
    await expect(saveAudit(board, foreign)).rejects.toMatchObject({
      code: 'not-found',
    });
  await expect(setRole(board, other.member, 'member')).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('an administrator edits the board and creates others, as many as a token holds', async () => {
  const board = await newBoard();
  const { admin, boardId } = board;
  await admin.call(people.updateBoard, { boardId, board: details });
  expect(await database.get('boards', boardId)).toEqual({
    ...details,
    id: boardId,
    quorum: 3,
  });

  const held = await membershipOf(board, admin);
  await transact(work => {
    for (const id of Array.from(
      { length: MAX_BOARDS_PER_PERSON - 2 },
      newBoardId,
    ))
      work.set('memberships', {
        ...held,
        id: membershipId(id, admin.id),
        boardId: id,
      });
  });
  const created = await admin.call(people.createBoard, {
    boardId,
    board: details,
  });
  expect(await membershipOf(created, admin)).toMatchObject({
    role: 'admin',
    votes: false,
  });
  await syncClaims(admin.id);
  expect((await auth().getUser(admin.id)).customClaims.boards).toHaveLength(
    MAX_BOARDS_PER_PERSON,
  );
  await expect(
    admin.call(people.createBoard, { boardId, board: details }),
  ).rejects.toThrow('at most 70 boards');
});

test('a change of seat changes at once who reads a committee’s paper, which also keeps the committee', async () => {
  const board = await newBoard();
  const { admin, member, auditor, auditId } = board;
  const { paper } = await publishPaper(board, {
    title: 'Findings',
    accessCommitteeIds: [auditId],
  });
  const statuses = () =>
    Promise.all(
      [member, auditor].map(person => person.statusOf(`documents/${paper.id}`)),
    );
  expect(await statuses()).toEqual([403, 200]);
  await saveAudit(board, { userIds: [member.id], chairUserId: member.id });
  expect(await statuses()).toEqual([200, 403]);
  await expect(
    admin.call(people.deleteCommittee, { committeeId: auditId }),
  ).rejects.toThrow('cannot be deleted');

  const risk = await saveAudit(board, {
    committeeId: null,
    name: 'Risk',
    userIds: [member.id],
  });
  await admin.call(people.deleteCommittee, risk);
  expect((await membershipOf(board, member)).committeeIds).toEqual([auditId]);
});

test('a committee’s faults are named on their fields', async () => {
  const board = await newBoard();
  const { member, auditor } = board;
  const audit = await database.require('committees', board.auditId);
  await transact(work => {
    for (let count = 1; count < MAX_SEATS_PER_PERSON; count++)
      work.set('committees', { ...audit, id: newId(), name: `Panel ${count}` });
  });
  await board.seat(auditor);
  for (const [field, fault] of Object.entries({
    name: { committeeId: null, name: ' AUDIT ' },
    chairUserId: { chairUserId: member.id },
    quorum: { userIds: [member.id, member.id], quorum: '2' },
    userIds: { committeeId: null, name: 'Risk', userIds: [auditor.id] },
  }))
    await expect(saveAudit(board, fault)).rejects.toMatchObject({ field });
});

test('a board keeps an administrator, even when two leave at once', async () => {
  const board = await newBoard();
  const { admin, member, leader, boardId } = board;
  const LAST = 'needs an administrator';
  await expect(admin.call(people.leaveBoard, { boardId })).rejects.toThrow(
    LAST,
  );
  await expect(
    admin.call(people.removeMember, { boardId, userId: admin.id }),
  ).rejects.toThrow(LAST);
  await expect(setRole(board, admin, 'member')).rejects.toThrow(LAST);

  await setRole(board, leader, 'leader', true);
  await setRole(board, member, 'admin', true);
  expect((await membershipOf(board, leader)).votes).toBe(false);
  expect((await membershipOf(board, member)).votes).toBe(true);
  const leaving = await Promise.allSettled(
    [admin, member].map(person => person.call(people.leaveBoard, { boardId })),
  );
  expect(leaving.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('removal refuses a token that is still valid, and a return brings back no seat', async () => {
  const board = await newBoard();
  const { admin, auditor, boardId, auditId } = board;
  expect(await auditor.statusOf(`boards/${boardId}`)).toBe(200);
  await admin.call(people.removeMember, { boardId, userId: auditor.id });
  expect(await auditor.statusOf(`boards/${boardId}`)).toBe(403);
  await expect(
    auditor.call(people.leaveBoard, { boardId }),
  ).rejects.toMatchObject({ code: 'not-found' });
  expect(await database.get('committees', auditId)).toMatchObject({
    seats: [],
    chairUserId: null,
  });

  const { code } = await invited(board, auditor.email);
  await auditor.call(people.joinBoard, { code, fullName: 'Another Name' });
  expect(
    await database.get('directory', membershipId(boardId, auditor.id)),
  ).toMatchObject({
    fullName: auditor.fullName,
    status: 'active',
    votes: true,
    committeeIds: [],
  });
});

test('a lost phone loses one board and cannot reopen it; a new sign-in can', async () => {
  const [board, other] = await Promise.all([newBoard(), newBoard()]);
  const { admin, member, boardId } = board;
  await other.seat(member);
  const statuses = () =>
    Promise.all(
      [board, other].map(one => member.statusOf(`boards/${one.boardId}`)),
    );
  const lost = await auth().verifyIdToken(await member.token());

  await admin.call(people.endMemberSignIns, { boardId, userId: member.id });
  expect(await statuses()).toEqual([403, 200]);
  await transact(work => endSignIns(work, member.id, lost.auth_time));
  expect(await statuses()).toEqual([403, 200]);
  await eventually(async () => {
    await member.signInAgain();
    expect(await statuses()).toEqual([200, 200]);
  });
});

test('an ended sign-in stays ended on a board that is joined later', async () => {
  const [{ member }, later] = await Promise.all([newBoard(), newBoard()]);
  await member.token();
  await transact(work => endSignIns(work, member.id));
  await later.seat(member);
  await expect(
    member.call(people.leaveBoard, { boardId: later.boardId }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
