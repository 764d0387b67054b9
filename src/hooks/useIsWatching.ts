import { useInForeground } from './useInForeground';
import { useOnline } from './useSession';

/** Whether what is on screen can be marked as read: the app is in front, and online. */
export function useIsWatching(): boolean {
  const inForeground = useInForeground();
  return useOnline() && inForeground;
}
