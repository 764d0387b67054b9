import { blankQuestion } from '@domain/surveys/startingPoints';
import type { Quarter } from '../quarter';
import { inDays } from './dates';

export async function askTheBoard(quarter: Quarter) {
  const { boardId, auditId, member, auditor, leader, by, byAdmin } = quarter;
  const timeZone = 'Europe/London';
  const form = {
    boardId,
    surveyId: null,
    previousId: null,
    title: 'How are we doing?',
    introduction: 'It takes two minutes.',
    kind: 'assessment',
    anonymous: true,
    asked: 'everyone',
    timeZone,
    closesAt: `${inDays(14)}T17:00`,
    questions: [
      blankQuestion({ id: 'qScale', prompt: 'The board works well.' }),
      blankQuestion({ id: 'qText', type: 'text', prompt: 'What is missing?' }),
    ],
    publish: false,
  };
  const survey = await byAdmin('surveys.saveSurvey', form);
  await byAdmin('surveys.saveSurvey', { ...form, ...survey, publish: true });
  await byAdmin('surveys.remindOfSurvey', survey);
  await byAdmin('surveys.extendSurvey', {
    ...survey,
    timeZone,
    closesAt: `${inDays(21)}T17:00`,
  });
  for (const person of [member, auditor, leader])
    await by(person, 'surveys.answerSurvey', {
      ...survey,
      answers: { qScale: [3], qText: 'Time for strategy.' },
    });
  await byAdmin('surveys.closeSurvey', survey);
  await byAdmin('surveys.readSurveyResults', { ...survey, lookNow: true });

  const copy = await byAdmin('surveys.saveSurvey', {
    ...form,
    previousId: survey.surveyId,
    asked: auditId,
  });
  await byAdmin('surveys.deleteSurvey', copy);
}
