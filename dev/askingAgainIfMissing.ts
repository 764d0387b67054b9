import type { FirebaseHandles } from '@typings/platform';

type Listen = FirebaseHandles['listenToRecord'];

const ASK_AGAIN_AFTER = 10_000;

/**
 * Unlike Firestore, its emulator can report a moment as complete while an earlier write is
 * still on its way. The SDK then discards the new record as outdated, and holds it to be
 * missing for as long as the listener lives. So a listener that finds nothing starts afresh.
 */
export const askingAgainIfMissing =
  (listen: Listen): Listen =>
  (reference, options, onNext, onError) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function start(): () => void {
      return listen(
        reference,
        options,
        snapshot => {
          clearTimeout(timer);
          if (!snapshot.exists()) timer = setTimeout(restart, ASK_AGAIN_AFTER);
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
