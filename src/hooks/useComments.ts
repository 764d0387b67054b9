import { useRef } from 'react';
import type { Comment, Thread } from '@domain/discussion/records';
import { commentsOn, threadIdOf } from '@domain/discussion/threads';
import { newId } from '@domain/ids';
import { usePages, type Paged } from './useLive';
import { useServices } from './useServices';
import { useMembership } from './useSession';

/** Newest first. */
export function useComments(thread: Thread): Paged<Comment> {
  const { boardId } = useMembership();
  return usePages({
    boardId,
    collection: 'comments',
    ...commentsOn(thread),
    savedAs: threadIdOf(thread),
  });
}

/** Sending the same text again after a lost reply does not post it twice. */
export function usePostComment({
  subjectType,
  subjectId,
}: Thread): (text: string) => Promise<void> {
  const { records, clock } = useServices();
  const { boardId, userId } = useMembership();
  const unanswered = useRef<{ id: string; text: string } | null>(null);
  return async text => {
    const earlierId =
      unanswered.current?.text === text ? unanswered.current.id : null;
    const id = earlierId ?? newId();
    unanswered.current = { id, text };
    const arrived =
      earlierId &&
      (await records.fetchOne({ boardId, collection: 'comments', id }));
    if (!arrived)
      await records.set('comments', {
        id,
        boardId,
        subjectType,
        subjectId,
        userId,
        text,
        createdAt: clock.now(),
        editedAt: null,
      });
    unanswered.current = null;
  };
}

export function useOwnComment({ id }: Comment): {
  edit(text: string): Promise<void>;
  remove(): Promise<void>;
} {
  const { records, clock } = useServices();
  return {
    edit: text =>
      records.update('comments', { id, text, editedAt: clock.now() }),
    remove: () => records.remove('comments', id),
  };
}
