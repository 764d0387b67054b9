import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { markAllRead } from '@domain/account/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { useInbox, useUnreadCount } from '@hooks/useNotifications';
import { useMembership } from '@hooks/useSession';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { DayList } from './DayList';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const inbox = useInbox();
  const unreadCount = useUnreadCount(boardId);
  const markAll = useAction(markAllRead);
  const { busy, run } = useTask();
  return (
    <BoardPage
      title={t('account.inbox.title')}
      actions={[
        unreadCount > 0 && {
          icon: CheckCheck,
          label: t('account.inbox.markAllRead'),
          disabled: busy,
          onPress: () => run(() => markAll({ boardId })),
        },
        {
          icon: SlidersHorizontal,
          label: t('account.choices.title'),
          onPress: () => navigation.navigate('NotificationChoices'),
        },
      ]}
    >
      <DayList
        paged={inbox}
        empty={{
          icon: Inbox,
          title: t('account.inbox.empty'),
          hint: t('account.inbox.emptyHint'),
        }}
        timeOf={notice => notice.createdAt}
        renderItem={notice => <NotificationRow notice={notice} />}
      />
    </BoardPage>
  );
}
