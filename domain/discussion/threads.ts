import type { Restricted } from '../access';
import type { Collections } from '../collections';
import type { Meeting } from '../meetings/records';
import type { Selection } from '../selection';
import { t } from '../text';
import type { Instant } from '../time';
import type { Comment, Thread, ThreadSubject } from './records';

export const SUBJECT_COLLECTION = {
  document: 'documents',
  agendaItem: 'agendaItems',
  resolution: 'resolutions',
  minutes: 'minutes',
} as const;

type SubjectRecord = Collections[(typeof SUBJECT_COLLECTION)[ThreadSubject]];

/** What a thread is about. Whoever `canOpen` it may read and write the thread. */
export interface Discussed extends Restricted {
  /** The paper, resolution or meeting that gives it its audience. */
  id: string;
  boardId: string;
  title: string;
}

export const threadIdOf = ({ subjectType, subjectId }: Thread): string =>
  `${subjectType}_${subjectId}`;

export function threadOf(threadId: string): Thread {
  const [subjectType, ...id] = threadId.split('_');
  return { subjectType: subjectType as ThreadSubject, subjectId: id.join('_') };
}

/** A thread's comments, newest first. */
export const commentsOn = (thread: Thread): Selection<keyof Comment> => ({
  where: [
    ['subjectType', '==', thread.subjectType],
    ['subjectId', '==', thread.subjectId],
  ],
  orderBy: ['createdAt', 'desc'],
});

/** Agenda items and minutes take their audience from a meeting. */
export function meetingFollowedBy(
  type: ThreadSubject,
  record: SubjectRecord,
): string | null {
  if (type === 'agendaItem')
    return (record as Collections['agendaItems']).meetingId;
  return type === 'minutes' ? record.id : null;
}

export function discussedOf(
  type: ThreadSubject,
  record: SubjectRecord,
  meeting: Meeting | null,
): Discussed | null {
  if (type === 'document' || type === 'resolution')
    return record as Collections['documents' | 'resolutions'];
  if (!meeting) return null;
  const { id, boardId, audience } = meeting;
  if (type === 'agendaItem') {
    const { title, recusedUserIds } = record as Collections['agendaItems'];
    return { id, boardId, title, audience, recusedUserIds };
  }
  return {
    id,
    boardId,
    title: t('discussion.minutesOf', { title: meeting.title }),
    audience:
      (record as Collections['minutes']).status === 'draft' ? [] : audience,
  };
}

export function unreadAmong(
  comments: Comment[],
  userId: string,
  readUpTo: Instant,
): Comment[] {
  return comments.filter(
    comment => comment.userId !== userId && comment.createdAt > readUpTo,
  );
}
