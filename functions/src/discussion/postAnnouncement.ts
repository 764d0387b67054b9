import { bodyAudience } from '@domain/access';
import { postAnnouncement } from '@domain/discussion/contracts';
import { newId } from '@domain/ids';
import { t } from '@domain/text';
import { membersWhoCanOpen } from '../access/members';
import { boardAction, namedBoard } from '../core/action';
import { notify } from '../core/notify';

export const postAnnouncementAction = boardAction(postAnnouncement, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.title,
  async run({ work, input, boardId, caller }) {
    const committee = input.committeeId
      ? await work.requireOnBoard('committees', input.committeeId, boardId)
      : null;
    const announcement = work.set('announcements', {
      ...input,
      id: newId(),
      authorId: caller.userId,
      audience: bodyAudience(input.committeeId),
      createdAt: work.now,
    });
    const readerIds = (await membersWhoCanOpen(work, announcement))
      .map(({ userId }) => userId)
      .filter(userId => userId !== caller.userId);
    await notify(work, readerIds, {
      boardId,
      topic: 'board',
      title: input.title,
      body: committee
        ? t('discussion.announcements.toCommittee', { name: committee.name })
        : t('discussion.announcements.toBoard'),
      link: { type: 'announcement', id: announcement.id },
      mail: () => ({ text: input.text }),
    });
    return { announcementId: announcement.id };
  },
});
