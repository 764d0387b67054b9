import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { mentionedIn, toTyped } from '@domain/discussion/mentions';
import type { Comment } from '@domain/discussion/records';
import type { Discussed } from '@domain/discussion/threads';
import { useNamesOf } from '@hooks/useCard';
import { useOwnComment } from '@hooks/useComments';
import { useConfirmDiscard, useLeaveGuard } from '@hooks/useLeaveGuard';
import { Composer } from './Composer';

export type CommentEditorProps = {
  comment: Comment;
  subject: Discussed;
  onClose(): void;
};

export function CommentEditor({
  comment,
  subject,
  onClose,
}: CommentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { edit } = useOwnComment(comment);
  const confirmDiscard = useConfirmDiscard();
  const mentionedIds = mentionedIn(comment.text);
  const original = toTyped(comment.text, useNamesOf(mentionedIds));
  const [retyped, setRetyped] = useState<string | null>(null);
  const typed = retyped ?? original;
  useLeaveGuard(typed !== original);

  async function save(text: string): Promise<void> {
    if (typed !== original) await edit(text);
    onClose();
  }
  async function stop(): Promise<void> {
    if (typed === original || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <Inline justify="space-between">
        <Text variant="label" color="secondary">
          {t('discussion.editing')}
        </Text>
        <IconButton
          icon={X}
          label={t('discussion.stopEditing')}
          onPress={stop}
        />
      </Inline>
      <Composer
        subject={subject}
        typed={typed}
        onChange={setRetyped}
        mentionedIds={mentionedIds}
        button={{ icon: Check, label: t('common.save') }}
        onSubmit={save}
      />
    </>
  );
}
