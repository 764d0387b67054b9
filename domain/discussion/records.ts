import type { Instant } from '../time';

export type ThreadSubject =
  'document' | 'agendaItem' | 'resolution' | 'minutes';

export interface Thread {
  subjectType: ThreadSubject;
  subjectId: string;
}

export interface Comment extends Thread {
  id: string;
  boardId: string;
  userId: string;
  /** Holds mentions as ids: see `mentions.ts`. */
  text: string;
  createdAt: Instant;
  editedAt: Instant | null;
}

/** How far a person has read a thread. Its id is `<userId>_<threadId>`. */
export interface ThreadMark {
  id: string;
  boardId: string;
  userId: string;
  readUpTo: Instant;
}

export interface Announcement {
  id: string;
  boardId: string;
  /** Null for the whole board. */
  committeeId: string | null;
  authorId: string;
  title: string;
  text: string;
  audience: string[];
  createdAt: Instant;
}

export interface DiscussionCollections {
  comments: Comment;
  threadMarks: ThreadMark;
  announcements: Announcement;
}
