import { closeSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { sealSurvey } from './closing';
import { onSurvey, requireOpen } from './guards';

export const closeSurveyAction = boardAction(closeSurvey, {
  ...onSurvey,
  async run({ work, target }) {
    requireOpen(target, work.now);
    await sealSurvey(work, target);
  },
});
