import { useEffect } from 'react';
import { MAX_BADGE_COUNT } from '@components/common/CountBubble';
import type { Notification } from '@domain/account/records';
import { markSubjectRead, noticesWith } from '@services/notifications.service';
import type { TabRoutes } from '@typings/routes';
import { isAbout, type NoticeSubject } from '@utils/noticeRoutes';
import { useIsWatching } from './useIsWatching';
import { useList, usePages, type Paged } from './useLive';
import { useServices } from './useServices';
import { useMembership, useSession, useUserId } from './useSession';

const TAB_OF_LINK: Partial<Record<Notification['linkType'], keyof TabRoutes>> =
  {
    meeting: 'Meetings',
    document: 'Documents',
    actionItem: 'ActionItems',
  };

const NONE: Notification[] = [];

/** The newest unread notices: one small listener per board, which every badge shares. */
export function useUnread(boardId: string | null): Notification[] {
  const userId = useUserId();
  const unread = useList(
    boardId
      ? {
          ...noticesWith({ boardId, userId, read: false }),
          orderBy: ['createdAt', 'desc'],
          limit: MAX_BADGE_COUNT + 1,
        }
      : null,
  );
  return unread.data ?? NONE;
}

export function useUnreadCount(boardId: string): number {
  return useUnread(boardId).length;
}

export function useTabBadges(): Partial<Record<keyof TabRoutes, number>> {
  const badges: Partial<Record<keyof TabRoutes, number>> = {};
  for (const { linkType } of useUnread(useMembership().boardId)) {
    const tab = TAB_OF_LINK[linkType] ?? 'More';
    badges[tab] = (badges[tab] ?? 0) + 1;
  }
  return badges;
}

export function useInbox(): Paged<Notification> {
  const { boardId, userId } = useMembership();
  return usePages({
    ...noticesWith({ boardId, userId }),
    orderBy: ['createdAt', 'desc'],
    savedAs: 'inbox',
  });
}

/** Marks a subject's notices as read while it is on screen, those that arrive meanwhile included. */
export function useReadWhileShown(subject: NoticeSubject | null): void {
  const services = useServices();
  const { userId, activeBoardId: boardId } = useSession();
  const unread = useUnread(boardId);
  const watching = useIsWatching();
  // A full badge list may not reach back to the subject's notices.
  const cause =
    subject &&
    (unread.find(notice => isAbout(notice, subject)) ??
      unread.at(MAX_BADGE_COUNT));
  const signature =
    watching && cause ? JSON.stringify({ ...subject, boardId, userId }) : null;
  const arrivedAt = cause?.createdAt;
  useEffect(() => {
    if (signature) void markSubjectRead(services, JSON.parse(signature));
  }, [services, signature, arrivedAt]);
}
