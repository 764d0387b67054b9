import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useAdministeredBoardId, useMyBoards } from '@hooks/useBoard';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useSession } from '@hooks/useSession';
import { useSignOut } from '@hooks/useSignOut';
import { Page } from '@screens/shared/Page';
import { BoardCard } from './BoardCard';

export function BoardSwitcherScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const boards = useMyBoards();
  const locked = useSession().lockedBoardIds.length;
  const signOut = useSignOut();
  const openBoard = useOpenBoard();
  const administered = useAdministeredBoardId();
  const empty = { icon: Landmark, title: t('people.switcher.empty') };

  return (
    <Page
      title={t('people.switcher.title')}
      actions={[
        {
          icon: Settings,
          label: t('account.settings.title'),
          onPress: () => navigate('Settings'),
        },
        { icon: LogOut, label: t('account.signOut.action'), onPress: signOut },
      ]}
    >
      <Scroller>
        {locked > 0 && (
          <Banner
            tone="gold"
            icon={Lock}
            title={t('people.switcher.locked', { count: locked })}
            text={t('people.switcher.lockedHint')}
          >
            <Button
              compact
              variant="navy"
              label={t('people.switcher.signInAgain')}
              onPress={signOut}
            />
          </Banner>
        )}
        <Loaded live={boards} empty={locked > 0 ? undefined : empty}>
          {list =>
            list.map(entry => <BoardCard key={entry.board.id} {...entry} />)
          }
        </Loaded>
        {boards.data && (
          <RowGroup>
            {boards.data.length > 1 && (
              <Row
                compact
                icon={Layers}
                title={t('people.switcher.allBoards')}
                detail={t('people.switcher.allBoardsHint')}
                onPress={() => navigate('AllBoards')}
              />
            )}
            <Row
              compact
              icon={Ticket}
              title={t('people.switcher.join')}
              detail={t('people.switcher.joinHint')}
              onPress={() => navigate('JoinBoard')}
            />
            {administered && (
              <Row
                compact
                icon={Plus}
                title={t('people.board.create')}
                detail={t('people.switcher.createHint')}
                onPress={() =>
                  openBoard(administered, {
                    name: 'BoardEditor',
                    params: { creating: true },
                  })
                }
              />
            )}
          </RowGroup>
        )}
      </Scroller>
    </Page>
  );
}
