import { openInvitation } from '@domain/people/contracts';
import { publicAction } from '../core/action';
import { withCode } from './codes';
import { acceptInvitation } from './invitations';
import { profileWith, reclaimAddress } from './logins';

export const openInvitationAction = publicAction(openInvitation, {
  repeatable: ({ joined }) => !joined,
  async prepare({ input }) {
    const welcome = await withCode('join', input, async (work, id) => {
      const { boardId, role, fullName } = await work.require('invitations', id);
      const { name, companyName } = await work.require('boards', boardId);
      const user = await profileWith(work, input.email);
      if (user) await acceptInvitation(work, id, user);
      return {
        boardName: name,
        companyName,
        role,
        // A receipt would keep the name where a deletion cannot find it.
        fullName: user ? null : fullName,
        joined: user !== null,
      };
    });
    // Single sign-on cannot create the account while another holds its address.
    if (!welcome.joined) await reclaimAddress(input.email);
    return welcome;
  },
  run: ({ prepared }) => prepared,
});
