import * as contracts from '@domain/decisions/contracts';
import {
  carryAgendaItem,
  deleteAgendaItem,
  editMeeting,
} from '@domain/meetings/contracts';
import { toWallTime } from '@domain/time';
import { decisionsLifecycle } from '../../functions/src/decisions/lifecycle';
import {
  addInterest,
  closeResolution,
  draftResolution,
  markPresence,
  noticesOf,
  openResolution,
  recuse,
  vote,
  votesBy,
} from '../support/decisions';
import { publishPaper } from '../support/documents';
import {
  addAgendaItem,
  endMeeting,
  publishMeeting,
  scheduleMeeting,
  setAgendaStatus,
  startMeeting,
} from '../support/meetings';
import { writeMinutes } from '../support/minutes';
import { database, newBoard, newPerson } from '../support/world';

const declare = (person, subjectId, fields = {}) =>
  person.call(contracts.declareConflict, {
    subjectType: 'agendaItem',
    subjectId,
    userId: person.id,
    nature: 'My sister owns the bidder',
    ...fields,
  });

const recordsOf = (name, { id }) =>
  database.list(name, { where: [['userId', '==', id]] });

let board, admin, member, auditor, third;
beforeAll(async () => {
  board = await newBoard();
  ({ admin, member, auditor } = board);
  third = await board.seat(await newPerson('Théo Third'));
});

test('a recusal recorded before the papers go out closes them, and papers linked later, until it is removed', async () => {
  const [first, later] = await Promise.all(
    ['Tender', 'Valuation'].map(title => publishPaper(board, { title })),
  );
  const meeting = await scheduleMeeting(board, { draft: true });
  const item = await addAgendaItem(board, meeting, {
    documentIds: [first.paper.id],
  });
  await expect(declare(member, item.id)).rejects.toMatchObject({
    code: 'not-found',
  });
  await recuse(board, member, item.id);
  await recuse(board, admin, item.id);
  expect(await noticesOf(member, meeting.id)).toEqual([]);
  await publishMeeting(board, meeting);
  await draftResolution(board, {
    agendaItemId: item.id,
    documentIds: [later.paper.id],
  });

  const accessOf = person =>
    Promise.all(
      [first, later].map(({ version }) =>
        person.statusOf(`versions/${version.id}`),
      ),
    );
  expect(await accessOf(member)).toEqual([403, 403]);
  await expect(member.files.get(first.version.id)).rejects.toMatchObject({
    reason: 'refused',
  });
  expect(await accessOf(auditor)).toEqual([200, 200]);
  expect(await accessOf(admin)).toEqual([200, 200]);

  const declarationId = `${item.id}_${member.id}`;
  await expect(declare(member, item.id, { recused: false })).rejects.toThrow(
    'This recusal stands',
  );
  await expect(
    member.call(contracts.removeDeclaration, { declarationId }),
  ).rejects.toThrow('Only an administrator');
  await expect(
    declare(member, item.id, { userId: auditor.id }),
  ).rejects.toThrow('Only an administrator');
  await admin.call(contracts.removeDeclaration, { declarationId });
  expect(await accessOf(member)).toEqual([200, 200]);
});

test('a recusal after voting discards the vote and the place in the quorum; a noted interest does not', async () => {
  const meeting = await startMeeting(board, await scheduleMeeting(board));
  const item = await addAgendaItem(board, meeting);
  await markPresence(board, meeting.id, [member, auditor]);
  const id = await openResolution(board, { agendaItemId: item.id });
  await Promise.all([member, auditor].map(voter => vote(voter, id, 'for')));

  await declare(auditor, item.id, { recused: false });
  await declare(member, item.id);
  expect(await votesBy(id)).toEqual({ [auditor.id]: 'for' });
  expect(await noticesOf(admin, meeting.id)).toContainEqual(
    expect.stringContaining('Max Director is recused'),
  );
  await expect(vote(member, id, 'for')).rejects.toThrow('You are recused');
  expect((await closeResolution(board, id)).result).toMatchObject({
    outcome: 'noQuorum',
    counted: 1,
    recusedIds: [member.id],
  });
  await expect(
    admin.call(contracts.removeDeclaration, {
      declarationId: `${item.id}_${member.id}`,
    }),
  ).rejects.toThrow('rests on this recusal');
});

test('opening fixes the attached versions, and a reissue takes the newest and keeps the recusals', async () => {
  const { paper, version } = await publishPaper(board, {
    title: 'Terms',
  });
  const resolutionId = await openResolution(board, {
    documentIds: [paper.id],
  });
  await recuse(board, member, resolutionId, 'resolution');
  const newer = await publishPaper(board, {
    title: 'Terms',
    pages: ['Better terms.'],
  });
  expect((await database.get('resolutions', resolutionId)).versions).toEqual([
    { documentId: paper.id, versionId: version.id, version: 1 },
  ]);
  expect(await member.statusOf(`versions/${newer.version.id}`)).toBe(403);

  await admin.call(contracts.withdrawResolution, { resolutionId });
  const next = await admin.call(contracts.reissueResolution, { resolutionId });
  await admin.call(contracts.openVote, next);
  expect(await database.get('resolutions', next.resolutionId)).toMatchObject({
    versions: [{ version: 2 }],
    recusedUserIds: [member.id],
  });
  expect(
    await database.get('declarations', `${next.resolutionId}_${member.id}`),
  ).toMatchObject({ recused: true });
});

test('a finished meeting’s roll call keeps the voters of its day, and approved minutes lock it', async () => {
  const meeting = await startMeeting(board, await scheduleMeeting(board));
  await expect(
    markPresence(board, meeting.id, [{ id: 'marcus' }]),
  ).rejects.toMatchObject({ code: 'not-found' });
  await markPresence(board, meeting.id, [member, third]);
  await endMeeting(board, meeting);
  await board.seat(third, { status: 'removed' });
  await markPresence(board, meeting.id, [third], 'remote');
  expect(await database.get('rollCalls', meeting.id)).toMatchObject({
    presence: { [member.id]: 'present', [third.id]: 'remote' },
    voterIds: expect.arrayContaining([member.id, auditor.id, third.id]),
  });

  const item = await addAgendaItem(board, meeting);
  await writeMinutes(admin.identity, meeting.id, 'approved');
  await expect(markPresence(board, meeting.id, [auditor])).rejects.toThrow(
    'minutes are approved',
  );
  await expect(recuse(board, member, item.id)).rejects.toThrow(
    'minutes are approved',
  );
});

test('a resolution is hidden from a guest who is taken off its meeting', async () => {
  const meeting = await startMeeting(
    board,
    await scheduleMeeting(board, {
      committeeId: board.auditId,
      guestUserIds: [member.id],
    }),
  );
  const item = await addAgendaItem(board, meeting);
  await markPresence(board, meeting.id, [auditor, member]);
  const id = await openResolution(board, { agendaItemId: item.id });
  expect(await member.statusOf(`resolutions/${id}`)).toBe(200);
  await expect(vote(member, id, 'for')).rejects.toThrow(
    'not one of the voters',
  );

  await admin.call(editMeeting, {
    ...meeting,
    meetingId: meeting.id,
    start: toWallTime(meeting.startAt, meeting.timeZone),
    end: toWallTime(meeting.endAt, meeting.timeZone),
    attendeeIds: [auditor.id],
    guestUserIds: [],
  });
  expect(await member.statusOf(`resolutions/${id}`)).toBe(403);
});

test('a deferred item takes its drafts and recusals to the next meeting, and deleting it takes them away', async () => {
  const [first, next] = [
    await startMeeting(board, await scheduleMeeting(board)),
    await scheduleMeeting(board),
  ];
  const item = await addAgendaItem(board, first);
  const id = await draftResolution(board, { agendaItemId: item.id });
  await recuse(board, member, item.id);
  await setAgendaStatus(board, item, 'deferred');
  await admin.call(carryAgendaItem, {
    meetingId: next.id,
    deferredItemId: item.id,
  });

  const { meetingId, agendaItemId, recusedUserIds } = await database.get(
    'resolutions',
    id,
  );
  const declaration = () =>
    database.get('declarations', `${agendaItemId}_${member.id}`);
  expect([meetingId, recusedUserIds]).toEqual([next.id, [member.id]]);
  expect(await declaration()).toMatchObject({ meetingId, recused: true });
  await admin.call(deleteAgendaItem, { meetingId, agendaItemId });
  expect([await database.get('resolutions', id), await declaration()]).toEqual([
    null,
    null,
  ]);
});

test('only its owner changes an interest', async () => {
  const interestId = await addInterest(board, member);
  const input = {
    boardId: board.boardId,
    interestId,
    organisation: ' Elm plc ',
    nature: 'Director',
    since: '2024-05-01',
  };
  await expect(admin.call(contracts.saveInterest, input)).rejects.toMatchObject(
    { code: 'not-found' },
  );
  await expect(
    admin.call(contracts.deleteInterest, { interestId }),
  ).rejects.toMatchObject({ code: 'not-found' });
  await expect(
    member.call(contracts.saveInterest, { ...input, until: '2024-04-30' }),
  ).rejects.toMatchObject({ field: 'until' });
  await member.call(contracts.saveInterest, input);
  expect(await recordsOf('interests', member)).toMatchObject([
    { organisation: 'Elm plc', until: null },
  ]);
  await member.call(contracts.deleteInterest, { interestId });
  expect(await recordsOf('interests', member)).toEqual([]);
});

test('removal and data deletion take a person’s interests and leave their recorded votes', async () => {
  const own = await newBoard();
  const voters = [own.member, own.auditor];
  const id = await openResolution(own);
  await declare(own.auditor, id, { subjectType: 'resolution', recused: false });
  for (const voter of voters) {
    await addInterest(own, voter);
    await vote(voter, id, 'for');
  }
  const decision = await closeResolution(own, id);

  await own.seat(own.member, { status: 'removed' });
  await decisionsLifecycle.eraseUser(own.auditor.id);
  for (const voter of voters) {
    expect(await recordsOf('interests', voter)).toEqual([]);
    expect(await recordsOf('votes', voter)).toMatchObject([{ choice: 'for' }]);
  }
  expect(await recordsOf('declarations', own.auditor)).toEqual([]);
  expect(await database.get('resolutions', id)).toEqual(decision);
});
