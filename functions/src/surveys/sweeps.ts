import type { Sweep } from '../core/area';
import { sweepEach } from '../core/sweeps';
import { sealIfDue } from './closing';
import {
  openSurvey,
  REMIND_BEFORE_CLOSE,
  tellThoseYetToAnswer,
} from './opening';

export const openDueSurveys: Sweep = now =>
  sweepEach(
    'surveys',
    {
      where: [
        ['scheduled', '==', true],
        ['opensAt', '<=', now],
      ],
    },
    openSurvey,
  );

export const closeOrRemindSurveys: Sweep = now =>
  sweepEach(
    'surveys',
    {
      where: [
        ['status', '==', 'open'],
        ['closesAt', '<=', now + REMIND_BEFORE_CLOSE],
      ],
    },
    async (work, closing) => {
      const survey = await sealIfDue(work, closing);
      const secret = await work.require('surveySecrets', survey.id);
      if (survey.status !== 'open' || secret.remindedOfClose) return;
      work.set('surveySecrets', { ...secret, remindedOfClose: true });
      await tellThoseYetToAnswer(work, survey, 'reminder');
    },
  );
