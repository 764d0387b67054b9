import { newId } from '@domain/ids';
import { joinWithPassword } from '@domain/people/contracts';
import { publicAction } from '../core/action';
import { withCode } from './codes';
import { acceptInvitation } from './invitations';
import { createProfile, setPassword } from './logins';

export const joinWithPasswordAction = publicAction(joinWithPassword, {
  // The code is spent before the login is made, so two tries at once cannot both set a password.
  async prepare({ input: { email, code, fullName, password } }) {
    const user = await withCode('join', { email, code }, async (work, id) => {
      const profile = await createProfile(work, {
        id: newId(),
        email,
        fullName,
      });
      await acceptInvitation(work, id, profile);
      return profile;
    });
    await setPassword(user, password);
  },
  run: () => undefined,
});
