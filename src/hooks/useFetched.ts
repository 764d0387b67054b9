import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Live } from '@typings/live';
import { useOnline } from './useSession';

export type Fetched<Data> = Live<Data> & { error: Error | null };

export interface FetchOptions {
  /** Shows the data of the last key until the next is ready. */
  keepsLast?: boolean;
}

/**
 * What comes from the device, or else once from a server. It is held only while it is
 * shown. Without `load`, it stays loading.
 */
export function useFetched<Data>(
  queryKey: QueryKey,
  load: ((signal: AbortSignal) => Promise<Data>) | null,
  { keepsLast }: FetchOptions = {},
): Fetched<Data> {
  const online = useOnline();
  const { data, error, refetch } = useQuery<Data>({
    queryKey,
    queryFn: load ? ({ signal }) => load(signal) : skipToken,
    placeholderData: keepsLast ? keepPreviousData : undefined,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    structuralSharing: false,
  });
  const fetched = useMemo<Fetched<Data>>(() => {
    const retry = (): void => {
      void refetch({ cancelRefetch: false });
    };
    if (data !== undefined)
      return { status: 'ready', data, error: null, retry };
    const failure = online ? 'error' : 'offline';
    return {
      status: error ? failure : 'loading',
      data: undefined,
      error,
      retry,
    };
  }, [data, error, online, refetch]);

  const onContact = useEffectEvent(() => error && fetched.retry());
  useEffect(() => {
    if (online) onContact();
  }, [online]);
  return fetched;
}
