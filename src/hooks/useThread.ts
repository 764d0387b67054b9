import { useEffect } from 'react';
import { canOpen, canSee } from '@domain/access';
import type { Comment, Thread } from '@domain/discussion/records';
import {
  discussedOf,
  meetingFollowedBy,
  SUBJECT_COLLECTION,
  threadIdOf,
  type Discussed,
} from '@domain/discussion/threads';
import type { Instant } from '@domain/time';
import type { Live } from '@typings/live';
import { allLive, mapLive } from '@utils/live';
import { useIsWatching } from './useIsWatching';
import { useRecord } from './useLive';
import { useMeeting } from './useMeetings';
import { useServices } from './useServices';
import { useMembership } from './useSession';

/** What a thread is about, or null when the person cannot see that. A recusal makes `open` false. */
export function useDiscussed(
  thread: Thread,
): Live<(Discussed & { open: boolean }) | null> {
  const { subjectType, subjectId } = thread;
  const { forget } = useServices();
  const viewer = useMembership();
  const { boardId } = viewer;
  const record = useRecord({
    boardId,
    collection: SUBJECT_COLLECTION[subjectType],
    id: subjectId,
  });
  const meeting = useMeeting(
    record.data ? meetingFollowedBy(subjectType, record.data) : null,
  );
  const discussed = mapLive(allLive({ record, meeting }), loaded => {
    const subject =
      loaded.record && discussedOf(subjectType, loaded.record, loaded.meeting);
    return subject && canSee(viewer, subject)
      ? { ...subject, open: canOpen(viewer, subject) }
      : null;
  });

  const closedThreadId =
    discussed.status === 'ready' && !discussed.data?.open
      ? threadIdOf(thread)
      : null;
  useEffect(() => {
    if (closedThreadId) forget(boardId, closedThreadId);
  }, [boardId, closedThreadId, forget]);
  return discussed;
}

const markIdOf = (userId: string, thread: Thread): string =>
  `${userId}_${threadIdOf(thread)}`;

export function useReadUpTo(thread: Thread): Live<Instant> {
  const { boardId, userId } = useMembership();
  const mark = useRecord({
    boardId,
    collection: 'threadMarks',
    id: markIdOf(userId, thread),
  });
  return mapLive(mark, found => found?.readUpTo ?? 0);
}

/** Moves the person's mark past the newest unread comment, while they are looking at it. */
export function useMarkThreadRead(newestUnread: Comment | undefined): void {
  const { records, platform } = useServices();
  const { boardId, userId } = useMembership();
  const watching = useIsWatching();
  useEffect(() => {
    if (!watching || !newestUnread) return;
    records
      .set('threadMarks', {
        id: markIdOf(userId, newestUnread),
        boardId,
        userId,
        readUpTo: newestUnread.createdAt,
      })
      .catch(error => platform.crashReporter.capture(error, 'sync'));
  }, [boardId, newestUnread, platform, records, userId, watching]);
}
