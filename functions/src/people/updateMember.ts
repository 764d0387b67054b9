import { updateMember } from '@domain/people/contracts';
import { t } from '@domain/text';
import { requireActiveMember } from '../access/members';
import { storeMemberships } from '../access/memberships';
import { boardAction, namedBoard } from '../core/action';
import { requireAnotherAdministrator } from './lastAdministrator';

export const updateMemberAction = boardAction(updateMember, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input: { userId, role, votes } }) => ({
    aboutUserId: userId,
    title: t(
      votes && role !== 'leader'
        ? 'people.person.voting'
        : 'people.person.notVoting',
      { role: t(`common.roles.${role}`) },
    ),
  }),
  async run({ work, input: { boardId, ...edit } }) {
    const before = await requireActiveMember(work, boardId, edit.userId);
    if (edit.role !== 'admin') await requireAnotherAdministrator(work, before);
    await storeMemberships(work, boardId, [edit]);
  },
});
