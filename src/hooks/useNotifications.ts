import { MAX_BADGE_COUNT } from '@components/common/CountBubble';
import type { Notification, Topic } from '@domain/account/records';
import type { TabRoutes } from '@typings/routes';
import { useList } from './useLive';
import { useMembership, useUserId } from './useSession';

const TAB_OF_TOPIC: Partial<Record<Topic, keyof TabRoutes>> = {
  meetings: 'Meetings',
  documents: 'Documents',
  actionItems: 'ActionItems',
};

const NONE: Notification[] = [];

/** The newest unread notices: one small listener per board, which every badge shares. */
export function useUnread(boardId: string): Notification[] {
  const userId = useUserId();
  const unread = useList({
    boardId,
    collection: 'notifications',
    where: [
      ['boardId', '==', boardId],
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_BADGE_COUNT + 1,
  });
  return unread.data ?? NONE;
}

export function useUnreadCount(boardId: string): number {
  return useUnread(boardId).length;
}

export function useTabBadges(): Partial<Record<keyof TabRoutes, number>> {
  const badges: Partial<Record<keyof TabRoutes, number>> = {};
  for (const { topic } of useUnread(useMembership().boardId)) {
    const tab = TAB_OF_TOPIC[topic] ?? 'More';
    badges[tab] = (badges[tab] ?? 0) + 1;
  }
  return badges;
}
