import { scopeOf } from '@services/scope';
import type { Live } from '@typings/live';
import { useExplain } from './useAction';
import { useFetched, type FetchOptions } from './useFetched';
import { useMembership } from './useSession';

/** Long work on a board's text. It is cancelled once nothing shows it, and a fault in it is reported. */
export function useDeviceWork<Result>(
  key: unknown[],
  work: ((signal: AbortSignal) => Promise<Result>) | null,
  options?: FetchOptions,
): Live<Result> {
  const { userId, boardId } = useMembership();
  const explain = useExplain();
  return useFetched(
    [`${scopeOf(userId, boardId)}/work`, ...key],
    work &&
      (signal =>
        work(signal).catch(error => {
          throw signal.aborted ? error : explain(error);
        })),
    options,
  );
}
