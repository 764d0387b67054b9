import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import { ITEM_STATUSES_WHILE } from '@domain/meetings/agenda';
import { deleteAgendaItem } from '@domain/meetings/contracts';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { useAction, useTask } from '@hooks/useAction';
import type { AgendaChanges } from '@hooks/useAgendaChanges';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';

const STATUS_ICONS = {
  discussing: Play,
  done: Check,
  deferred: CalendarClock,
  pending: RotateCcw,
};

export type ItemMenuProps = {
  meeting: Meeting;
  item: AgendaItem;
  agenda: AgendaChanges;
  onClose(): void;
};

export function ItemMenu({
  meeting,
  item,
  agenda: { items, move, mark },
  onClose,
}: ItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run } = useTask();
  const remove = useAction(deleteAgendaItem);
  const { id, title, position } = item;
  const ids = { meetingId: meeting.id, agendaItemId: id };
  const statuses = ITEM_STATUSES_WHILE[
    meetingStatusAt(meeting, useNow())
  ].filter(status => status !== item.status);
  const ask = {
    title: t('meetings.item.deleteQuestion'),
    message: t(
      item.recusedUserIds.length > 0
        ? 'meetings.item.deleteRecusedMessage'
        : 'meetings.item.deleteMessage',
      { title },
    ),
    confirmLabel: t('common.delete'),
    destructive: true,
  };

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        ...statuses.map(status => ({
          label: t(`meetings.item.mark.${status}`),
          icon: STATUS_ICONS[status],
          onPress: () => mark(id, status),
        })),
        position > 1 && {
          label: t('common.moveUp'),
          icon: ArrowUp,
          onPress: () => move(id, position - 1),
        },
        position < items.length && {
          label: t('common.moveDown'),
          icon: ArrowDown,
          onPress: () => move(id, position + 1),
        },
        {
          label: t('meetings.item.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('AgendaItemEditor', ids),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => run(() => remove(ids), { ask }),
        },
      ]}
    />
  );
}
