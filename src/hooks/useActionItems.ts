import { useTranslation } from 'react-i18next';
import { setActionItemStatus } from '@domain/actionItems/contracts';
import {
  CLOSED,
  DUE_SOON_DAYS,
  OUTSTANDING,
  statusChange,
} from '@domain/actionItems/due';
import type { ActionItem, ActionItemStatus } from '@domain/actionItems/records';
import type { Membership } from '@domain/people/records';
import type { FieldOf, Filter } from '@domain/selection';
import { addDays, dayIn, type Day } from '@domain/time';
import type { Live } from '@typings/live';
import type { ListSource } from '@typings/source';
import { mapLive } from '@utils/live';
import { useAction, useTask } from './useAction';
import { useBoardTimeZone } from './useBoard';
import { useCount } from './useCount';
import { useList, usePages, useRecord, type Paged } from './useLive';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useMembership } from './useSession';

export type ActionFilter = 'mine' | 'all' | 'overdue';
type ItemSource = ListSource<'actionItems'>;

/** A search looks through this many of a list's open items, and as many closed ones. */
const SEARCH_REACH = 2000;

/** The rules give the board's items to administrators, and to others only their own. */
function readableItems(
  { boardId, userId, role }: Membership,
  filter: ActionFilter,
  ...conditions: Filter<FieldOf<ActionItem>>[]
): ItemSource {
  const everyones = role === 'admin' && filter !== 'mine';
  return {
    boardId,
    collection: 'actionItems',
    where: [
      ['boardId', '==', boardId],
      ...(everyones ? [] : [['ownerUserId', '==', userId] as const]),
      ...conditions,
    ],
    orderBy: ['dueDate', 'asc'],
  };
}

export const myOutstandingItems = (membership: Membership): ItemSource =>
  readableItems(membership, 'mine', ['status', 'in', OUTSTANDING]);

/** The date in the board's time zone, by which items fall due. */
export const useBoardToday = (): Day => dayIn(useNow(), useBoardTimeZone());

function useOutstandingSource(
  filter: ActionFilter,
): ItemSource & { savedAs: string } {
  const today = useBoardToday();
  const late = filter === 'overdue' ? [['dueDate', '<', today] as const] : [];
  return {
    ...readableItems(
      useMembership(),
      filter,
      ['status', 'in', OUTSTANDING],
      ...late,
    ),
    savedAs: filter,
  };
}

/** Counted again whenever the items in view change. */
export function useOutstandingCount(
  filter: ActionFilter,
  inView: ActionItem[] = [],
): number | null {
  const revision = inView
    .map(item => [item.id, item.status, item.dueDate, item.ownerUserId])
    .join();
  return useCount(useOutstandingSource(filter), revision);
}

/** Outstanding items, soonest due first, and after the last of them the closed ones. */
export function useActionItems(
  filter: ActionFilter,
  searching = false,
): Paged<ActionItem> {
  const pageSize = searching ? SEARCH_REACH : undefined;
  const savedAs = searching ? `${filter}-searched` : filter;
  const outstanding = usePages(
    { ...useOutstandingSource(filter), savedAs },
    pageSize,
  );
  const closed = usePages(
    {
      ...readableItems(useMembership(), filter, ['status', 'in', CLOSED]),
      orderBy: ['dueDate', 'desc'],
      savedAs: `${savedAs}-closed`,
    },
    pageSize,
  );
  if (filter === 'overdue' || outstanding.loadMore) return outstanding;
  return {
    // The two listeners hear of a change one after the other.
    list: mapLive(outstanding.list, items => [
      ...items,
      ...(closed.list.data ?? []).filter(
        ({ id }) => !items.some(item => item.id === id),
      ),
    ]),
    loadMore: closed.loadMore,
  };
}

/** Overdue items too, which come first. */
export function useItemsDueSoon(limit: number): Live<ActionItem[]> {
  const horizon = addDays(useBoardToday(), DUE_SOON_DAYS);
  return useList({
    ...readableItems(
      useMembership(),
      'all',
      ['status', 'in', OUTSTANDING],
      ['dueDate', '<=', horizon],
    ),
    limit,
    savedAs: 'dueSoon',
  });
}

export function useMeetingActionItems(meetingId: string): Live<ActionItem[]> {
  return useList(
    readableItems(useMembership(), 'all', ['meetingId', '==', meetingId]),
  );
}

export function useActionItem(id: string): Live<ActionItem | null> {
  const { boardId } = useMembership();
  return useRecord({ boardId, collection: 'actionItems', id });
}

export function useMoveActionItem(item: ActionItem): {
  busy: boolean;
  moveTo(status: ActionItemStatus): void;
} {
  const { t } = useTranslation();
  const { records, clock } = useServices();
  const { userId } = useMembership();
  const setAsAdministrator = useAction(setActionItemStatus);
  const { busy, run } = useTask();

  function moveTo(status: ActionItemStatus): void {
    const asOwner =
      item.ownerUserId === userId &&
      ![item.status, status].includes('cancelled');
    void run(
      () =>
        asOwner
          ? records.update('actionItems', {
              id: item.id,
              ...statusChange(status, Math.round(clock.now())),
            })
          : setAsAdministrator({ actionItemId: item.id, status }),
      {
        done: t(`actionItems.moved.${status}`),
        ask:
          status === 'cancelled'
            ? {
                ...t('actionItems.cancelQuestion', { returnObjects: true }),
                destructive: true,
              }
            : undefined,
      },
    );
  }
  return { busy, moveTo };
}
