import { mentionedIn } from '@domain/discussion/mentions';
import { commentsOn, threadIdOf } from '@domain/discussion/threads';
import { membershipId } from '@domain/ids';
import { t } from '@domain/text';
import { membersWhoCanOpen } from '../access/members';
import { keyedNoticeId, notify, type Notice } from '../core/notify';
import { database } from '../core/Reader';
import type { Work } from '../core/Work';
import { loadDiscussed } from './subjects';

/** The authors of this many of a thread's latest comments hear of the next. */
const FOLLOWED_COMMENTS = 100;

/**
 * Tells those whom a comment mentions, once each. Of a new comment, whose `earlierText`
 * is null, the thread's other authors and the administrators hear too. No notice
 * quotes the comment, so none outlives an edit or gets round a recusal.
 */
export async function tellOfComment(
  work: Work,
  commentId: string,
  earlierText: string | null,
): Promise<void> {
  const comment = await work.get('comments', commentId);
  const mentionKey = `mention_${commentId}`;
  const mentionedIds = mentionedIn(comment?.text ?? '');
  for (const userId of mentionedIn(earlierText ?? '')) {
    if (!mentionedIds.includes(userId))
      work.delete('notifications', keyedNoticeId(mentionKey, userId));
  }
  if (!comment) return;

  const [subject, author] = await Promise.all([
    loadDiscussed(work, comment),
    work.get('directory', membershipId(comment.boardId, comment.userId)),
  ]);
  if (!subject || !author?.fullName) return;
  const name = author.fullName;
  const threadId = threadIdOf(comment);
  const notice: Omit<Notice, 'title'> = {
    boardId: comment.boardId,
    topic: 'discussion',
    body: t('discussion.notices.body', { title: subject.title }),
    link: { type: 'thread', id: subject.id, threadId },
    aboutUserId: comment.userId,
  };
  // Outside the transaction, which would otherwise hold up everyone who is posting.
  const latest = await database.list('comments', {
    ...commentsOn(comment),
    limit: FOLLOWED_COMMENTS,
  });

  for (const { userId, role } of await membersWhoCanOpen(work, subject)) {
    if (userId === comment.userId) continue;
    const follows =
      role === 'admin' || latest.some(other => other.userId === userId);
    if (mentionedIds.includes(userId)) {
      if (await work.get('notifications', keyedNoticeId(mentionKey, userId)))
        continue;
      await notify(work, [userId], {
        ...notice,
        key: mentionKey,
        title: t('discussion.notices.mentioned', { name }),
      });
    } else if (follows && earlierText === null) {
      const key = `thread_${threadId}`;
      const told = await work.get('notifications', keyedNoticeId(key, userId));
      // A second run of the trigger must not make a read notice unread.
      if (
        told?.aboutUserId === comment.userId &&
        told.createdAt > comment.createdAt
      )
        continue;
      await notify(work, [userId], {
        ...notice,
        key,
        title: t('discussion.notices.commented', { name }),
        mail: false,
      });
    }
  }
}
