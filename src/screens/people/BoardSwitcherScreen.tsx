import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { Scroller } from '@components/common/Scroller';
import { Tag } from '@components/common/Tag';
import { useMyBoards } from '@hooks/useBoard';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useSignOut } from '@hooks/useSignOut';
import { Page } from '@screens/shared/Page';

export function BoardSwitcherScreen(): ReactElement {
  const { t } = useTranslation();
  const boards = useMyBoards();
  const openBoard = useOpenBoard();
  const signOut = useSignOut();
  return (
    <Page
      title={t('people.switcher.title')}
      actions={[
        { icon: LogOut, label: t('account.signOut.action'), onPress: signOut },
      ]}
    >
      <Scroller>
        <Loaded
          live={boards}
          empty={{ icon: Landmark, title: t('people.switcher.empty') }}
        >
          {list =>
            list.map(({ board, membership }) => (
              <RowCard
                key={board.id}
                icon={Landmark}
                title={board.name}
                detail={board.companyName}
                tag={<Tag label={t(`common.roles.${membership.role}`)} />}
                onPress={() => openBoard(board.id)}
              />
            ))
          }
        </Loaded>
      </Scroller>
    </Page>
  );
}
