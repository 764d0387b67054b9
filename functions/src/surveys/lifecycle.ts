import { newId } from '@domain/ids';
import type { Lifecycle } from '../core/area';
import { eraseAll, transact } from '../core/Work';

export const surveysLifecycle: Lifecycle = {
  usesCommittee: (work, id) => work.has('surveys', ['asked', '==', id]),

  /** Every answer stays in the results; named ones lose their name. */
  async eraseUser(userId) {
    await transact(async work => {
      for (const response of await work.list('surveyResponses', {
        where: [['respondentKey', '==', userId]],
      })) {
        work.set('surveyResponses', { ...response, respondentKey: newId() });
      }
    });
    await eraseAll('surveyCompletions', { where: [['userId', '==', userId]] });
  },
};
