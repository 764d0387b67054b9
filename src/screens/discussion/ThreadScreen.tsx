import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@components/common/StateMessage';
import type { Comment, Thread } from '@domain/discussion/records';
import { threadIdOf, type Discussed } from '@domain/discussion/threads';
import { useDiscussed } from '@hooks/useThread';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { CommentEditor } from './CommentEditor';
import { CommentList } from './CommentList';
import { CommentMenu } from './CommentMenu';
import { NewComment } from './NewComment';

function OpenThread({
  thread,
  subject,
}: {
  thread: Thread;
  subject: Discussed;
}): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Comment | null>(null);
  const [editing, setEditing] = useState<Comment | null>(null);
  return (
    <Page
      title={t('discussion.title')}
      subtitle={subject.title}
      footer={
        editing ? (
          <CommentEditor
            comment={editing}
            subject={subject}
            onClose={() => setEditing(null)}
          />
        ) : (
          <NewComment thread={thread} subject={subject} />
        )
      }
    >
      <CommentList thread={thread} onMenu={editing ? undefined : setChosen} />
      {chosen && (
        <CommentMenu
          comment={chosen}
          onEdit={() => setEditing(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Page>
  );
}

export function ThreadScreen({
  route: { params: thread },
}: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded title={t('discussion.title')} live={useDiscussed(thread)}>
      {subject =>
        subject.open ? (
          <OpenThread
            key={threadIdOf(thread)}
            thread={thread}
            subject={subject}
          />
        ) : (
          <Page title={t('discussion.title')} subtitle={subject.title}>
            <StateMessage
              icon={Lock}
              title={t('discussion.recused.title')}
              hint={t('discussion.recused.hint')}
            />
          </Page>
        )
      }
    </PageWhenLoaded>
  );
}
