import type { FirebaseHandles } from '@typings/platform';

type Listen = FirebaseHandles['listen'];

const ASK_AGAIN_AFTER = 10_000;

/**
 * Unlike Firestore, its emulator can keep a new record from a listener for good: it misses a
 * write made as the listener starts, or announces one so late that the SDK discards it.
 * So a listener that finds nothing starts afresh.
 */
export const askingAgainIfEmpty =
  (listen: Listen): Listen =>
  (target, options, onNext, onError) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function start(): () => void {
      return listen(
        target,
        options,
        snapshot => {
          clearTimeout(timer);
          if ('docs' in snapshot ? snapshot.empty : !snapshot.exists())
            timer = setTimeout(restart, ASK_AGAIN_AFTER);
          onNext(snapshot);
        },
        error => {
          clearTimeout(timer);
          onError(error);
        },
      );
    }
    function restart(): void {
      stop();
      stop = start();
    }

    let stop = start();
    return () => {
      clearTimeout(timer);
      stop();
    };
  };
