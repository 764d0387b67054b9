import Papa from 'papaparse';
import * as contracts from '@domain/decisions/contracts';
import { decideDueResolutions } from '../../functions/src/decisions/decide';
import { decisionsLifecycle } from '../../functions/src/decisions/lifecycle';
import {
  closeResolution,
  draftResolution,
  markPresence,
  noticesOf,
  openResolution,
  passDeadline,
  recuse,
  resolutionInput,
  vote,
  votesBy,
} from '../support/decisions';
import { waitForMail } from '../support/inbox';
import {
  addAgendaItem,
  endMeeting,
  scheduleMeeting,
  startMeeting,
} from '../support/meetings';
import { textOfPdf } from '../support/minutes';
import { database, newBoard, newPerson } from '../support/world';

const stored = id => database.require('resolutions', id);
const refusal = code => ({ code });

let board, admin, member, auditor, leader;
beforeAll(async () => {
  board = await newBoard();
  ({ admin, member, auditor, leader } = board);
});

describe('a written resolution', () => {
  test('is unanimous by default, is fixed once open, takes changed votes, and is then final', async () => {
    const input = resolutionInput(board);
    const target = await admin.call(contracts.saveResolution, input);
    const { resolutionId } = target;
    const cast = (person, choice) =>
      person.call(contracts.castVote, { resolutionId, choice });
    await expect(cast(member, 'for')).rejects.toMatchObject(
      refusal('not-found'),
    );

    await admin.call(contracts.openVote, target);
    expect((await waitForMail(member.email))[0].subject).toBe(
      `Your vote is needed: ${input.title}`,
    );
    await expect(
      admin.call(contracts.saveResolution, {
        ...input,
        ...target,
        text: 'Other words',
      }),
    ).rejects.toThrow('can no longer be changed');
    await expect(
      admin.call(contracts.deleteResolution, target),
    ).rejects.toThrow('can no longer be changed');
    for (const nonVoter of [admin, leader])
      await expect(cast(nonVoter, 'for')).rejects.toThrow(
        'not one of the voters',
      );
    await expect(
      member.call(contracts.closeVote, target),
    ).rejects.toMatchObject(refusal('permission-denied'));
    await expect(
      admin.call(contracts.recordHands, {
        ...target,
        hands: { [member.id]: 'for' },
      }),
    ).rejects.toThrow('only in a meeting');

    await cast(member, 'against');
    await cast(member, 'for');
    await admin.call(contracts.remindVoters, target);
    expect(await noticesOf(auditor, resolutionId)).toEqual([
      expect.stringMatching(/^Reminder/),
    ]);
    expect(await noticesOf(member, resolutionId)).toEqual([
      expect.stringMatching(/^Your vote/),
    ]);
    await cast(auditor, 'for');
    await admin.call(contracts.closeVote, target);
    const decision = await stored(resolutionId);
    expect(decision).toMatchObject({
      text: input.text,
      threshold: 'unanimous',
      result: { outcome: 'carried', tally: { for: 2, against: 0, abstain: 0 } },
    });

    await expect(cast(member, 'against')).rejects.toThrow(
      'the outcome is final',
    );
    for (const action of [contracts.closeVote, contracts.withdrawResolution])
      await expect(admin.call(action, target)).rejects.toThrow(
        'the outcome is final',
      );
    await recuse(board, member, resolutionId, 'resolution');
    expect((await stored(resolutionId)).result).toEqual(decision.result);
    expect(await votesBy(resolutionId)).toEqual({
      [member.id]: 'for',
      [auditor.id]: 'for',
    });
  });

  test.each([
    [
      { deadline: '' },
      { field: 'deadline', message: 'A written resolution needs a deadline.' },
    ],
    [
      { deadline: '2020-01-01T09:00' },
      { field: 'deadline', message: expect.stringContaining('has passed') },
    ],
    [
      { deadline: '2037-03-29T01:30' },
      { field: 'deadline', message: expect.stringContaining('does not exist') },
    ],
    [{ text: ' ' }, { field: 'text' }],
    [{ committeeId: 'halden-audit' }, refusal('not-found')],
    [{ documentIds: ['unknown'] }, refusal('not-found')],
  ])('is refused with %j', async (fields, expected) => {
    await expect(draftResolution(board, fields)).rejects.toMatchObject(
      expected,
    );
  });

  test('of a committee is hidden from others, and keeps the committee from being deleted', async () => {
    const id = await openResolution(board, { committeeId: board.auditId });
    expect(await stored(id)).toMatchObject({
      voterIds: [auditor.id],
      quorum: 1,
    });
    expect(await member.statusOf(`resolutions/${id}`)).toBe(403);
    await expect(vote(member, id, 'for')).rejects.toMatchObject(
      refusal('not-found'),
    );
    await closeResolution(board, id);
    expect(await noticesOf(member, id)).toEqual([]);
    expect(
      await decisionsLifecycle.usesCommittee(database, board.auditId),
    ).toBe(true);
  });

  test('stands as it was at its deadline, even before the sweep', async () => {
    const [swept, recused] = [
      await openResolution(board),
      await openResolution(board),
    ];
    await vote(member, recused, 'for');
    await vote(auditor, recused, 'against');
    const deadline = await passDeadline(swept);
    await passDeadline(recused);

    await expect(vote(member, swept, 'for')).rejects.toThrow(/closed/);
    await expect(
      admin.call(contracts.withdrawResolution, { resolutionId: swept }),
    ).rejects.toThrow(/closed/);
    await recuse(board, auditor, recused, 'resolution');
    expect((await stored(recused)).result).toMatchObject({
      outcome: 'notCarried',
      tally: { against: 1 },
      recusedIds: [],
    });

    await decideDueResolutions(Date.now());
    expect(await stored(swept)).toMatchObject({
      closedAt: deadline,
      result: { outcome: 'noQuorum' },
    });
    expect(await votesBy(swept)).toEqual({});
  });

  test('keeps its voters as people come and go, and is reissued to today’s', async () => {
    const own = await newBoard();
    const resolutionId = await openResolution(own);
    await vote(own.member, resolutionId, 'for');
    const newcomer = await own.seat(await newPerson('Nina Newcomer'));
    await expect(vote(newcomer, resolutionId, 'for')).rejects.toThrow(
      'not one of the voters',
    );
    await own.seat(own.auditor, { status: 'removed' });
    await expect(vote(own.auditor, resolutionId, 'for')).rejects.toMatchObject(
      refusal('not-found'),
    );
    expect(await votesBy(resolutionId)).toEqual({ [own.member.id]: 'for' });
    expect(await noticesOf(own.admin, resolutionId)).toEqual([
      expect.stringMatching(/^A voter has left/),
    ]);

    const reissue = () =>
      own.admin.call(contracts.reissueResolution, { resolutionId });
    await expect(reissue()).rejects.toThrow('Only a withdrawn');
    await own.admin.call(contracts.withdrawResolution, { resolutionId });
    const next = await reissue();
    expect(await reissue()).toEqual(next);
    await own.admin.call(contracts.openVote, next);
    expect(await stored(resolutionId)).toMatchObject({
      status: 'withdrawn',
      number: null,
      result: null,
    });
    expect(await votesBy(next.resolutionId)).toEqual({
      [own.member.id]: null,
      [newcomer.id]: null,
    });
  });
});

test('in a meeting only those present vote, and a show of hands never replaces their own vote', async () => {
  const meeting = await scheduleMeeting(board);
  const item = await addAgendaItem(board, meeting);
  const resolutionId = await draftResolution(board, { agendaItemId: item.id });
  const open = () => admin.call(contracts.openVote, { resolutionId });
  const raise = hands =>
    admin.call(contracts.recordHands, { resolutionId, hands });
  await expect(open()).rejects.toThrow('in progress');
  await startMeeting(board, meeting);
  await expect(open()).rejects.toThrow('Take the roll call');
  await markPresence(board, meeting.id, [member, leader]);
  await open();

  expect(await votesBy(resolutionId)).toEqual({ [member.id]: null });
  await expect(vote(auditor, resolutionId, 'for')).rejects.toThrow(
    'mark you present',
  );
  for (const { id } of [auditor, leader])
    await expect(raise({ [id]: 'for' })).rejects.toThrow(
      'only voters who are present',
    );
  await markPresence(board, meeting.id, [auditor], 'remote');
  await vote(member, resolutionId, 'against');
  expect(await raise({ [member.id]: 'for', [auditor.id]: 'abstain' })).toEqual({
    keptUserIds: [member.id],
  });
  const hers = () => database.get('votes', `${resolutionId}_${auditor.id}`);
  expect(await hers()).toMatchObject({
    choice: 'abstain',
    recordedBy: admin.id,
  });
  expect(await noticesOf(auditor, resolutionId)).toEqual([
    expect.stringContaining('recorded you as abstaining'),
  ]);
  await vote(auditor, resolutionId, 'for');
  expect(await hers()).toMatchObject({ choice: 'for', recordedBy: null });

  await expect(endMeeting(board, meeting)).rejects.toThrow(
    'Close or withdraw the vote',
  );
  expect(await closeResolution(board, resolutionId)).toMatchObject({
    threshold: 'majority',
    result: { outcome: 'tied', counted: 2 },
  });
  await endMeeting(board, meeting);
  await expect(
    draftResolution(board, { agendaItemId: item.id }),
  ).rejects.toThrow('This meeting is over');
});

describe('on a board of 25 voters', () => {
  let large, voters;
  beforeAll(async () => {
    large = await newBoard();
    const others = await Promise.all(
      Array.from({ length: 23 }, (_, n) => newPerson(`Director ${n}`)),
    );
    for (const person of others) await large.seat(person);
    voters = [large.member, large.auditor, ...others];
  });

  test('25 votes at once are all counted', async () => {
    const id = await openResolution(large, { title: '=Łódź, "phase 2"' });
    await Promise.all(voters.map(voter => vote(voter, id, 'for')));
    expect(await closeResolution(large, id)).toMatchObject({
      number: 1,
      result: { outcome: 'carried', tally: { for: 25 } },
    });
  });

  test('25 votes racing the close are each either counted or refused', async () => {
    const id = await openResolution(large);
    const send = voter =>
      vote(voter, id, 'for').then(
        () => 'counted',
        error => error.message,
      );
    const early = voters.slice(0, 18).map(send);
    const closing = closeResolution(large, id);
    const answers = await Promise.all([
      ...early,
      ...voters.slice(18).map(send),
    ]);
    const { result } = await closing;

    const counted = voters.filter((_, index) => answers[index] === 'counted');
    expect(
      answers.filter(answer => !/^counted$|^Voting has closed/.test(answer)),
    ).toEqual([]);
    expect(result.tally.for).toBe(counted.length);
    expect(await votesBy(id)).toEqual(
      Object.fromEntries(counted.map(voter => [voter.id, 'for'])),
    );
  });

  test('closes at the same moment take different numbers, and each export of the register is logged', async () => {
    const ids = [await openResolution(large), await openResolution(large)];
    await draftResolution(large);
    await Promise.all(ids.map(id => closeResolution(large, id)));

    const { boardId } = large;
    const exportAs = (person, format) =>
      person.call(contracts.exportRegister, { boardId, format });
    await expect(exportAs(large.member, 'csv')).rejects.toMatchObject(
      refusal('permission-denied'),
    );
    const { data } = Papa.parse((await exportAs(large.admin, 'csv')).text, {
      header: true,
    });
    expect(data.map(row => row.Number)).toEqual(['1', '2', '3', '4']);
    expect(data[0]).toMatchObject({
      Title: `'=Łódź, "phase 2"`,
      Outcome: 'Carried',
      For: '25',
    });
    const { base64 } = await exportAs(large.admin, 'pdf');
    const text = await textOfPdf(new Blob([Buffer.from(base64, 'base64')]));
    expect(text).toMatch(/Łódź.*Carried: 25 for, 0 against/s);
    const logged = await database.list('auditLog', {
      where: [
        ['boardId', '==', boardId],
        ['action', '==', contracts.exportRegister.name],
      ],
    });
    expect(logged.map(({ title }) => title).sort()).toEqual(['CSV', 'PDF']);
  });
});
