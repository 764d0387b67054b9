import type { CollectionName } from '@domain/collections';
import type { AppStore } from '@store/store';
import type { CrashReporter } from '@typings/platform';
import type { Source } from '@typings/source';
import { isRefusedByRules } from './failures';
import type { SourceData } from './overlay';
import type { Records } from './records.service';
import { savedKey, type SavedData } from './savedData.service';

/** Going back to a screen within this time costs no new reads. */
const LINGER = 30_000;
/** Records that others hang on, and whose loss takes those along. */
const PARENTS: CollectionName[] = ['documents', 'meetings', 'resolutions'];

interface Watch {
  key: string;
  source: Source;
  watchers: Set<(failed: boolean) => void>;
  failed: boolean;
  stop(): void;
  closing?: ReturnType<typeof setTimeout>;
}

export interface LiveData {
  /** Keeps a source's saved data current until the returned function is called. */
  watch(source: Source, onFailedChange: (failed: boolean) => void): () => void;
  retryFailed(): void;
  /** Listens afresh in a scope, as is needed once grants change. */
  restart(scope: string): void;
  detach(scope: string): void;
}

interface Parts {
  store: AppStore;
  records: Records;
  saved: SavedData;
  crashReporter: CrashReporter;
  onLost(boardId: string, recordId: string): void;
}

/** One Firestore listener per source, however many screens show it. */
export function createLiveData({
  store,
  records,
  saved,
  crashReporter,
  onLost,
}: Parts): LiveData {
  const watches = new Map<string, Watch>();

  function setFailed(watch: Watch, failed: boolean): void {
    watch.failed = failed;
    watch.watchers.forEach(tell => tell(failed));
  }

  function receive(watch: Watch, data: SourceData): void {
    const { key, source } = watch;
    const newlyGone = data === null && saved.read(key) !== null;
    saved.write(key, source, data);
    if (
      newlyGone &&
      'id' in source &&
      source.boardId &&
      PARENTS.includes(source.collection)
    )
      onLost(source.boardId, source.id);
  }

  function start(watch: Watch, tokenIsFresh = false): void {
    watch.stop();
    setFailed(watch, false);
    let stopped = false;

    async function handle(error: unknown): Promise<void> {
      if (!isRefusedByRules(error)) throw error;
      if (!tokenIsFresh) {
        await records.refreshToken();
        if (!stopped) start(watch, true);
      } else if ('id' in watch.source) {
        receive(watch, null);
        // A refusal ends the listener, so the next screen that asks must try again.
        watch.failed = true;
      } else {
        receive(watch, []);
        setFailed(watch, true);
      }
    }

    const unsubscribe = records.listen(
      watch.source,
      data => {
        tokenIsFresh = false;
        receive(watch, data);
      },
      error =>
        handle(error).catch(failure => {
          crashReporter.capture(failure, 'sync');
          if (!stopped) setFailed(watch, true);
        }),
    );
    watch.stop = () => {
      stopped = true;
      unsubscribe();
    };
  }

  function close(id: string, watch: Watch): void {
    clearTimeout(watch.closing);
    watch.stop();
    if (watches.get(id) === watch) watches.delete(id);
  }

  /** A list's lingering shorter page would overwrite the longer one. */
  function closeRivalsOf(current: Watch): void {
    for (const [id, watch] of watches) {
      if (
        watch !== current &&
        watch.key === current.key &&
        watch.watchers.size === 0
      )
        close(id, watch);
    }
  }

  const inScope = (scope: string): [string, Watch][] =>
    [...watches].filter(([, { key }]) => key.startsWith(`${scope}/`));

  return {
    watch(source, onFailedChange) {
      const { userId } = store.getState().session;
      if (!userId) return () => undefined;
      const id = userId + JSON.stringify(source);
      const watch: Watch = watches.get(id) ?? {
        key: savedKey(userId, source),
        source,
        watchers: new Set(),
        failed: true,
        stop: () => undefined,
      };
      watches.set(id, watch);
      closeRivalsOf(watch);
      clearTimeout(watch.closing);
      watch.watchers.add(onFailedChange);
      if (watch.failed) start(watch);
      else onFailedChange(false);
      return () => {
        watch.watchers.delete(onFailedChange);
        if (watch.watchers.size === 0 && watches.get(id) === watch)
          watch.closing = setTimeout(() => close(id, watch), LINGER);
      };
    },
    retryFailed: () => watches.forEach(watch => watch.failed && start(watch)),
    restart: scope => inScope(scope).forEach(([, watch]) => start(watch)),
    detach: scope => inScope(scope).forEach(([id, watch]) => close(id, watch)),
  };
}
