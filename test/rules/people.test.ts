import {
  AUDIT,
  BOARD,
  list,
  NOBODY,
  ON_BOARD,
  read,
  remove,
  set,
  SIGNED_IN,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

const ofBoard = ['boardId', '==', BOARD];
const card = `directory/${BOARD}_member`;

whoMayDoWhat(
  'people',
  {
    [`boards/${BOARD}`]: { name: 'Board' },
    [`committees/${AUDIT}`]: { boardId: BOARD, seats: [] },
    [card]: { boardId: BOARD, userId: 'member' },
    'invitations/one': { boardId: BOARD, role: 'member' },
    'codes/one': { hash: 'hash' },
    'codeAllowances/one': { wrongTries: 20 },
  },
  [
    ['read the board', ON_BOARD, read(`boards/${BOARD}`)],
    ['list every board', NOBODY, list('boards')],
    ['rename the board', NOBODY, update(`boards/${BOARD}`, { name: 'Mine' })],
    [
      'list their own memberships',
      SIGNED_IN,
      list('memberships', ['userId', '==', '$me']),
    ],
    [
      'list the memberships of the board',
      ['admin'],
      list('memberships', ofBoard),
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
    ['list the committees', ON_BOARD, list('committees', ofBoard)],
    [
      'take a seat',
      NOBODY,
      update(`committees/${AUDIT}`, { seats: [{ userId: '$me' }] }),
    ],
    ['list the directory', ON_BOARD, list('directory', ofBoard)],
    ['change a directory card', NOBODY, update(card, { title: 'Chair' })],
    ['list the invitations', ['admin'], list('invitations', ofBoard)],
    [
      'change an invitation',
      NOBODY,
      update('invitations/one', { role: 'admin' }),
    ],
    ['read a code', NOBODY, read('codes/one')],
    ['plant a code', NOBODY, set('codes/two', { hash: 'mine' })],
    ['read the count of tries', NOBODY, read('codeAllowances/one')],
    ['clear the count of tries', NOBODY, remove('codeAllowances/one')],
  ],
);
