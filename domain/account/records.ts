import type { Instant } from '../time';

export interface User {
  id: string;
  authSubject: string;
  fullName: string;
  email: string;
  phone: string | null;
  /** The photo's address relative to the file host: its storage key. */
  photoUrl: string | null;
  contactVisible: boolean;
  createdAt: Instant;
}

/** Which sign-ins still count, in the seconds of a token's `auth_time`. */
export interface SignInLimit {
  signInsValidFrom: number;
  /** The one earlier sign-in that survives: the device that ended the others. */
  keptSignIn: number | null;
}

export const NO_SIGN_IN_LIMIT: SignInLimit = {
  signInsValidFrom: 0,
  keptSignIn: null,
};

/** The server's own record of a person. */
export interface Account extends SignInLimit {
  id: string;
  /** Set from the moment that deletion is requested. */
  hidden: boolean;
}

export const TOPICS = [
  'meetings',
  'documents',
  'actionItems',
  'surveys',
  'decisions',
  'discussion',
  'board',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface Settings {
  id: string;
  /** Topics that send no mail. */
  mutedMail: Topic[];
  /** Topics that arrive in the inbox already read, so they raise no badge or alert. */
  mutedAlerts: Topic[];
}

export interface NotificationLink {
  type:
    | 'meeting'
    | 'document'
    | 'actionItem'
    | 'survey'
    | 'resolution'
    | 'minutes'
    | 'thread'
    | 'announcement'
    | 'person';
  /** The record whose hiding takes the notice back. */
  id: string;
  /** For a thread, whose `id` is that of its paper, resolution or meeting. */
  threadId?: string;
}

export interface Notification {
  id: string;
  boardId: string;
  userId: string;
  topic: Topic;
  title: string;
  body: string;
  linkType: NotificationLink['type'];
  linkId: string;
  threadId: string | null;
  /** Whoever the text names, so that erasing them erases it. */
  aboutUserId: string | null;
  read: boolean;
  createdAt: Instant;
}

/** Its id is the person's. */
export interface DeletionRequest {
  id: string;
  userId: string;
  requestedAt: Instant;
  status: 'received' | 'done';
}

export interface AccountCollections {
  users: User;
  accounts: Account;
  settings: Settings;
  notifications: Notification;
  deletionRequests: DeletionRequest;
}
