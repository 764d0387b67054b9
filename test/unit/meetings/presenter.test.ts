import { papersShutTo } from '@domain/meetings/presenter';

test('presenting opens an ordinary paper to a leader, but never a committee’s minutes', () => {
  const leader = {
    userId: 'lee',
    role: 'leader',
    status: 'active',
    grants: ['leaders', 'u:lee'],
  };
  const paper = {
    accessCommitteeIds: [],
    recusedUserIds: [],
    minutesAccess: null,
  };
  const minutes = {
    ...paper,
    minutesAccess: { audience: ['c:audit'], recusedUserIds: [] },
  };
  expect(papersShutTo(leader, 'meeting', [paper, minutes])).toEqual([minutes]);
});
