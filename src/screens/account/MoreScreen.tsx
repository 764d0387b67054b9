import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gavel from 'lucide-react-native/icons/gavel';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Handshake from 'lucide-react-native/icons/handshake';
import Network from 'lucide-react-native/icons/network';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import type { NotificationLink } from '@domain/account/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useUnread } from '@hooks/useNotifications';
import { useProfile } from '@hooks/useProfile';
import { useMembership } from '@hooks/useSession';
import { TabPage } from '@screens/shared/TabPage';
import { AdministrationSection } from './AdministrationSection';
import { PersonAvatar } from './PersonAvatar';
import { SignOutFooter } from './SignOutFooter';
import { unreadTag } from './unreadTag';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { boardId, userId, role, title } = useMembership();
  const profile = useProfile().data;
  const unread = useUnread(boardId);
  const newOf = (type: NotificationLink['type']): ReactElement | undefined =>
    unreadTag(unread.filter(({ linkType }) => linkType === type).length);

  return (
    <TabPage title={t('common.tabs.More')}>
      <Scroller>
        <Hero
          status={t(`common.roles.${role}`)}
          leading={<PersonAvatar userId={userId} size={60} ringed />}
          title={profile?.fullName ?? ''}
          subtitle={title || profile?.email}
          onPress={() => navigate('Profile')}
        />
        <Section title={t('account.more.board')}>
          <RowGroup>
            <Row
              compact
              icon={Bell}
              title={t('account.inbox.title')}
              tag={unreadTag(unread.length)}
              onPress={() => navigate('Notifications')}
            />
            <Row
              compact
              icon={BookUser}
              title={t('account.more.directory')}
              onPress={() => navigate('Directory')}
            />
            <Row
              compact
              icon={Network}
              title={t('account.more.committees')}
              onPress={() => navigate('Committees')}
            />
            <Row
              compact
              icon={Gavel}
              title={t('decisions.list.title')}
              tag={newOf('resolution')}
              onPress={() => navigate('Resolutions')}
            />
            <Row
              compact
              icon={ClipboardList}
              title={t('account.more.surveys')}
              tag={newOf('survey')}
              onPress={() => navigate('Surveys')}
            />
            <Row
              compact
              icon={Megaphone}
              title={t('account.more.announcements')}
              tag={newOf('announcement')}
              onPress={() => navigate('Announcements')}
            />
            <Row
              compact
              icon={Handshake}
              title={t('account.more.interests')}
              onPress={() => navigate('Interests')}
            />
          </RowGroup>
        </Section>
        {role === 'admin' && <AdministrationSection />}
        <Section title={t('account.more.you')}>
          <RowGroup>
            <Row
              compact
              icon={Landmark}
              title={t('account.more.boards')}
              onPress={() => navigate('BoardSwitcher')}
            />
            <Row
              compact
              icon={Settings}
              title={t('account.settings.title')}
              onPress={() => navigate('Settings')}
            />
          </RowGroup>
        </Section>
        <SignOutFooter />
      </Scroller>
    </TabPage>
  );
}
