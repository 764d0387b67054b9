import type { Notifier } from '@typings/notifier';
import type { FirebaseHandles } from '@typings/platform';

export function createLocalNotifier(
  _firebase: FirebaseHandles,
  askPermission: () => Promise<boolean>,
): Notifier {
  return {
    requestPermission: askPermission,
    register: async () => undefined,
    onMessage: () => () => undefined,
  };
}
