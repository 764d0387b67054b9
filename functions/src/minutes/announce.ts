import type { Meeting } from '@domain/meetings/records';
import { t } from '@domain/text';
import { membersWhoCanOpen } from '../access/members';
import { notify } from '../core/notify';
import type { Work } from '../core/Work';

export async function announceMinutes(
  work: Work,
  meeting: Meeting,
  status: 'circulated' | 'approved',
  actorId: string,
): Promise<void> {
  const readers = await membersWhoCanOpen(work, meeting);
  await notify(
    work,
    readers.map(({ userId }) => userId).filter(userId => userId !== actorId),
    {
      boardId: meeting.boardId,
      topic: 'decisions',
      title: t(`minutes.notices.${status}.title`, { title: meeting.title }),
      body: t(`minutes.notices.${status}.body`),
      link: { type: 'minutes', id: meeting.id },
      key: `minutes-${meeting.id}`,
    },
  );
}
