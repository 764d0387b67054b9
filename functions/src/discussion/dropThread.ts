import type { Thread } from '@domain/discussion/records';
import { commentsOn, threadIdOf } from '@domain/discussion/threads';
import type { Work } from '../core/Work';

/** Call it when deleting a thread's subject. Its comments go, and the notices of them. */
export async function dropThread(work: Work, thread: Thread): Promise<void> {
  const [comments, notices] = await Promise.all([
    work.list('comments', commentsOn(thread)),
    work.list('notifications', {
      where: [['threadId', '==', threadIdOf(thread)]],
    }),
  ]);
  for (const { id } of comments) work.delete('comments', id);
  for (const { id } of notices) work.delete('notifications', id);
}
