import { newId } from '@domain/ids';
import { detailsOf } from '@domain/meetings/details';
import { blankQuestion } from '@domain/surveys/startingPoints';
import { DAY, HOUR } from '@domain/time';
import { retractHiddenNotices } from '../../functions/src/access/inbox';
import { setActionItemStatusAction } from '../../functions/src/actionItems/setActionItemStatus';
import { notify } from '../../functions/src/core/notify';
import { sweepEach } from '../../functions/src/core/sweeps';
import { deleteResolution } from '../../functions/src/decisions/deleteResolution';
import { removeDeclaration } from '../../functions/src/decisions/removeDeclaration';
import { withdrawVersionAction } from '../../functions/src/documents/withdrawVersion';
import { deleteAgendaItem } from '../../functions/src/meetings/deleteAgendaItem';
import { editAgendaItem } from '../../functions/src/meetings/editAgendaItem';
import { editMeeting } from '../../functions/src/meetings/editMeeting';
import { createFirstBoard } from '../../functions/src/people/firstBoard';
import { removeMemberAction } from '../../functions/src/people/removeMember';
import { saveCommitteeAction } from '../../functions/src/people/saveCommittee';
import { remindToRead } from '../../functions/src/reader/remindToRead';
import { answerSurveyAction } from '../../functions/src/surveys/answerSurvey';
import { addComment, noticesOf } from '../support/account';
import { newActionItem } from '../support/actionItems';
import {
  draftResolution,
  markPresence,
  openResolution,
  recuse,
} from '../support/decisions';
import { publishPaper } from '../support/documents';
import { mailTo, waitForMail } from '../support/inbox';
import {
  addAgendaItem,
  cancelMeeting,
  endMeeting,
  publishMeeting,
  scheduleMeeting,
  startMeeting,
} from '../support/meetings';
import { writeMinutes } from '../support/minutes';
import { newAddress } from '../support/people';
import { eventually } from '../support/stack';
import { answer, openSurvey } from '../support/surveys';
import { database, newBoard, transact } from '../support/world';

const inboxOf = async (person, topic?) =>
  (await noticesOf(person))
    .filter(notice => !topic || notice.topic === topic)
    .map(({ title }) => title)
    .sort();

const inboxBecomes = (person, titles, topic?) =>
  eventually(async () => expect(await inboxOf(person, topic)).toEqual(titles));

const seatOnAudit = ({ admin, boardId, auditId }, people) =>
  saveCommitteeAction.perform(admin.identity, {
    boardId,
    committeeId: auditId,
    name: 'Audit',
    userIds: people.map(({ id }) => id),
    chairUserId: null,
  });

const meetingIn = (board, days, details = {}) => {
  const startAt = Date.now() + days * DAY;
  return scheduleMeeting(board, { startAt, endAt: startAt + HOUR, ...details });
};

const handToAudit = ({ admin, auditId }, meeting) =>
  editMeeting.perform(admin.identity, {
    ...detailsOf(meeting),
    meetingId: meeting.id,
    committeeId: auditId,
  });

test('a lost seat takes every notice of that committee’s business along, and its survey', async () => {
  const board = await newBoard();
  const { admin, member, auditor, auditId: committeeId } = board;
  await seatOnAudit(board, [admin, member, auditor]);
  const meeting = await scheduleMeeting(board, { committeeId });
  await endMeeting(board, await startMeeting(board, meeting));
  await writeMinutes(admin.identity, meeting.id, 'circulated');
  await openResolution(board, { committeeId });
  const surveyId = await openSurvey(board, { asked: committeeId });
  await publishPaper(board, {
    title: 'Fraud',
    accessCommitteeIds: [committeeId],
  });
  await publishPaper(board, { title: 'Articles' });
  const before = await inboxOf(auditor);
  expect(before).toHaveLength(6);

  await seatOnAudit(board, [admin, member]);
  await inboxBecomes(auditor, ['New document: Articles']);
  expect(await inboxOf(member)).toEqual(before);
  await expect(answer(auditor, surveyId)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a demoted administrator keeps no notice of a draft, and someone removed hears of nothing', async () => {
  const board = await newBoard();
  const { boardId, admin, member, auditor } = board;
  await board.seat(auditor, { role: 'admin' });
  const draft = await scheduleMeeting(board, { draft: true });
  await recuse(board, member, (await addAgendaItem(board, draft)).id);
  expect(await inboxOf(auditor)).toHaveLength(1);
  await board.seat(auditor, { role: 'member' });
  await inboxBecomes(auditor, []);

  const { id: actionItemId } = await newActionItem(board);
  const mark = status =>
    setActionItemStatusAction.perform(admin.identity, { actionItemId, status });
  await mark('done');
  await removeMemberAction.perform(admin.identity, {
    boardId,
    userId: member.id,
  });
  await inboxBecomes(member, []);
  await mark('cancelled');
  expect(await inboxOf(member)).toEqual([]);
});

test('a recusal takes back a thread’s notices, and deleted business leaves no comment or notice', async () => {
  const board = await newBoard();
  const { boardId, admin, member, auditor } = board;
  const meeting = await scheduleMeeting(board);
  const item = await addAgendaItem(board, meeting);
  const resolutionId = await draftResolution(board);
  const thread = { subjectType: 'agendaItem', subjectId: item.id };
  await addComment(
    board,
    admin,
    { subjectType: 'resolution', subjectId: resolutionId },
    'Check the sum',
  );
  await addComment(board, member, thread, 'Too dear');
  await addComment(board, auditor, thread, 'Agreed');
  await eventually(async () =>
    expect(await inboxOf(member, 'discussion')).toHaveLength(1),
  );

  await recuse(board, member, item.id);
  await recuse(board, auditor, item.id);
  expect(await inboxOf(member, 'discussion')).toEqual([]);
  await removeDeclaration.perform(admin.identity, {
    declarationId: `${item.id}_${auditor.id}`,
  });
  expect(await inboxOf(auditor, 'decisions')).toEqual([]);
  expect(await inboxOf(member, 'decisions')).toHaveLength(1);
  expect(await inboxOf(admin, 'discussion')).toHaveLength(1);

  await deleteAgendaItem.perform(admin.identity, {
    meetingId: meeting.id,
    agendaItemId: item.id,
  });
  await deleteResolution.perform(admin.identity, { resolutionId });
  expect(await inboxOf(member, 'decisions')).toEqual([]);
  expect(await inboxOf(admin, 'discussion')).toEqual([]);
  expect(await database.has('comments', ['boardId', '==', boardId])).toBe(
    false,
  );
});

test('papers are announced when a draft releases them or an agenda gains them late, once', async () => {
  const board = await newBoard();
  const { member } = board;
  const draft = await meetingIn(board, 2, { draft: true });
  const meetingId = draft.id;
  const plan = await publishPaper(board, { title: 'Plan', meetingId });
  await publishPaper(board, {
    title: 'Fraud',
    meetingId,
    accessCommitteeIds: [board.auditId],
  });
  expect(await inboxOf(member)).toEqual([]);

  const meeting = await publishMeeting(board, draft);
  expect(await inboxOf(member, 'documents')).toEqual(['New document: Plan']);
  expect(await inboxOf(board.auditor, 'documents')).toEqual([
    expect.stringContaining('New documents, including'),
  ]);

  const { paper: lease } = await publishPaper(board, { title: 'Lease' });
  const { paper: loan } = await publishPaper(board, {
    title: 'Loan',
    sentWith: [lease.id],
  });
  await addAgendaItem(board, meeting, {
    documentIds: [plan.paper.id, lease.id, loan.id],
  });
  expect(await inboxOf(member, 'documents')).toEqual([
    'Late papers, including Lease',
    'New document: Plan',
    'New documents, including Loan',
  ]);
});

test('only a mail names a late paper’s meeting, and only to those who can see it', async () => {
  const board = await newBoard();
  const { admin, member, auditor, auditId: committeeId } = board;
  const { id: meetingId } = await meetingIn(board, 20, { committeeId });
  await publishPaper(board, { title: 'Risks', meetingId });
  // The first of this batch is in time, so it has sent no mail.
  const { paper } = await publishPaper(board, { title: 'Plan', meetingId });
  const { version } = await publishPaper(board, {
    title: 'Risks',
    meetingId,
    sentWith: [paper.id],
  });

  await eventually(async () =>
    expect(await mailTo(auditor.email)).toContainEqual(
      expect.objectContaining({
        subject: 'Paper replaced: Risks',
        text: expect.stringContaining('for the meeting on'),
      }),
    ),
  );
  expect(await noticesOf(auditor)).toContainEqual(
    expect.objectContaining({ body: 'Version 2 is now the one to read.' }),
  );
  expect(await mailTo(member.email)).toEqual([]);
  expect(JSON.stringify(await noticesOf(member))).not.toMatch(
    /meeting|replaced/i,
  );

  await withdrawVersionAction.perform(admin.identity, {
    versionId: version.id,
  });
  expect(await inboxOf(auditor)).not.toContain('Paper replaced: Risks');
});

test('an early roll call follows its meeting’s voters, and circulated minutes follow the agenda', async () => {
  const board = await newBoard();
  const { admin, member, auditor } = board;
  const meeting = await scheduleMeeting(board);
  await markPresence(board, meeting.id, [auditor]);
  await handToAudit(board, meeting);
  const item = await addAgendaItem(board, meeting);
  await endMeeting(board, await startMeeting(board, meeting));
  await seatOnAudit(board, [auditor, member]);
  expect(await database.require('rollCalls', meeting.id)).toMatchObject({
    voterIds: [auditor.id],
    quorum: 1,
  });

  await writeMinutes(admin.identity, meeting.id, 'circulated');
  await editAgendaItem.perform(admin.identity, {
    ...item,
    agendaItemId: item.id,
    title: 'Revised budget',
  });
  expect(
    await database.require('minuteParts', `${meeting.id}_${item.id}`),
  ).toMatchObject({ title: 'Revised budget' });
});

test('a survey of 120 people takes no response so long that it could not be closed', async () => {
  const board = await newBoard();
  const ids = Array.from({ length: 20 }, (_, index) => `q${index}`);
  const surveyId = await openSurvey(board, {
    questions: ids.map(id => blankQuestion({ id, type: 'text', prompt: id })),
  });
  await transact(async work =>
    work.set('surveys', {
      ...(await work.require('surveys', surveyId)),
      askedCount: 120,
    }),
  );
  const write = length =>
    answerSurveyAction.perform(board.member.identity, {
      surveyId,
      answers: Object.fromEntries(ids.map(id => [id, 'x'.repeat(length)])),
    });

  await expect(write(3000)).rejects.toThrow('Shorten them by about 45%');
  await write(1600);
  expect(await database.require('surveySecrets', surveyId)).toMatchObject({
    responseCount: 1,
  });
});

test('a sweep goes past a record that fails, names it, and skips one that has changed meanwhile', async () => {
  const { boardId } = await newBoard();
  const selection = {
    where: [
      ['boardId', '==', boardId],
      ['status', '==', 'active'],
    ],
  };
  const [bad, first, changed, last] = await database.list(
    'directory',
    selection,
  );
  const swept = new Set();

  await expect(
    sweepEach('directory', selection, (work, { id }) => {
      if (id === bad.id) throw new Error('Damaged');
      work.set('directory', { ...changed, status: 'removed' });
      swept.add(id);
    }),
  ).rejects.toThrow(`directory/${bad.id}: Error: Damaged`);
  expect([...swept]).toEqual([first.id, last.id]);
});

test('a reminder to read goes when its meeting is cancelled, and a notice that is taken back sends no mail', async () => {
  const board = await newBoard();
  const { boardId, admin, member, leader } = board;
  const meeting = await scheduleMeeting(board, { attendeeIds: [member.id] });
  await remindToRead.perform(admin.identity, {
    meetingId: meeting.id,
    userIds: [member.id],
  });
  expect(await inboxOf(member, 'documents')).toHaveLength(1);
  await cancelMeeting(board, meeting);
  expect(await inboxOf(member, 'documents')).toEqual([]);

  await transact(async work => {
    const tell = (title, link) =>
      notify(work, [leader.id], {
        boardId,
        topic: 'board',
        title,
        body: title,
        link,
      });
    await tell('Kept', { type: 'person', id: leader.id });
    await tell('Hidden', { type: 'document', id: leader.id });
    await retractHiddenNotices(work, leader.id);
  });
  await eventually(async () =>
    expect(
      await database.has('jobs', ['userIds', 'array-contains', leader.id]),
    ).toBe(false),
  );
  expect(await waitForMail(leader.email)).toMatchObject([{ subject: 'Kept' }]);
});

test('the operator invites an administrator to a board only once it has none, and changes nothing else', async () => {
  const name = `Board ${newId()}`;
  const { boardId, admin, seat } = await newBoard({ name });
  const before = await database.require('boards', boardId);
  const email = newAddress();
  const recover = () =>
    createFirstBoard(
      { name, companyName: before.companyName, timeZone: 'Asia/Tokyo' },
      email,
    );
  await expect(recover()).rejects.toThrow('Its administrators invite people');

  await seat(admin, { status: 'removed' });
  expect(await recover()).toBe('recovered');
  expect(await database.require('boards', boardId)).toEqual(before);
  expect(
    await database.list('invitations', { where: [['boardId', '==', boardId]] }),
  ).toMatchObject([{ email, role: 'admin' }]);
});
