import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@components/common/Layout';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import type { Board, Membership } from '@domain/people/records';
import { useUnreadCount } from '@hooks/useNotifications';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useSession } from '@hooks/useSession';
import { unreadTag } from '@screens/account/unreadTag';
import { RoleTag } from './RoleTag';

export type BoardCardProps = { board: Board; membership: Membership };

export function BoardCard({ board, membership }: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const openBoard = useOpenBoard();
  const unread = useUnreadCount(board.id);
  const isOpen = useSession().activeBoardId === board.id;
  return (
    <RowCard
      icon={Landmark}
      tone="gold"
      stripe={isOpen ? 'gold' : undefined}
      title={board.name}
      detail={board.companyName}
      onPress={() => openBoard(board.id)}
    >
      <Inline wrap gap="xs">
        <RoleTag role={membership.role} />
        {unreadTag(unread)}
        {isOpen && <Tag tone="green" label={t('people.switcher.current')} />}
      </Inline>
    </RowCard>
  );
}
