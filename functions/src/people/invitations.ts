import type { User } from '@domain/account/records';
import { INVITATION_DAYS } from '@domain/people/limits';
import type { Invitation } from '@domain/people/records';
import { t } from '@domain/text';
import { DAY } from '@domain/time';
import { administratorIds } from '../access/members';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';
import { admit } from './admission';
import { addressKeyOf, issueCode } from './codes';

export function mailInvitation(
  work: Work,
  { id, email, expiresAt }: Invitation,
): void {
  issueCode(work, email, { id, purpose: 'join', expiresAt });
}

/** An address has one invitation to a board; a new one replaces it. */
export function sendInvitation(
  work: Work,
  details: Omit<Invitation, 'id' | 'sentAt' | 'expiresAt'>,
): void {
  const invitation = work.set('invitations', {
    ...details,
    id: `${details.boardId}_${addressKeyOf(details.email)}`,
    sentAt: work.now,
    expiresAt: work.now + INVITATION_DAYS * DAY,
  });
  mailInvitation(work, invitation);
}

export function dropInvitation(work: Work, id: string): void {
  work.delete('invitations', id);
  work.delete('codes', id);
}

export async function acceptInvitation(
  work: Work,
  invitationId: string,
  { id: userId, fullName }: User,
): Promise<{ boardId: string }> {
  const { boardId, role, title } = await work.require(
    'invitations',
    invitationId,
  );
  dropInvitation(work, invitationId);
  const toBeTold = await administratorIds(work, boardId);
  await admit(work, 'people.joinBoard', { boardId, userId, role, title });
  await notify(work, toBeTold, {
    boardId,
    topic: 'board',
    title: t('people.notices.joined', { name: fullName }),
    body: title || t(`common.roles.${role}`),
    link: { type: 'person', id: userId },
    aboutUserId: userId,
    mail: false,
  });
  return { boardId };
}
