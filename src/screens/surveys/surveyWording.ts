import type { Survey } from '@domain/surveys/records';
import { surveyStatusAt } from '@domain/surveys/standing';
import { t } from '@domain/text';
import { formatInstant, type Instant } from '@domain/time';
import { dotted } from '@utils/dotted';

export const stateOf = (
  survey: Survey,
  now: Instant,
): Survey['status'] | 'scheduled' =>
  survey.scheduled ? 'scheduled' : surveyStatusAt(survey, now);

export const summaryOf = (survey: Survey): string =>
  dotted(
    t(survey.anonymous ? 'surveys.anonymous' : 'surveys.named'),
    t('surveys.questionCount', { count: survey.questions.length }),
  );

export function timingOf(survey: Survey, now: Instant): string {
  const state = stateOf(survey, now);
  if (state === 'scheduled')
    return t('surveys.opens', {
      when: formatInstant(survey.opensAt, 'dateTime'),
    });
  if (state === 'closed')
    return t('surveys.openedOn', {
      when: formatInstant(survey.opensAt, 'date'),
    });
  return t('surveys.closes', {
    when: formatInstant(survey.closesAt, 'dateTime'),
  });
}
