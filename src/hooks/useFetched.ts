import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Live } from '@typings/live';
import { useOnline } from './useSession';

export type Fetched<Data> = Live<Data> & { error: Error | null };

/** What comes from the device, or else once from a server. It is held only while it is shown. */
export function useFetched<Data>(
  queryKey: QueryKey,
  load: () => Promise<Data>,
): Fetched<Data> {
  const online = useOnline();
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: load,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    structuralSharing: false,
  });
  const retry = (): void => {
    void refetch({ cancelRefetch: false });
  };
  const onContact = useEffectEvent(() => error && retry());
  useEffect(() => {
    if (online) onContact();
  }, [online]);

  if (data !== undefined) return { status: 'ready', data, error: null, retry };
  const failure = online ? 'error' : 'offline';
  return { status: error ? failure : 'loading', data: undefined, error, retry };
}
