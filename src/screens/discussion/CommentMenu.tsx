import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import type { Comment } from '@domain/discussion/records';
import { useTask } from '@hooks/useAction';
import { useOwnComment } from '@hooks/useComments';

export type CommentMenuProps = {
  comment: Comment;
  onEdit(): void;
  onClose(): void;
};

export function CommentMenu({
  comment,
  onEdit,
  onClose,
}: CommentMenuProps): ReactElement {
  const { t } = useTranslation();
  const { remove } = useOwnComment(comment);
  const { run } = useTask();
  const ask = {
    title: t('discussion.remove.title'),
    message: t('discussion.remove.message'),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  return (
    <MenuSheet
      title={t('discussion.yourComment')}
      onClose={onClose}
      items={[
        { icon: Pencil, label: t('common.edit'), onPress: onEdit },
        {
          icon: Trash,
          label: t('common.delete'),
          destructive: true,
          onPress: () => run(remove, { ask }),
        },
      ]}
    />
  );
}
