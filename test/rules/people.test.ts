import {
  BOARD,
  list,
  NOBODY,
  ON_BOARD,
  read,
  set,
  SIGNED_IN,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

whoMayDoWhat('people', { [`boards/${BOARD}`]: { name: 'Board' } }, [
  ['read the board', ON_BOARD, read(`boards/${BOARD}`)],
  ['rename the board', NOBODY, update(`boards/${BOARD}`, { name: 'Mine' })],
  [
    'list their own memberships',
    SIGNED_IN,
    list('memberships', ['userId', '==', '$me']),
  ],
  [
    'list the memberships of the board',
    ['admin'],
    list('memberships', ['boardId', '==', BOARD]),
  ],
  [
    'give themselves a role',
    NOBODY,
    set(`memberships/${BOARD}_$me`, {
      boardId: BOARD,
      userId: '$me',
      role: 'admin',
      status: 'active',
    }),
  ],
]);
