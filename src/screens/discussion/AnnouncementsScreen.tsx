import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { LiveList } from '@components/common/LiveList';
import {
  useAnnouncements,
  useNewAnnouncementIds,
} from '@hooks/useAnnouncements';
import { useIsAdmin } from '@hooks/useSession';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsScreen({
  navigation,
}: ScreenProps<'Announcements'>): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'discussion.announcements',
  });
  const isAdmin = useIsAdmin();
  const { list, loadMore } = useAnnouncements();
  const newIds = useNewAnnouncementIds();
  return (
    <BoardPage title={t('title')}>
      <LiveList
        live={list}
        empty={{ icon: Megaphone, title: t('empty'), hint: t('emptyHint') }}
        onEndReached={loadMore}
        renderItem={announcement => (
          <AnnouncementCard
            announcement={announcement}
            isNew={newIds.includes(announcement.id)}
          />
        )}
      />
      {isAdmin && (
        <AddButton
          label={t('add')}
          onPress={() => navigation.navigate('AnnouncementEditor')}
        />
      )}
    </BoardPage>
  );
}
