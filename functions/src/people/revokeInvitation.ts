import { revokeInvitation } from '@domain/people/contracts';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { dropInvitation } from './invitations';

export const revokeInvitationAction = boardAction(revokeInvitation, {
  allow: 'admin',
  target: (reader, input) => reader.require('invitations', input.invitationId),
  audit: ({ target }) => t(`common.roles.${target.role}`),
  run: ({ work, target }) => dropInvitation(work, target.id),
});
