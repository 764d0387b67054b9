import { DAY, type Instant } from '@domain/time';
import { eraseAll } from '../core/Work';
import { addressKeyOf } from './codes';

/** An administrator can still resend an expired invitation for this long. */
const EXPIRED_INVITATIONS_STAY = 30 * DAY;

/** Erases an address's invitations to every board, its codes, and their unsent mail. */
export async function eraseInvitations(email: string): Promise<void> {
  const addressKey = addressKeyOf(email);
  await eraseAll('jobs', {
    where: [['userIds', 'array-contains', addressKey]],
  });
  await eraseAll('codes', { where: [['addressKey', '==', addressKey]] });
  await eraseAll('invitations', { where: [['email', '==', email]] });
}

export async function eraseExpiredCodes(now: Instant): Promise<void> {
  await eraseAll('codes', { where: [['expiresAt', '<=', now]] });
  await eraseAll('codeAllowances', { where: [['expiresAt', '<=', now]] });
  await eraseAll('invitations', {
    where: [['expiresAt', '<=', now - EXPIRED_INVITATIONS_STAY]],
  });
}
