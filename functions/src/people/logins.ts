import type { User } from '@domain/account/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { syncClaims } from '../access/claims';
import { storeNewUser } from '../access/users';
import { auth } from '../core/firebase';
import { database, type Reader } from '../core/Reader';
import type { Work } from '../core/Work';

/** An address belongs to whoever proved it with a code, whatever Firebase Auth has been told since. */
export async function profileWith(
  reader: Reader,
  email: string,
): Promise<User | null> {
  const [profile = null] = await reader.list('users', {
    where: [['email', '==', email]],
  });
  return profile;
}

export async function createProfile(
  work: Work,
  person: Pick<User, 'id' | 'email' | 'fullName'>,
): Promise<User> {
  if (await profileWith(work, person.email))
    throw new Refusal(t('people.errors.hasAccount'));
  return storeNewUser(work, person);
}

/** Anyone can register or adopt an address in Firebase Auth without owning it. This takes it back. */
export async function reclaimAddress(email: string): Promise<void> {
  const [holder] = (await auth().getUsers([{ email }])).users;
  if (!holder) return;
  const profile = await database.get('users', holder.uid);
  if (!profile) await auth().deleteUser(holder.uid);
  else if (profile.email !== email)
    await auth().updateUser(holder.uid, { email: profile.email });
}

/** Creates the login if it is missing, so a reset also mends a joining that was cut short. */
export async function setPassword(
  { id: uid, email }: User,
  password: string,
): Promise<void> {
  await reclaimAddress(email);
  const login = { email, emailVerified: true, password };
  const [existing] = (await auth().getUsers([{ uid }])).users;
  if (existing) await auth().updateUser(uid, login);
  else await auth().createUser({ uid, ...login });
  await syncClaims(uid);
}
