import type { CollectionName } from '@domain/collections';
import { connectionChanged } from '@store/slices/device.slice';
import { createAppStore, type AppStore } from '@store/store';
import type { Platform } from '@typings/platform';
import { createCallAction, type CallAction } from './actions.service';
import { createClock, type Clock } from './clock.service';
import { createDeviceMemory, type DeviceMemory } from './deviceMemory.service';
import { createLiveData, type LiveData } from './live.service';
import { createOutbox, type Outbox } from './outbox.service';
import { createRecords, type Records } from './records.service';
import { createSavedData, type SavedData } from './savedData.service';
import { scopeOf } from './scope';
import { startSession, type Session } from './session.service';

/** Long enough for the screens of a lost board to close. */
const SCREENS_CLOSED = 500;

/** The shared services. A feature's own service is a set of functions that take this. */
export interface Services {
  platform: Platform;
  store: AppStore;
  memory: DeviceMemory;
  saved: SavedData;
  records: Records;
  live: LiveData;
  outbox: Outbox;
  clock: Clock;
  session: Session;
  call: CallAction;
  /** Removes the device's copies of a paper or meeting that the person can no longer see. */
  forget(boardId: string, recordId: string): void;
  /** The same for a recusal, which leaves the paper's title. */
  forgetContents(boardId: string, documentId: string): void;
}

function createServices(platform: Platform): Services {
  const { crashReporter, downloads, firebase } = platform;
  const report = (error: unknown): void => crashReporter.capture(error, 'sync');
  const memory = createDeviceMemory(platform.cacheStorage, crashReporter);
  const store = createAppStore(memory);
  const saved = createSavedData(memory);
  const records = createRecords(firebase, store);
  const clock = createClock(firebase.clockUrl, memory);
  const live = createLiveData({
    store,
    records,
    saved,
    crashReporter,
    onLost: forget,
  });
  const outbox = createOutbox({
    storage: platform.queueStorage,
    records,
    clock,
    crashReporter,
    isOnline() {
      const { online, outdated } = store.getState().device;
      return online && !outdated && store.getState().session.userId !== null;
    },
    onSent: saved.absorb,
  });

  function forget(
    boardId: string,
    recordId: string,
    sparing?: CollectionName,
  ): void {
    const scope = scopeOf(store.getState().session.userId ?? '', boardId);
    saved.forget(scope, recordId, sparing);
    downloads.remove(`${scope}/${recordId}`).catch(report);
  }

  function isInUse(scope: string): boolean {
    const { userId, memberships } = store.getState().session;
    return (
      scope === userId ||
      (memberships ?? []).some(
        membership => scopeOf(membership.userId, membership.boardId) === scope,
      )
    );
  }

  async function purge(scope: string, keepUnsent: boolean): Promise<void> {
    live.detach(scope);
    saved.purge(scope);
    await Promise.all([
      keepUnsent || outbox.purge(scope),
      downloads.remove(scope),
    ]).catch(report);
  }

  /** The one way out, for removal, sign-out and deletion alike. */
  function tearDown(scope: string, { keepUnsent = false } = {}): Promise<void> {
    // Screens save drafts and reading progress as they close, after the first purge.
    setTimeout(
      () => isInUse(scope) || purge(scope, keepUnsent),
      SCREENS_CLOSED,
    );
    return purge(scope, keepUnsent);
  }

  platform.watchConnection(online => {
    if (online && !store.getState().device.online)
      records.reconnect().catch(report);
    store.dispatch(connectionChanged(online));
    if (!online) return;
    live.retryFailed();
    void outbox.send();
    clock.measureOffset().catch(() => undefined);
  });

  const session = startSession({
    platform,
    store,
    memory,
    records,
    live,
    outbox,
    tearDown,
  });
  return {
    platform,
    store,
    memory,
    saved,
    records,
    live,
    outbox,
    clock,
    session,
    forget,
    forgetContents: (boardId, documentId) =>
      forget(boardId, documentId, 'documents'),
    call: createCallAction(firebase, store),
  };
}

const built = new WeakMap<Platform, Services>();

/** Built once per platform, since Android mounts the app again when its activity restarts. */
export function servicesFor(platform: Platform): Services {
  if (!built.has(platform)) built.set(platform, createServices(platform));
  return built.get(platform) as Services;
}
