import { Refusal } from '@domain/Refusal';
import { extendSurvey } from '@domain/surveys/contracts';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { onSurvey, requireOpen } from './guards';

export const extendSurveyAction = boardAction(extendSurvey, {
  ...onSurvey,
  run({ work, target, input: { closesAt } }) {
    requireOpen(target, work.now);
    if (closesAt <= target.closesAt)
      throw new Refusal(t('surveys.errors.notLater'), { field: 'closesAt' });
    work.set('surveys', { ...target, closesAt });
  },
});
