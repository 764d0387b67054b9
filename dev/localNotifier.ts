import { onIdTokenChanged, type User } from 'firebase/auth';
import {
  collection,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { Notification } from '@domain/account/records';
import type { Notifier, PushMessage } from '@typings/notifier';
import type { FirebaseHandles } from '@typings/platform';

/** Stands in for a push service: each new unread notification raises a local event. */
export function createLocalNotifier(
  { auth, firestore }: FirebaseHandles,
  askPermission: () => Promise<boolean>,
): Notifier {
  const callbacks = new Set<(message: PushMessage) => void>();
  let stopListening: (() => void)[] = [];
  let stopFollowing: (() => void) | undefined;

  function raise({
    boardId,
    title,
    body,
    linkType,
    linkId,
    threadId,
  }: Notification): void {
    const link = {
      type: linkType,
      id: linkId,
      threadId: threadId ?? undefined,
    };
    callbacks.forEach(callback => callback({ boardId, title, body, link }));
  }

  const listen = (userId: string, boardId: string): (() => void) =>
    onSnapshot(
      query(
        collection(firestore, 'notifications'),
        where('boardId', '==', boardId),
        where('userId', '==', userId),
        where('read', '==', false),
        where('createdAt', '>', Date.now()),
        orderBy('createdAt', 'desc'),
      ),
      snapshot => {
        for (const { type, doc } of snapshot.docChanges())
          if (type !== 'removed') raise(doc.data() as Notification);
      },
      // A refusal means that the board was lost, and ends its listener.
      () => undefined,
    );

  async function follow(user: User | null): Promise<void> {
    const boardIds = ((await user?.getIdTokenResult())?.claims.boards ??
      []) as string[];
    stopListening.forEach(stop => stop());
    stopListening = user
      ? boardIds.map(boardId => listen(user.uid, boardId))
      : [];
  }

  return {
    requestPermission: askPermission,
    async register() {
      stopFollowing ??= onIdTokenChanged(auth, follow);
    },
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
