import { Refusal } from '@domain/Refusal';
import type { Survey } from '@domain/surveys/records';
import { surveyStatusAt } from '@domain/surveys/standing';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import type { Reader } from '../core/Reader';

/** For an administrator's action on one survey, logged under that survey's title. */
export const onSurvey = {
  allow: 'admin',
  target: (
    reader: Reader,
    { surveyId }: { surveyId: string },
  ): Promise<Survey> => reader.require('surveys', surveyId),
  audit: ({ target }: { target: Survey }): string => target.title,
} as const;

export function requireOpen(survey: Survey, now: Instant): void {
  if (surveyStatusAt(survey, now) !== 'open')
    throw new Refusal(t('surveys.answer.closed'));
}

export function requireDraft(survey: Survey): void {
  if (survey.status !== 'draft') throw new Refusal(t('surveys.errors.fixed'));
}
