import { createHmac } from 'node:crypto';
import { canSee } from '@domain/access';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import { answersSchema } from '@domain/surveys/answers';
import { answerSurvey } from '@domain/surveys/contracts';
import { completionId } from '@domain/surveys/records';
import { batchOf } from '@domain/surveys/results';
import { t } from '@domain/text';
import { dayIn } from '@domain/time';
import { boardAction } from '../core/action';
import { parse } from '../core/runner';
import { requireRoomFor, sealSurvey } from './closing';
import { onSurvey, requireOpen } from './guards';

export const answerSurveyAction = boardAction(answerSurvey, {
  ...onSurvey,
  allow: 'anyMember',
  audit: null,
  async run({ work, target: survey, caller, input }) {
    const { userId } = caller;
    const completion = await work.get(
      'surveyCompletions',
      completionId(survey.id, userId),
    );
    if (!completion || !canSee(caller, survey))
      throw new Refusal(t('surveys.answer.notAsked'), {
        code: 'permission-denied',
      });
    if (completion.submitted)
      throw new Refusal(t('surveys.errors.alreadyAnswered'));
    requireOpen(survey, work.now);

    const answers = parse(answersSchema(survey.questions), input.answers);
    requireRoomFor(survey, answers);

    const secret = await work.require('surveySecrets', survey.id);
    work.set('surveyResponses', {
      id: newId(),
      surveyId: survey.id,
      respondentKey: secret.salt
        ? createHmac('sha256', secret.salt).update(userId).digest('hex')
        : userId,
      answers,
      submittedAt: dayIn(work.now, 'UTC'),
      batch: batchOf(secret.responseCount),
    });
    work.set('surveyCompletions', { ...completion, submitted: true });
    const { responseCount } = work.set('surveySecrets', {
      ...secret,
      responseCount: secret.responseCount + 1,
    });
    if (responseCount === survey.askedCount) await sealSurvey(work, survey);
  },
});
