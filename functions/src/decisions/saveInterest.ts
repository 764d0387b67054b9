import * as contracts from '@domain/decisions/contracts';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction, namedBoard } from '../core/action';
import { notFound } from '../core/Reader';
import { interestsOf } from './interests';

export const saveInterest = boardAction(contracts.saveInterest, {
  allow: 'anyMember',
  target: namedBoard,
  // The log outlives a person's data, so it never says what the interest is.
  audit: () => '',
  async run({ work, input: { interestId, ...fields }, caller }) {
    const own = await interestsOf(work, caller);
    const max = contracts.DECISION_LIMITS.interests;
    if (interestId && !own.some(({ id }) => id === interestId))
      throw notFound();
    if (!interestId && own.length >= max)
      throw new Refusal(t('decisions.errors.tooManyInterests', { max }));
    const { id } = work.set('interests', {
      ...fields,
      id: interestId ?? newId(),
      userId: caller.userId,
      updatedAt: work.now,
    });
    return { interestId: id };
  },
});
