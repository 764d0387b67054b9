import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import type { Comment, Thread } from '@domain/discussion/records';
import { unreadAmong } from '@domain/discussion/threads';
import { useComments } from '@hooks/useComments';
import { useUserId } from '@hooks/useSession';
import { useMarkThreadRead, useReadUpTo } from '@hooks/useThread';
import { CommentCard } from './CommentCard';
import { ConversationScroller } from './ConversationScroller';

export type CommentListProps = {
  thread: Thread;
  /** Opens the menu of one of the person's own comments. */
  onMenu?(comment: Comment): void;
};

export function CommentList({
  thread,
  onMenu,
}: CommentListProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const { list, loadMore } = useComments(thread);
  const comments = list.data ?? [];
  const readUpTo = useReadUpTo(thread).data ?? Infinity;
  useMarkThreadRead(unreadAmong(comments, userId, readUpTo)[0]);

  // The line above the new comments stays where it was when the thread opened.
  const [readOnArrival, setReadOnArrival] = useState(readUpTo);
  if (readUpTo < readOnArrival) setReadOnArrival(readUpTo);
  const firstNew = unreadAmong(comments, userId, readOnArrival).at(-1);
  const seenBy = t(`discussion.seenBy.${thread.subjectType}`);

  return (
    <ConversationScroller
      newestId={comments[0]?.id}
      newestIsOwn={comments[0]?.userId === userId}
    >
      <Loaded
        live={list}
        empty={{
          icon: MessagesSquare,
          title: t('discussion.empty'),
          hint: seenBy,
        }}
      >
        {newestFirst => (
          <>
            <Text variant="caption" color="secondary" align="center">
              {seenBy}
            </Text>
            {loadMore && (
              <Button
                compact
                variant="outlined"
                label={t('discussion.showEarlier')}
                onPress={loadMore}
              />
            )}
            {[...newestFirst].reverse().map(comment => (
              <Fragment key={comment.id}>
                {comment === firstNew && (
                  <Section title={t('discussion.newFromHere')} />
                )}
                <CommentCard
                  comment={comment}
                  onMenu={comment.userId === userId ? onMenu : undefined}
                />
              </Fragment>
            ))}
          </>
        )}
      </Loaded>
    </ConversationScroller>
  );
}
