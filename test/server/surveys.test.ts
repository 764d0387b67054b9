import { answer, openSurvey, surveyForm } from '../support/surveys';
import fc from 'fast-check';
import {
  answerSurvey,
  closeSurvey,
  extendSurvey,
  readSurveyResults,
  remindOfSurvey,
  saveSurvey,
} from '@domain/surveys/contracts';
import { DAY, toWallTime } from '@domain/time';
import { queryOf } from '../../functions/src/core/Reader';
import { closeSurveyAction } from '../../functions/src/surveys/closeSurvey';
import { surveysLifecycle } from '../../functions/src/surveys/lifecycle';
import { readSurveyResultsAction } from '../../functions/src/surveys/readSurveyResults';
import {
  closeOrRemindSurveys,
  openDueSurveys,
} from '../../functions/src/surveys/sweeps';
import { database, newBoard, newPerson, transact } from '../support/world';

let board, admin, people;
beforeAll(async () => {
  board = await newBoard();
  admin = board.admin;
  people = [board.member, board.auditor, board.leader];
  for (let n = 0; n < 7; n++)
    people.push(await board.seat(await newPerson(`Director ${n}`)));
});

const stored = (name, surveyId) =>
  database.list(name, { where: [['surveyId', '==', surveyId]] });
const results = (surveyId, lookNow = false) =>
  admin.call(readSurveyResults, { surveyId, lookNow });
const age = (surveyId, changes) =>
  transact(async work =>
    work.set('surveys', {
      ...(await work.require('surveys', surveyId)),
      ...changes,
    }),
  );
const remindedOf = async surveyId =>
  (
    await database.list('notifications', {
      where: [['linkId', '==', surveyId]],
    })
  )
    .filter(({ title }) => title.startsWith('Reminder'))
    .map(({ userId }) => userId);

test('five submissions at once from one person make one response and one completion', async () => {
  const surveyId = await openSurvey(board);
  const outcomes = await Promise.allSettled(
    [1, 2, 3, 4, 5].map(point => answer(board.member, surveyId, point)),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(
    1,
  );
  expect(await stored('surveyResponses', surveyId)).toHaveLength(1);
  expect(
    (await stored('surveyCompletions', surveyId)).filter(
      ({ submitted }) => submitted,
    ),
  ).toHaveLength(1);
});

test('an answer one second after the closing time is refused, although the status is still open', async () => {
  const surveyId = await openSurvey(board);
  await answer(board.auditor, surveyId);
  const before = await stored('surveyResponses', surveyId);
  await age(surveyId, { closesAt: Date.now() - 1000 });
  await expect(
    board.member.call(answerSurvey, { surveyId, answers: { qScale: [0] } }),
  ).rejects.toThrow('This survey has closed.');
  await expect(
    admin.call(extendSurvey, {
      surveyId,
      timeZone: 'UTC',
      closesAt: '2099-01-01T00:00',
    }),
  ).rejects.toThrow('This survey has closed.');
  expect(await stored('surveyResponses', surveyId)).toEqual(before);
});

test('an anonymous answer changes nothing that an administrator can read but the count', async () => {
  const surveyId = await openSurvey(board);
  const readable = () =>
    Promise.all(
      ['surveys', 'auditLog', 'notifications', 'directory'].map(async name =>
        (
          await queryOf(name, {
            where: [['boardId', '==', board.boardId]],
          }).get()
        ).docs.map(doc => [doc.id, doc.updateTime]),
      ),
    );
  const before = await readable();
  await board.member.call(answerSurvey, {
    surveyId,
    answers: { qScale: [0], qText: 'The chair must go' },
  });

  expect(await readable()).toEqual(before);
  expect(await results(surveyId, true)).toEqual({
    extent: 'tooFew',
    responseCount: 1,
    covered: 0,
    questions: [],
    answeredUserIds: null,
  });
  const [response] = await stored('surveyResponses', surveyId);
  expect(response).toMatchObject({
    respondentKey: expect.stringMatching(/^[0-9a-f]{64}$/),
    submittedAt: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  });
  await expect(
    board.member.call(readSurveyResults, { surveyId, lookNow: true }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

test('however answers and readings interleave, the figures move by none or at least three people', async () => {
  const readings = fc.array(fc.constantFrom(null, false, true), {
    minLength: 10,
    maxLength: 10,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([...people.keys()], { minLength: 3 }),
      readings,
      async (order, looks) => {
        const surveyId = await openSurvey(board);
        const shown = [];
        const read = async lookNow =>
          shown.push(
            ...(
              await readSurveyResultsAction.perform(admin.identity, {
                surveyId,
                lookNow,
              })
            ).questions,
          );
        for (const [step, index] of order.entries()) {
          await answer(
            people[index],
            surveyId,
            1 + (index % 5),
            index % 2 ? `From ${index}` : '',
          );
          if (looks[step] !== null) await read(looks[step]);
        }
        await closeSurveyAction.perform(admin.identity, { surveyId });
        await read(false);
        await read(true);
        for (const id of ['qScale', 'qText']) {
          const sizes = [
            0,
            ...shown
              .filter(result => result.questionId === id && result.answered)
              .map(result => result.answered),
          ];
          expect(
            sizes
              .flatMap(a => sizes.map(b => a - b))
              .filter(gap => gap === 1 || gap === 2),
          ).toEqual([]);
        }
      },
    ),
    {
      seed: 11,
      numRuns: 7,
      examples: [
        [[0, 1, 2, 3], Array(10).fill(true)],
        [[0, 1, 2, 3, 4], Array(10).fill(false)],
      ],
    },
  );
});

test('closing destroys the salt and rewrites the responses together; erasing a respondent changes no result', async () => {
  const surveyId = await openSurvey(board);
  const leaver = people.at(-1);
  for (const person of [...people.slice(0, 3), leaver])
    await answer(person, surveyId, person === leaver ? 1 : 5);
  const earlierIds = (await stored('surveyResponses', surveyId)).map(
    ({ id }) => id,
  );
  await admin.call(closeSurvey, { surveyId });

  const { docs } = await queryOf('surveyResponses', {
    where: [['surveyId', '==', surveyId]],
  }).get();
  expect(
    docs.filter(
      doc =>
        !earlierIds.includes(doc.id) &&
        doc.get('batch') === 0 &&
        doc.createTime.isEqual(docs[0].createTime),
    ),
  ).toHaveLength(4);
  expect((await database.require('surveySecrets', surveyId)).salt).toBeNull();
  const final = await results(surveyId);
  expect(final.questions).toMatchObject([
    { counts: [1, 0, 0, 0, 3], average: 4 },
    { kind: 'withheld' },
  ]);
  await surveysLifecycle.eraseUser(leaver.id);
  expect(await results(surveyId)).toEqual(final);
});

test('a named survey lists who answered, closes once all have, and loses an erased name', async () => {
  const small = await newBoard();
  const surveyId = await openSurvey(small, { anonymous: false });
  for (const person of [small.admin, small.member, small.auditor, small.leader])
    await answer(person, surveyId);
  expect((await database.require('surveys', surveyId)).status).toBe('closed');
  await surveysLifecycle.eraseUser(small.member.id);
  const shown = await small.admin.call(readSurveyResults, {
    surveyId,
    lookNow: false,
  });
  expect([shown.responseCount, shown.answeredUserIds.length]).toEqual([4, 3]);
  expect(
    JSON.stringify(await stored('surveyResponses', surveyId)),
  ).not.toContain(small.member.id);
});

test('a scheduled survey opens by the clock, is then fixed, and reminds only those who have not answered', async () => {
  const surveyId = await openSurvey(board, {
    opensAt: toWallTime(Date.now() + DAY, 'Europe/London'),
  });
  expect(await board.member.statusOf(`surveys/${surveyId}`)).toBe(403);
  await age(surveyId, { opensAt: Date.now() });
  await openDueSurveys(Date.now());
  await answer(board.member, surveyId);
  await expect(
    admin.call(saveSurvey, surveyForm(board, { surveyId, anonymous: false })),
  ).rejects.toThrow('can no longer be changed');

  await age(surveyId, { closesAt: Date.now() + DAY });
  await closeOrRemindSurveys(Date.now());
  expect(await remindedOf(surveyId)).toHaveLength(10);
  await admin.call(remindOfSurvey, { surveyId });
  expect(await remindedOf(surveyId)).not.toContain(board.member.id);
});

test('a survey that could never have results is not published', async () => {
  await expect(
    admin.call(saveSurvey, surveyForm(board, { asked: board.auditId })),
  ).rejects.toMatchObject({ field: 'asked' });
});
