import { remindOfSurvey } from '@domain/surveys/contracts';
import { boardAction } from '../core/action';
import { tellThoseYetToAnswer } from './opening';
import { itsTitle, namedSurvey, requireOpen } from './target';

export const remindOfSurveyAction = boardAction(remindOfSurvey, {
  allow: 'admin',
  target: namedSurvey,
  audit: itsTitle,
  async run({ work, target }) {
    requireOpen(target, work.now);
    await tellThoseYetToAnswer(work, target, 'reminder');
  },
});
