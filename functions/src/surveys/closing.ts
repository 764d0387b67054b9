import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import type { Answers, Survey, SurveyResponse } from '@domain/surveys/records';
import { isFrozen } from '@domain/surveys/results';
import { surveyStatusAt } from '@domain/surveys/standing';
import { t } from '@domain/text';
import type { Work } from '../core/Work';
import { completionsOf } from './opening';

/** Closing deletes and rewrites them all in one commit, which Firestore limits to 10 MiB. */
const BYTES_OF_ALL_RESPONSES = 4_000_000;

/** Everyone who is asked has an equal share, so that a survey can always be closed. */
export function requireRoomFor(survey: Survey, answers: Answers): void {
  const share = BYTES_OF_ALL_RESPONSES / survey.askedCount;
  const size = Buffer.byteLength(JSON.stringify(answers));
  if (size > share)
    throw new Refusal(
      t('surveys.errors.answersTooLong', {
        percent: Math.ceil(100 - (100 * share) / size),
      }),
      { code: 'invalid-argument' },
    );
}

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
