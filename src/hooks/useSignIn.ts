import { useRef } from 'react';
import type { Credentials } from '@domain/people/credentials';
import { t } from '@domain/text';
import type { SignOnProof } from '@services/openId.service';
import {
  connectSignOn,
  currentLogin,
  signInWithPassword,
  signInWithProof,
} from '@services/signIn.service';
import { useTask } from './useAction';
import { useServices } from './useServices';

export const useLogin = (): ReturnType<typeof currentLogin> =>
  currentLogin(useServices());

export function useConnectSignOn(): (proof: SignOnProof) => Promise<unknown> {
  const services = useServices();
  const { run } = useTask();
  return proof =>
    run(() => connectSignOn(services, proof), {
      done: t('people.signOn.done'),
    });
}

/** A sign-on that Firebase would not join to an account is connected once that account's password is given. */
export function useSignIn(): {
  withPassword(credentials: Credentials): Promise<void>;
  withProof(proof: SignOnProof): Promise<void>;
} {
  const services = useServices();
  const connect = useConnectSignOn();
  const lastProof = useRef<SignOnProof | null>(null);
  return {
    async withPassword(credentials) {
      await signInWithPassword(services, credentials);
      if (lastProof.current?.email === credentials.email)
        await connect(lastProof.current);
    },
    withProof(proof) {
      lastProof.current = proof;
      return signInWithProof(services, proof);
    },
  };
}
