import { resendInvitation } from '@domain/people/contracts';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { sendInvitation } from './invitations';

export const resendInvitationAction = boardAction(resendInvitation, {
  allow: 'admin',
  target: (reader, input) => reader.require('invitations', input.invitationId),
  audit: ({ target }) => t(`common.roles.${target.role}`),
  run: ({ work, target }) => sendInvitation(work, target),
});
