import { deleteSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { onSurvey, requireDraft } from './guards';

export const deleteSurveyAction = boardAction(deleteSurvey, {
  ...onSurvey,
  run({ work, target }) {
    requireDraft(target);
    work.delete('surveys', target.id);
  },
});
