import { remindOfSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { tellThoseYetToAnswer } from './opening';
import { onSurvey, requireOpen } from './guards';

export const remindOfSurveyAction = boardAction(remindOfSurvey, {
  ...onSurvey,
  async run({ work, target }) {
    requireOpen(target, work.now);
    await tellThoseYetToAnswer(work, target, 'reminder');
  },
});
