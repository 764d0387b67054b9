import { markAllRead } from '@domain/account/contracts';
import { boardAction, namedBoard } from '../core/action';

export const markAllReadAction = boardAction(markAllRead, {
  allow: 'anyMember',
  target: namedBoard,
  audit: null,
  async run({ work, boardId, caller }) {
    const unread = await work.list('notifications', {
      where: [
        ['boardId', '==', boardId],
        ['userId', '==', caller.userId],
        ['read', '==', false],
      ],
    });
    for (const notice of unread)
      work.set('notifications', { ...notice, read: true });
  },
});
