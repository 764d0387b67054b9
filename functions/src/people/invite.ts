import { invite } from '@domain/people/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { activeMembers } from '../access/members';
import { boardAction, namedBoard } from '../core/action';
import { sendInvitation } from './invitations';

export const inviteAction = boardAction(invite, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => t(`common.roles.${input.role}`),
  async run({ work, boardId, input: { people, role, title } }) {
    const profiles = await Promise.all(
      (await activeMembers(work, boardId)).map(({ userId }) =>
        work.get('users', userId),
      ),
    );
    const present = new Set(profiles.map(profile => profile?.email));
    const alreadyOnBoard: number[] = [];
    people.forEach((person, place) => {
      if (present.has(person.email)) alreadyOnBoard.push(place);
      else sendInvitation(work, { ...person, boardId, role, title });
    });
    if (alreadyOnBoard.length === people.length)
      throw new Refusal(
        t('people.errors.allOnBoard', { count: people.length }),
        { field: 'people' },
      );
    return { invited: people.length - alreadyOnBoard.length, alreadyOnBoard };
  },
});
