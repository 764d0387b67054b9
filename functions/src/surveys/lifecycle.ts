import { newId } from '@domain/ids';
import type { Lifecycle } from '../core/area';
import { eraseAll, transact } from '../core/Work';

export const surveysLifecycle: Lifecycle = {
  usesCommittee: async (work, committeeId) =>
    (
      await work.list('surveys', {
        where: [['asked', '==', committeeId]],
        limit: 1,
      })
    ).length > 0,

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
