import { openInvitation, type Welcome } from '@domain/people/contracts';
import { parse, type Action } from '../core/runner';
import { withCode } from './codes';
import { acceptInvitation } from './invitations';
import { profileWith, reclaimAddress } from './logins';

/** It keeps no receipt, since that would hold a name where a deletion cannot find it. */
export const openInvitationAction: Action<
  typeof openInvitation.input,
  Welcome
> = {
  contract: openInvitation,
  async perform(_identity, typed) {
    const attempt = parse(openInvitation.input, typed);
    const welcome = await withCode('join', attempt, async (work, id) => {
      const { boardId, role, fullName } = await work.require('invitations', id);
      const { name, companyName } = await work.require('boards', boardId);
      const user = await profileWith(work, attempt.email);
      if (user) await acceptInvitation(work, id, user);
      return {
        boardName: name,
        companyName,
        role,
        fullName,
        joined: user !== null,
      };
    });
    // Single sign-on cannot create the account while another holds its address.
    if (!welcome.joined) await reclaimAddress(attempt.email);
    return welcome;
  },
};
