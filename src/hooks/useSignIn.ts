import type { Credentials } from '@domain/people/credentials';
import { signInWithPassword } from '@services/signIn.service';
import { useServices } from './useServices';

export function usePasswordSignIn(): (
  credentials: Credentials,
) => Promise<void> {
  const services = useServices();
  return credentials => signInWithPassword(services, credentials);
}
