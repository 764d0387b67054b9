import type { NotificationLink } from '@domain/account/records';

export interface PushMessage {
  boardId: string;
  title: string;
  body: string;
  link: NotificationLink;
}

/** Push notifications. The inbox and badges come from Firestore, and work without one. */
export interface Notifier {
  /** Resolves to whether the person allowed notifications. */
  requestPermission(): Promise<boolean>;
  /** Starts receiving for the person who is signed in. */
  register(): Promise<void>;
  /** Returns a function that stops the callback. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}
