import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, type SetStateAction } from 'react';
import { scopeOf } from '@services/scope';
import { useServices } from './useServices';
import { useMembership } from './useSession';

/**
 * A value that never leaves this device, such as a draft. It survives a restart and
 * goes with the board. Setting null removes it; the setter returns false on a full device.
 */
export function useDeviceValue<Value>(
  name: string,
): [Value | null, (next: SetStateAction<Value | null>) => boolean] {
  const { memory, saved } = useServices();
  const { userId, boardId } = useMembership();
  const key = `${scopeOf(userId, boardId)}/values/${name}`;
  const { data } = useQuery<Value | null>({
    queryKey: [key],
    queryFn: skipToken,
    initialData: () => memory.read<Value>(key) ?? null,
  });

  const setValue = useCallback(
    (next: SetStateAction<Value | null>): boolean => {
      const value =
        next instanceof Function
          ? next(saved.queryClient.getQueryData<Value>([key]) ?? null)
          : next;
      saved.queryClient.setQueryData([key], value);
      if (value !== null) return memory.write(key, value);
      memory.remove(key);
      return true;
    },
    [key, memory, saved],
  );
  return [data ?? null, setValue];
}
