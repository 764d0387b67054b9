import type { Sweep } from '../core/area';
import { database } from '../core/Reader';
import { transact } from '../core/Work';
import { sealIfDue } from './closing';
import {
  openSurvey,
  REMIND_BEFORE_CLOSE,
  tellThoseYetToAnswer,
} from './opening';

export const openDueSurveys: Sweep = async now => {
  for (const { id } of await database.list('surveys', {
    where: [
      ['scheduled', '==', true],
      ['opensAt', '<=', now],
    ],
  })) {
    await transact(async work => {
      const survey = await work.get('surveys', id);
      if (survey?.scheduled && survey.opensAt <= now)
        await openSurvey(work, survey);
    });
  }
};

export const closeOrRemindSurveys: Sweep = async now => {
  for (const { id } of await database.list('surveys', {
    where: [
      ['status', '==', 'open'],
      ['closesAt', '<=', now + REMIND_BEFORE_CLOSE],
    ],
  })) {
    await transact(async work => {
      const survey = await sealIfDue(work, await work.require('surveys', id));
      const secret = await work.require('surveySecrets', id);
      if (survey.status !== 'open' || secret.remindedOfClose) return;
      work.set('surveySecrets', { ...secret, remindedOfClose: true });
      await tellThoseYetToAnswer(work, survey, 'reminder');
    });
  }
};
