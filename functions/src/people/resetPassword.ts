import { resetPassword } from '@domain/people/contracts';
import { publicAction } from '../core/action';
import { notFound } from '../core/Reader';
import { withCode } from './codes';
import { profileWith, setPassword } from './logins';
import { endSignIns } from './signIns';

export const resetPasswordAction = publicAction(resetPassword, {
  async prepare({ input }) {
    const user = await withCode('reset', input, (work, codeId) => {
      work.delete('codes', codeId);
      return profileWith(work, input.email);
    });
    if (!user) throw notFound();
    await setPassword(user, input.password);
    return user;
  },
  // Last, so that a sign-in made with the old password in the meantime ends too.
  run: ({ work, prepared: user }) => endSignIns(work, user.id),
});
