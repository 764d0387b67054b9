import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { scopeOf } from '@services/scope';
import type { Live } from '@typings/live';
import { useExplain } from './useAction';
import { useMembership, useOnline } from './useSession';

/**
 * The result of long work on the device, named by `key`. The work is cancelled and its
 * result dropped when nothing shows it any more. Without work, it stays loading.
 * With `keepsLast`, the result for the last key shows until the next is ready.
 */
export function useDeviceWork<Result>(
  key: unknown[],
  work: ((signal: AbortSignal) => Promise<Result>) | null,
  { keepsLast = false } = {},
): Live<Result> {
  const { userId, boardId } = useMembership();
  const online = useOnline();
  const explain = useExplain();
  const { data, isError, refetch } = useQuery<Result>({
    queryKey: [`${scopeOf(userId, boardId)}/work`, ...key],
    queryFn: work
      ? ({ signal }) =>
          work(signal).catch(error => {
            throw signal.aborted ? error : explain(error);
          })
      : skipToken,
    placeholderData: keepsLast ? keepPreviousData : undefined,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    structuralSharing: false,
  });

  const retryIfFailed = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (online) void retryIfFailed();
  }, [online]);

  return useMemo(() => {
    const retry = (): unknown => refetch();
    if (data !== undefined) return { status: 'ready', data, retry };
    const failure = online ? 'error' : 'offline';
    return { status: isError ? failure : 'loading', data: undefined, retry };
  }, [data, isError, online, refetch]);
}
