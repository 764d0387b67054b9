import { deleteSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { itsTitle, namedSurvey, requireDraft } from './target';

export const deleteSurveyAction = boardAction(deleteSurvey, {
  allow: 'admin',
  target: namedSurvey,
  audit: itsTitle,
  run({ work, target }) {
    requireDraft(target);
    work.delete('surveys', target.id);
  },
});
