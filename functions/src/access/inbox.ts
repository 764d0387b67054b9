import { canOpen, canSee } from '@domain/access';
import type { Notification } from '@domain/account/records';
import { threadOf } from '@domain/discussion/threads';
import type { Membership } from '@domain/people/records';
import { defineJob } from '../core/jobs';
import { keyedNoticeId } from '../core/notify';
import { database } from '../core/Reader';
import { transact, type Work } from '../core/Work';
import { loadDiscussed } from '../discussion/subjects';
import { activeMember } from './members';

const NOTICES_PER_COMMIT = 200;

/** Where the record that a notice's `linkId` names is stored. */
const LINKED_COLLECTION = {
  announcement: 'announcements',
  document: 'documents',
  meeting: 'meetings',
  minutes: 'meetings',
  resolution: 'resolutions',
  survey: 'surveys',
} as const;

async function mayKeep(
  work: Work,
  { boardId, userId, linkType, linkId, threadId }: Notification,
): Promise<boolean> {
  const person = await activeMember(work, boardId, userId);
  if (!person) return false;
  switch (linkType) {
    case 'person':
      return true;
    case 'actionItem':
      return (
        person.role === 'admin' ||
        (await work.get('actionItems', linkId))?.ownerUserId === userId
      );
    case 'thread': {
      const subject = await loadDiscussed(work, threadOf(threadId as string));
      return subject !== null && canOpen(person, subject);
    }
    default: {
      const subject = await work.get(LINKED_COLLECTION[linkType], linkId);
      return subject !== null && canSee(person, subject);
    }
  }
}

async function retractAmong(
  work: Work,
  notices: Notification[],
): Promise<void> {
  await Promise.all(
    notices.map(async notice => {
      if (!(await mayKeep(work, notice)))
        work.delete('notifications', notice.id);
    }),
  );
}

/** Call it after narrowing or deleting a record: a hidden title may not linger in an inbox. */
export async function retractHiddenNotices(
  work: Work,
  linkId: string,
): Promise<void> {
  await retractAmong(
    work,
    await work.list('notifications', { where: [['linkId', '==', linkId]] }),
  );
}

/** Takes back from everyone a notice that is no longer true. */
export async function retractNotice(
  work: Work,
  linkId: string,
  key: string,
): Promise<void> {
  const notices = await work.list('notifications', {
    where: [['linkId', '==', linkId]],
  });
  for (const { id, userId } of notices)
    if (id === keyedNoticeId(key, userId)) work.delete('notifications', id);
}

/** For someone who now sees less. It is a job, since an inbox grows with the years. */
export const pruneInboxJob = defineJob<Pick<Membership, 'boardId' | 'userId'>>(
  'pruneInbox',
  async ({ boardId, userId }) => {
    const notices = await database.list('notifications', {
      where: [
        ['boardId', '==', boardId],
        ['userId', '==', userId],
      ],
    });
    for (let from = 0; from < notices.length; from += NOTICES_PER_COMMIT)
      await transact(work =>
        retractAmong(work, notices.slice(from, from + NOTICES_PER_COMMIT)),
      );
  },
);
