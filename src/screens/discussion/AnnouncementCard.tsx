import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { deleteAnnouncement } from '@domain/discussion/contracts';
import type { Announcement } from '@domain/discussion/records';
import { formatInstant } from '@domain/time';
import { useAction, useTask } from '@hooks/useAction';
import { useCommittees } from '@hooks/useBoard';
import { useIsAdmin } from '@hooks/useSession';
import { Byline } from './Byline';

export type AnnouncementCardProps = {
  announcement: Announcement;
  isNew: boolean;
};

function DeleteButton({ id, title }: Announcement): ReactElement {
  const { t } = useTranslation();
  const remove = useAction(deleteAnnouncement);
  const { run } = useTask();
  const ask = {
    title: t('discussion.announcements.remove.title'),
    message: t('discussion.announcements.remove.message'),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  return (
    <IconButton
      icon={Trash}
      label={t('discussion.announcements.removeLabel', { title })}
      onPress={() => run(() => remove({ announcementId: id }), { ask })}
    />
  );
}

export function AnnouncementCard({
  announcement,
  isNew,
}: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation();
  const { authorId, committeeId, title, text, createdAt } = announcement;
  const isAdmin = useIsAdmin();
  const committee = useCommittees().data?.find(({ id }) => id === committeeId);
  return (
    <Card stripe={isNew ? 'gold' : undefined}>
      <Inline wrap>
        {isNew && <Tag tone="gold" label={t('discussion.announcements.new')} />}
        <Tag
          label={
            committeeId ? (committee?.name ?? '…') : t('common.wholeBoard')
          }
        />
      </Inline>
      <Stack gap="xs">
        <Text variant="button" role="heading">
          {title}
        </Text>
        <Text selectable>{text}</Text>
      </Stack>
      <Byline userId={authorId} when={formatInstant(createdAt, 'dateTime')}>
        {isAdmin && <DeleteButton {...announcement} />}
      </Byline>
    </Card>
  );
}
