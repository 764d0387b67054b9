import { joinBoard } from '@domain/people/contracts';
import { syncClaims } from '../access/claims';
import { accountAction } from '../core/action';
import { auth } from '../core/firebase';
import { database } from '../core/Reader';
import { withCode } from './codes';
import { acceptInvitation } from './invitations';
import { createProfile } from './logins';

export const joinBoardAction = accountAction(joinBoard, {
  async prepare({ userId, input: { code, fullName } }) {
    const [login, profile] = await Promise.all([
      auth().getUser(userId),
      database.get('users', userId),
    ]);
    const email = profile?.email ?? login.email?.toLowerCase() ?? '';
    const joined = await withCode('join', { email, code }, async (work, id) =>
      acceptInvitation(
        work,
        id,
        profile ?? (await createProfile(work, { id: userId, email, fullName })),
      ),
    );
    if (!profile) await auth().updateUser(userId, { emailVerified: true });
    await syncClaims(userId);
    return joined;
  },
  run: ({ prepared }) => prepared,
});
