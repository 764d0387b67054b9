import {
  AUDIT,
  BOARD,
  forEveryone,
  list,
  listByAudience,
  NOBODY,
  ON_BOARD,
  read,
  remove,
  set,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

const boardId = BOARD;
const onBoard = ['boardId', '==', BOARD];
const everyone = { boardId, audience: ['all', 'leaders'], recusedUserIds: [] };
const audit = { ...everyone, audience: [`c:${AUDIT}`] };
const IN_AUDIT = ['auditor', 'admin'];
const vote = (resolutionId, userId, choice = 'for') => ({
  boardId,
  resolutionId,
  userId,
  choice,
});
const declared = {
  boardId,
  userId: 'member',
  meetingId: null,
  agendaItemId: null,
  resolutionId: null,
};

whoMayDoWhat(
  'decisions',
  {
    'meetings/board': everyone,
    'meetings/audit': audit,
    'rollCalls/audit': { boardId, presence: {} },
    'resolutions/open': { ...everyone, status: 'open' },
    'resolutions/audit': audit,
    'resolutions/draft': { ...everyone, audience: [] },
    'resolutions/conflict': { ...everyone, recusedUserIds: ['member'] },
    ...forEveryone('votes/open_$me', vote('open', '$me', null)),
    'votes/audit_auditor': vote('audit', 'auditor'),
    'votes/conflict_auditor': vote('conflict', 'auditor'),
    'declarations/item_member': {
      ...declared,
      meetingId: 'audit',
      agendaItemId: 'item',
    },
    'declarations/draft_member': { ...declared, resolutionId: 'draft' },
    'declarations/conflict_member': { ...declared, resolutionId: 'conflict' },
    'interests/shares': { boardId, userId: 'member' },
    [`registerCounters/${BOARD}`]: { lastNumber: 1 },
  },
  [
    ['wait for the board’s roll call', ON_BOARD, read('rollCalls/board')],
    ['read a committee’s roll call', IN_AUDIT, read('rollCalls/audit')],
    [
      'mark themselves present',
      NOBODY,
      update('rollCalls/audit', { presence: { $me: 'present' } }),
    ],
    [
      'list resolutions by audience',
      ON_BOARD,
      listByAudience('resolutions', onBoard),
    ],
    ['list every resolution', ['admin'], list('resolutions', onBoard)],
    ['read a committee’s resolution', IN_AUDIT, read('resolutions/audit')],
    ['read a draft', ['admin'], read('resolutions/draft')],
    [
      'decide a resolution',
      NOBODY,
      update('resolutions/open', { status: 'decided' }),
    ],
    [
      'lift a recusal',
      NOBODY,
      update('resolutions/conflict', { recusedUserIds: [] }),
    ],
    [
      'list their waiting votes',
      ON_BOARD,
      list('votes', onBoard, ['userId', '==', '$me'], ['choice', '==', null]),
    ],
    [
      'list a committee’s votes',
      IN_AUDIT,
      list('votes', ['resolutionId', '==', 'audit']),
    ],
    [
      'list the votes where the member is recused',
      ['leader', ...IN_AUDIT],
      list('votes', ['resolutionId', '==', 'conflict']),
    ],
    [
      'write their own vote',
      NOBODY,
      set('votes/open_$me', vote('open', '$me')),
    ],
    [
      'list a committee meeting’s declarations',
      IN_AUDIT,
      list(
        'declarations',
        ['meetingId', '==', 'audit'],
        ['agendaItemId', '==', 'item'],
      ),
    ],
    [
      'list a written resolution’s declarations',
      ON_BOARD,
      list(
        'declarations',
        ['meetingId', '==', null],
        ['resolutionId', '==', 'conflict'],
      ),
    ],
    [
      'read a declaration on a draft',
      ['admin'],
      read('declarations/draft_member'),
    ],
    ['delete a declaration', NOBODY, remove('declarations/conflict_member')],
    [
      'read the member’s interests',
      ['member', 'admin'],
      list('interests', onBoard, ['userId', '==', 'member']),
    ],
    [
      'write an interest',
      NOBODY,
      set('interests/new', { boardId, userId: '$me' }),
    ],
    [
      'reset the register’s numbers',
      NOBODY,
      remove(`registerCounters/${BOARD}`),
    ],
  ],
);
