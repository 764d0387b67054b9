import type { Instant } from '../time';

export type ThreadSubject =
  'document' | 'agendaItem' | 'resolution' | 'minutes';

export interface Comment {
  id: string;
  boardId: string;
  subjectType: ThreadSubject;
  subjectId: string;
  userId: string;
  text: string;
  createdAt: Instant;
}

export interface DiscussionCollections {
  comments: Comment;
}
