import { NO_SIGN_IN_LIMIT, type User } from '@domain/account/records';
import type { Work } from '../core/Work';

/** Gives a Firebase Auth user their profile and the server's record of them. */
export function storeNewUser(
  work: Work,
  person: Pick<User, 'id' | 'email' | 'fullName'> & Partial<User>,
): User {
  work.set('accounts', { id: person.id, hidden: false, ...NO_SIGN_IN_LIMIT });
  return work.set('users', {
    authSubject: person.id,
    phone: null,
    photoUrl: null,
    contactVisible: false,
    createdAt: work.now,
    ...person,
  });
}
