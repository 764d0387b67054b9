import {
  linkWithCredential,
  OAuthProvider,
  signInWithCredential,
  signInWithEmailAndPassword,
  type OAuthCredential,
  type User,
} from 'firebase/auth';
import type { Credentials } from '@domain/people/credentials';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { codeOf } from './failures';
import type { SignOnProof } from './openId.service';
import type { Services } from './services';

function explanationOf(code: string): string {
  switch (code) {
    case 'auth/invalid-credential':
    case 'auth/wrong-password':
    case 'auth/user-not-found':
    case 'auth/invalid-email':
    case 'auth/user-disabled':
      return t('people.signIn.incorrect');
    case 'auth/too-many-requests':
      return t('people.signIn.tooManyTries');
    case 'auth/account-exists-with-different-credential':
      return t('people.signOn.needsPassword');
    case 'auth/credential-already-in-use':
    case 'auth/email-already-in-use':
      return t('people.signOn.taken');
    case 'auth/requires-recent-login':
      return t('errors.signedOut');
    default:
      return t('people.signIn.unreachable');
  }
}

function refuse(error: unknown): never {
  throw new Refusal(explanationOf(codeOf(error)));
}

const credentialOf = ({
  providerId,
  idToken,
  rawNonce,
}: SignOnProof): OAuthCredential =>
  new OAuthProvider(providerId).credential({ idToken, rawNonce });

export async function signInWithPassword(
  { platform }: Services,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(
    platform.firebase.auth,
    email,
    password,
  ).catch(refuse);
}

export async function signInWithProof(
  { platform }: Services,
  proof: SignOnProof,
): Promise<void> {
  await signInWithCredential(platform.firebase.auth, credentialOf(proof)).catch(
    refuse,
  );
}

/** Otherwise the finder of a phone could connect their own sign-on to its account. */
export function requireProofOf(email: string | null, proof: SignOnProof): void {
  if (proof.email !== email)
    throw new Refusal(t('people.signOn.otherAddress', { email }));
}

/** From now on, this sign-on leads to the signed-in person's account. */
export async function connectSignOn(
  { platform }: Services,
  proof: SignOnProof,
): Promise<void> {
  const user = platform.firebase.auth.currentUser as User;
  requireProofOf(user.email, proof);
  await linkWithCredential(user, credentialOf(proof)).catch(refuse);
}

export function currentLogin({ platform }: Services): {
  email: string;
  hasSignOn: boolean;
} {
  const user = platform.firebase.auth.currentUser;
  return {
    email: user?.email ?? '',
    hasSignOn: (user?.providerData ?? []).some(
      ({ providerId }) => providerId === platform.signOn?.providerId,
    ),
  };
}
