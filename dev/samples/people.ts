import { inviteAction } from '../../functions/src/people/invite';
import { createPerson, createStaffedBoard } from '../fixtures/people';
import { as, BRIGHTWATER, COMMITTEES, HALDEN, PEOPLE } from './cast';

export async function samplePeople(): Promise<void> {
  for (const [id, person] of Object.entries(PEOPLE))
    await createPerson({ id, ...person });
  await createStaffedBoard({
    board: HALDEN,
    members: [
      { userId: 'eleanor', role: 'admin', title: 'Company Secretary' },
      { userId: 'alasdair', title: 'Chair' },
      { userId: 'hugh', title: 'Chief Executive' },
      { userId: 'priya', title: 'Senior Independent Director' },
      ...['marcus', 'ines', 'wei', 'dimitra'].map(userId => ({
        userId,
        title: 'Non-executive Director',
      })),
      { userId: 'tomas', role: 'leader', title: 'Chief Financial Officer' },
    ],
    committees: [
      {
        id: COMMITTEES.audit,
        name: 'Audit',
        userIds: ['priya', 'wei', 'ines'],
      },
      {
        id: COMMITTEES.remuneration,
        name: 'Remuneration',
        userIds: ['dimitra', 'marcus', 'alasdair'],
      },
    ],
  });
  await createStaffedBoard({
    board: BRIGHTWATER,
    members: [
      { userId: 'rosa', role: 'admin', title: 'Board Secretary' },
      { userId: 'calvin', title: 'Chair' },
      { userId: 'miriam', title: 'Treasurer' },
      ...['eleanor', 'kwame', 'sunita', 'rene', 'joan'].map(userId => ({
        userId,
        title: 'Trustee',
      })),
      { userId: 'isaac', role: 'leader', title: 'Executive Director' },
    ],
    committees: [
      {
        id: COMMITTEES.grants,
        name: 'Grants',
        userIds: ['sunita', 'kwame', 'joan'],
      },
    ],
  });
  await inviteAction.perform(as('eleanor'), {
    boardId: HALDEN.id,
    people: 'Fiona Macrae <fiona.macrae@halden.test>',
    role: 'member',
    title: 'Non-executive Director',
  });
}
