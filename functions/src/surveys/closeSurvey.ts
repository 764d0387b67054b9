import { closeSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { sealSurvey } from './closing';
import { itsTitle, namedSurvey, requireOpen } from './target';

export const closeSurveyAction = boardAction(closeSurvey, {
  allow: 'admin',
  target: namedSurvey,
  audit: itsTitle,
  async run({ work, target }) {
    requireOpen(target, work.now);
    await sealSurvey(work, target);
  },
});
