import { endMemberSignIns } from '@domain/people/contracts';
import { t } from '@domain/text';
import { requireActiveMember } from '../access/members';
import { boardAction, namedBoard } from '../core/action';
import { notify } from '../core/notify';
import { endSignInsOnBoard } from './signIns';

export const endMemberSignInsAction = boardAction(endMemberSignIns, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => ({ aboutUserId: input.userId }),
  async run({ work, boardId, input: { userId } }) {
    await endSignInsOnBoard(
      work,
      await requireActiveMember(work, boardId, userId),
    );
    await notify(work, [userId], {
      boardId,
      topic: 'board',
      title: t('people.notices.signInsEnded'),
      body: t('people.notices.signInAgain'),
      link: { type: 'person', id: userId },
    });
  },
});
