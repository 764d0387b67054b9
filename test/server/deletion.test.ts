import '../support/stack';
import { SUCCESSOR_WAIT_DAYS } from '@domain/account/deletion';
import { mentionOf } from '@domain/discussion/mentions';
import { membershipId, newId } from '@domain/ids';
import { invite, openInvitation, requestCode } from '@domain/people/contracts';
import { DAY } from '@domain/time';
import { storeTravelPlan } from '../../dev/fixtures/travel';
import { advanceDeletions } from '../../functions/src/account/deletionRequests';
import {
  addComment,
  addPhoto,
  noticesOf,
  uploadPhoto,
  writeAs,
} from '../support/account';
import { newActionItem } from '../support/actionItems';
import {
  addInterest,
  closeResolution,
  markPresence,
  openResolution,
  recuse,
  vote,
} from '../support/decisions';
import { publishPaper } from '../support/documents';
import { mailTo } from '../support/inbox';
import {
  addAgendaItem,
  endMeeting,
  scheduleMeeting,
} from '../support/meetings';
import { filedPapers, writeMinutes } from '../support/minutes';
import { invited } from '../support/people';
import { collectionsOf, placesOf } from '../support/scan';
import { eventually, tickSweep, whileDown } from '../support/stack';
import { answer, openSurvey } from '../support/surveys';
import {
  callWith,
  database,
  newBoard,
  newPerson,
  transact,
} from '../support/world';

const requestDeletion = person =>
  writeAs(person, `deletionRequests/${person.id}`, {
    userId: person.id,
    requestedAt: 0,
    status: 'received',
  });
const requestOf = person => database.require('deletionRequests', person.id);
const cardOf = (board, person) =>
  database.require('directory', membershipId(board.boardId, person.id));
const isHidden = (board, person) =>
  eventually(async () =>
    expect(await cardOf(board, person)).toMatchObject({
      fullName: null,
      email: null,
      phone: null,
      photoKey: null,
    }),
  );
const isErased = person =>
  eventually(async () => {
    await tickSweep();
    expect((await requestOf(person)).status).toBe('done');
  });

async function joinThreeWays(person, [board, second, third]) {
  await callWith(null, openInvitation, await invited(board, person.email));
  await second.seat(person);
  await third.admin.call(invite, {
    boardId: third.boardId,
    people: `${person.fullName} <${person.email}>`,
    role: 'member',
  });
  await callWith(null, requestCode, { email: person.email, purpose: 'reset' });
}

async function readAndDiscuss(board, person) {
  const { version } = await publishPaper(board, { title: 'Budget' });
  const { id: versionId, documentId } = version;
  const theirs = {
    boardId: board.boardId,
    documentId,
    versionId,
    userId: person.id,
  };
  await transact(work =>
    ['annotations', 'viewEvents', 'readMarks', 'threadMarks'].forEach(name =>
      work.set(name, { id: newId(), ...theirs }),
    ),
  );
  const thread = { subjectType: 'document', subjectId: documentId };
  await addComment(board, board.member, thread, mentionOf(person.id));
  await addComment(board, person, thread, mentionOf(board.member.id));
}

async function sitThroughAMeeting(board, person) {
  const meeting = await scheduleMeeting(board, { startAt: Date.now() - DAY });
  const { id: agendaItemId } = await addAgendaItem(board, meeting, {
    presenterUserId: person.id,
  });
  await markPresence(board, meeting.id, [person, board.member, board.auditor]);
  const resolutionId = await openResolution(board, { agendaItemId });
  await vote(person, resolutionId, 'for');
  await closeResolution(board, resolutionId);
  await newActionItem(board, { ownerUserId: person.id, meetingId: meeting.id });
  await endMeeting(board, meeting);
  await writeMinutes(board.admin.identity, meeting.id, 'approved');
  return filedPapers(meeting);
}

async function prepareForTheNext(board, person) {
  const meeting = await scheduleMeeting(board);
  await storeTravelPlan(meeting, person.id);
  await addInterest(board, person);
  for (const anonymous of [true, false])
    await answer(
      person,
      await openSurvey(board, { anonymous }),
      4,
      `Answer on ${board.boardId}`,
    );
  await recuse(board, person, (await addAgendaItem(board, meeting)).id);
}

test('a deletion survives a failure half way, and leaves the name only in approved minutes', async () => {
  const surname = `Quill${newId().slice(0, 8)}`;
  const phone = `+44 ${Date.now()}`;
  const person = await newPerson(`Dora ${surname}`);
  const boards = await Promise.all([newBoard(), newBoard(), newBoard()]);
  const [board, second] = boards;
  await joinThreeWays(person, boards);
  await writeAs(person, `users/${person.id}`, { phone, contactVisible: true });
  await writeAs(person, `settings/${person.id}`, {
    mutedMail: [],
    mutedAlerts: [],
  });
  await addPhoto(person);
  await uploadPhoto(person);
  await readAndDiscuss(board, person);
  const [minutes] = await sitThroughAMeeting(board, person);
  await prepareForTheNext(board, person);

  const traces = {
    address: person.email,
    phone,
    name: surname,
    id: person.id,
    answer: `Answer on ${board.boardId}`,
  };
  const erased = [
    'annotations',
    'auth',
    'declarations',
    'files',
    'interests',
    'readMarks',
    'receipts',
    'settings',
    'surveyCompletions',
    'surveyResponses',
    'threadMarks',
    'travelPlans',
    'uploads',
    'users',
    'viewEvents',
  ];
  const before = await placesOf(traces);
  expect(collectionsOf(before.id)).toEqual(expect.arrayContaining(erased));
  expect(collectionsOf(before.address)).toContain('invitations');
  expect(collectionsOf(before.name)).toContain('notifications');

  await whileDown('fileHost', async () => {
    await requestDeletion(person);
    await isHidden(board, person);
    await eventually(async () =>
      expect(await database.get('users', person.id)).toBeNull(),
    );
    await eventually(async () => {
      const [job] = await database.list('jobs', {
        where: [
          ['kind', '==', 'eraseAccount'],
          ['payloadJson', '==', `"${person.id}"`],
        ],
      });
      // A running job is leased for minutes; a failed one is due again in seconds.
      expect(job.dueAt).toBeLessThan(Date.now() + 60_000);
    });
    expect((await requestOf(person)).status).toBe('received');
  });
  await isErased(person);

  for (const { admin } of [board, second]) {
    expect(await noticesOf(admin)).toContainEqual(
      expect.objectContaining({
        title: 'A member has left and had their data deleted',
      }),
    );
    await eventually(async () =>
      expect(
        (await mailTo(admin.email)).map(({ text }) => text).join(),
      ).toContain(`${surname} asked for their data`),
    );
  }
  const after = await placesOf(traces);
  expect(after).toMatchObject({
    address: [],
    phone: [],
    name: [
      expect.stringContaining(
        `versions/${minutes.currentVersionId}/textExtract/`,
      ),
    ],
  });
  expect(collectionsOf(after.id).filter(name => erased.includes(name))).toEqual(
    [],
  );
  expect(collectionsOf(after.id)).toContain('votes');
  expect(after.answer).toHaveLength(2);
  expect(
    await database.list('comments', {
      where: [['boardId', '==', board.boardId]],
    }),
  ).toMatchObject([{ userId: board.member.id }]);

  // Their last token has not expired yet.
  await expect(
    writeAs(person, `settings/${person.id}`, {
      mutedMail: [],
      mutedAlerts: [],
    }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['another is named', board => board.seat(board.member, { role: 'admin' })],
  [
    `${SUCCESSOR_WAIT_DAYS} days have passed`,
    async ({ admin }) => {
      const request = await requestOf(admin);
      await transact(work =>
        work.set('deletionRequests', {
          ...request,
          requestedAt: request.requestedAt - SUCCESSOR_WAIT_DAYS * DAY,
        }),
      );
    },
  ],
])(
  'the last administrator is hidden at once, and erased when %s',
  async (_when, release) => {
    const board = await newBoard();
    await requestDeletion(board.admin);
    await isHidden(board, board.admin);
    await advanceDeletions();
    expect(await board.admin.statusOf(`users/${board.admin.id}`)).toBe(200);
    expect(await noticesOf(board.admin)).toMatchObject([
      { title: 'Name another administrator' },
    ]);

    await release(board);
    await isErased(board.admin);
    expect((await cardOf(board, board.admin)).status).toBe('removed');
  },
);
