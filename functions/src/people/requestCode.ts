import { requestCode } from '@domain/people/contracts';
import { CODE_REQUESTS_PER_DAY, RESET_MINUTES } from '@domain/people/limits';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { MINUTE } from '@domain/time';
import { publicAction } from '../core/action';
import { allowanceOf, issueCode } from './codes';
import { mailInvitation } from './invitations';

/** Answers alike for every address. Only the mailing job looks for an account. */
export const requestCodeAction = publicAction(requestCode, {
  async run({ work, input: { email, purpose } }) {
    const allowance = await allowanceOf(work, email);
    if (allowance.requests >= CODE_REQUESTS_PER_DAY)
      throw new Refusal(t('people.errors.tooManyCodes'), {
        code: 'resource-exhausted',
      });
    work.set('codeAllowances', {
      ...allowance,
      requests: allowance.requests + 1,
    });

    if (purpose === 'reset') {
      const expiresAt = work.now + RESET_MINUTES * MINUTE;
      issueCode(work, email, {
        id: `reset_${allowance.id}`,
        purpose,
        expiresAt,
      });
      return;
    }
    const invitations = await work.list('invitations', {
      where: [['email', '==', email]],
    });
    invitations.forEach(invitation => mailInvitation(work, invitation));
  },
});
