import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOnline } from './useSession';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether what is on screen can be marked as read: the app is in front, and online. */
export function useIsWatching(): boolean {
  const inFront = useSyncExternalStore(
    subscribe,
    () => AppState.currentState === 'active',
  );
  return useOnline() && inFront;
}
