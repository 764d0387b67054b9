import { signInWithEmailAndPassword } from 'firebase/auth';
import type { Credentials } from '@domain/people/credentials';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { codeOf } from './failures';
import type { Services } from './services';

const WRONG_CREDENTIALS = [
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
  'auth/invalid-email',
  'auth/user-disabled',
];

export function signInFailure(error: unknown): Refusal {
  if (WRONG_CREDENTIALS.includes(codeOf(error)))
    return new Refusal(t('people.signIn.incorrect'));
  return new Refusal(
    t(
      codeOf(error) === 'auth/too-many-requests'
        ? 'people.signIn.tooManyTries'
        : 'people.signIn.unreachable',
    ),
  );
}

export async function signInWithPassword(
  { platform }: Services,
  { email, password }: Credentials,
): Promise<void> {
  try {
    await signInWithEmailAndPassword(platform.firebase.auth, email, password);
  } catch (error) {
    throw signInFailure(error);
  }
}
