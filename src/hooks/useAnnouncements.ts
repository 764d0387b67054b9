import { useState } from 'react';
import type { Announcement } from '@domain/discussion/records';
import { usePages, type Paged } from './useLive';
import { useUnread } from './useNotifications';
import { useMembership } from './useSession';

export function useAnnouncements(): Paged<Announcement> {
  const { boardId } = useMembership();
  return usePages({
    boardId,
    collection: 'announcements',
    where: [['boardId', '==', boardId]],
    orderBy: ['createdAt', 'desc'],
    byAudience: true,
    savedAs: 'latest',
  });
}

/** Ids of those that were unread at any time since the screen opened, which marks them as read. */
export function useNewAnnouncementIds(): string[] {
  const [ids, setIds] = useState<string[]>([]);
  const arrived = useUnread(useMembership().boardId)
    .filter(
      ({ linkType, linkId }) =>
        linkType === 'announcement' && !ids.includes(linkId),
    )
    .map(({ linkId }) => linkId);
  if (arrived.length > 0) setIds([...ids, ...arrived]);
  return ids;
}
