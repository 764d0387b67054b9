import type { Comment } from '@domain/discussion/records';
import { commentsOn, threadIdOf } from '@domain/discussion/threads';
import type { Membership } from '@domain/people/records';
import { isRefusedByRules } from './failures';
import { savedKey } from './savedData.service';
import type { Services } from './services';

/** Removes the saved discussions that the server now refuses, as it does after a recusal. */
export async function purgeClosedThreads(
  { memory, saved, records, forget }: Services,
  { userId, boardId }: Membership,
): Promise<void> {
  const comments = { boardId, collection: 'comments' } as const;
  const folder = savedKey(userId, { ...comments, id: '' }).slice(0, -1);
  await Promise.all(
    memory.keysUnder(folder).map(async key => {
      const [latest] = (saved.read(key) ?? []) as Comment[];
      if (!latest) return;
      try {
        await records.fetchList({
          ...comments,
          ...commentsOn(latest),
          limit: 1,
        });
      } catch (error) {
        if (!isRefusedByRules(error)) throw error;
        forget(boardId, threadIdOf(latest));
      }
    }),
  );
}
