import { newId } from '@domain/ids';
import { readSurveyResults } from '@domain/surveys/contracts';
import type { Survey } from '@domain/surveys/records';
import {
  findingsOf,
  FLOOR,
  withChanges,
  type Findings,
  type QuestionResult,
} from '@domain/surveys/results';
import { boardAction } from '../core/action';
import type { Work } from '../core/Work';
import { responsesTo, sealIfDue } from './closing';
import { completionsOf } from './opening';
import { onSurvey } from './guards';

const shuffle = (texts: string[]): string[] =>
  texts
    .map(text => ({ text, lot: newId() }))
    .sort((a, b) => a.lot.localeCompare(b.lot))
    .map(({ text }) => text);

async function findingsFor(work: Work, survey: Survey): Promise<Findings> {
  const [{ seenEarly }, responses] = await Promise.all([
    work.require('surveySecrets', survey.id),
    responsesTo(work, survey),
  ]);
  return findingsOf(survey, responses, seenEarly, shuffle);
}

async function comparedWithLastTime(
  work: Work,
  survey: Survey,
  results: QuestionResult[],
): Promise<QuestionResult[]> {
  const previous = survey.previousId
    ? await work.get('surveys', survey.previousId)
    : null;
  if (previous?.status !== 'closed') return results;
  return withChanges(
    { asked: survey.questions, results },
    {
      asked: previous.questions,
      results: (await findingsFor(work, previous)).questions,
    },
  );
}

export const readSurveyResultsAction = boardAction(readSurveyResults, {
  ...onSurvey,
  audit: null,
  repeatable: true,
  async run({ work, target, input }) {
    const survey = await sealIfDue(work, target);
    const secret = await work.require('surveySecrets', survey.id);
    if (
      input.lookNow &&
      survey.status === 'open' &&
      secret.responseCount >= FLOOR
    )
      work.set('surveySecrets', { ...secret, seenEarly: true });

    const findings = await findingsFor(work, survey);
    const completions = survey.anonymous
      ? null
      : await completionsOf(work, survey);
    return {
      ...findings,
      questions: await comparedWithLastTime(work, survey, findings.questions),
      answeredUserIds:
        completions
          ?.filter(({ submitted }) => submitted)
          .map(({ userId }) => userId) ?? null,
    };
  },
});
