import { removeMember } from '@domain/people/contracts';
import { requireActiveMember } from '../access/members';
import { boardAction, namedBoard } from '../core/action';
import { requireAnotherAdministrator } from './lastAdministrator';
import { removeFromBoard } from './removal';

export const removeMemberAction = boardAction(removeMember, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => ({ aboutUserId: input.userId }),
  async run({ work, boardId, input }) {
    const membership = await requireActiveMember(work, boardId, input.userId);
    await requireAnotherAdministrator(work, membership);
    await removeFromBoard(work, membership);
  },
});
