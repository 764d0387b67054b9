import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { DeviceMemory } from '@services/deviceMemory.service';
import { deviceSlice } from './slices/device.slice';
import { sessionSlice, type SessionState } from './slices/session.slice';

const reducer = combineSlices(sessionSlice, deviceSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

/** Starts from the saved session, so that a restart needs no network. */
export function createAppStore(memory: DeviceMemory): AppStore {
  const session = memory.read<SessionState>('session');
  const appearance = memory.read<string>('appearance');
  const store = configureStore({
    reducer,
    preloadedState: {
      session:
        session?.status === 'signedIn' && Array.isArray(session.memberships)
          ? session
          : undefined,
      device: {
        online: true,
        appearance:
          appearance === 'light' || appearance === 'dark'
            ? appearance
            : 'system',
      },
    } as Partial<AppState>,
  });
  store.subscribe(() => {
    memory.write('session', store.getState().session);
    memory.write('appearance', store.getState().device.appearance);
  });
  return store;
}
