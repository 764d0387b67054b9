import { RESET_MINUTES } from '@domain/people/limits';
import type { MailedCode } from '@domain/people/records';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';
import type { Mail } from '../core/mail';
import type { Reader } from '../core/Reader';
import { profileWith } from './logins';

/** Null for a password reset of an address that has no account. */
export async function codeMail(
  reader: Reader,
  { id, purpose, expiresAt }: MailedCode,
  email: string,
  code: string,
): Promise<Mail | null> {
  if (purpose === 'reset') {
    if (!(await profileWith(reader, email))) return null;
    return {
      to: email,
      subject: t('people.mail.resetSubject'),
      text: t('people.mail.reset', { code, minutes: RESET_MINUTES }),
    };
  }
  const invitation = await reader.require('invitations', id);
  const board = await reader.require('boards', invitation.boardId);
  return {
    to: email,
    subject: t('people.mail.invitationSubject', { board: board.name }),
    text: [
      t('people.mail.invitation', {
        role: t(`people.asRole.${invitation.role}`),
        board: board.name,
        company: board.companyName,
      }),
      t('people.mail.howToJoin', {
        code,
        email,
        until: formatInstant(expiresAt, 'dateTimeWithZone', board.timeZone),
      }),
    ].join('\n\n'),
  };
}
