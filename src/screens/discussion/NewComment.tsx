import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '@domain/discussion/records';
import { threadIdOf, type Discussed } from '@domain/discussion/threads';
import { usePostComment } from '@hooks/useComments';
import { useDeviceValue } from '@hooks/useDeviceValue';
import { Composer } from './Composer';

export type NewCommentProps = { thread: Thread; subject: Discussed };

/** What is typed stays on the device as a draft until it is sent. */
export function NewComment({ thread, subject }: NewCommentProps): ReactElement {
  const { t } = useTranslation();
  const post = usePostComment(thread);
  const [draft, saveDraft] = useDeviceValue<string>(
    `comment/${threadIdOf(thread)}`,
  );
  const [typed, setTyped] = useState(draft ?? '');
  useEffect(() => {
    saveDraft(typed || null);
  }, [saveDraft, typed]);

  async function send(text: string): Promise<void> {
    await post(text);
    // The person may have left the screen by now, or begun their next comment.
    saveDraft(null);
    setTyped(latest => latest.replace(typed, ''));
  }

  return (
    <Composer
      subject={subject}
      typed={typed}
      onChange={setTyped}
      button={{ icon: SendHorizontal, label: t('discussion.send') }}
      onSubmit={send}
    />
  );
}
