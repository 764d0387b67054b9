import type { ProfileEdit } from '@domain/account/profile';
import type { User } from '@domain/account/records';
import type { Live } from '@typings/live';
import { useRecord } from './useLive';
import { useServices } from './useServices';
import { useUserId } from './useSession';

/** The signed-in person's own profile, with or without a board. */
export function useProfile(): Live<User | null> {
  const id = useUserId();
  return useRecord(id ? { boardId: null, collection: 'users', id } : null);
}

export function useSaveProfile(): (edit: ProfileEdit) => Promise<void> {
  const { records } = useServices();
  const id = useUserId();
  return edit => records.update('users', { id, ...edit });
}
