import { newId } from '@domain/ids';
import type { Survey, SurveyResponse } from '@domain/surveys/records';
import { isFrozen } from '@domain/surveys/results';
import { surveyStatusAt } from '@domain/surveys/standing';
import type { Work } from '../core/Work';
import { completionsOf } from './opening';

export const responsesTo = (
  work: Work,
  survey: Survey,
): Promise<SurveyResponse[]> =>
  work.list('surveyResponses', { where: [['surveyId', '==', survey.id]] });

/** Destroys the salt and rewrites every record at once, so that no write's time links a response to a completion. */
export async function sealSurvey(work: Work, survey: Survey): Promise<Survey> {
  const [secret, responses, completions] = await Promise.all([
    work.require('surveySecrets', survey.id),
    responsesTo(work, survey),
    completionsOf(work, survey),
  ]);
  const keepsBatches = isFrozen(responses.length, secret.seenEarly);
  for (const response of responses) {
    work.delete('surveyResponses', response.id);
    work.set('surveyResponses', {
      ...response,
      id: newId(),
      batch: keepsBatches ? response.batch : 0,
    });
  }
  for (const completion of completions)
    work.set('surveyCompletions', { ...completion, surveyOpen: false });
  work.set('surveySecrets', { ...secret, salt: null });
  return work.set('surveys', { ...survey, status: 'closed' });
}

export async function sealIfDue(work: Work, survey: Survey): Promise<Survey> {
  return surveyStatusAt(survey, work.now) === survey.status
    ? survey
    : sealSurvey(work, survey);
}
