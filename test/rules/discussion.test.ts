import {
  AUDIT,
  BOARD,
  DIRECTORS,
  forEveryone,
  list,
  listByAudience,
  NOBODY,
  ON_BOARD,
  read,
  remove,
  set,
  SIGNED_IN,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

const everyone = {
  boardId: BOARD,
  audience: ['all', 'leaders'],
  recusedUserIds: [],
};
const auditOnly = { ...everyone, audience: [`c:${AUDIT}`] };
const recusal = { ...everyone, recusedUserIds: ['member'] };
const AUDIT_READERS = ['auditor', 'admin'];
const NOT_RECUSED = ['leader', ...AUDIT_READERS];

const comment = (changes = {}) => ({
  boardId: BOARD,
  subjectType: 'document',
  subjectId: 'open',
  userId: '$me',
  text: 'A question',
  createdAt: Date.now(),
  editedAt: null,
  ...changes,
});
const edit = { text: 'Reworded', editedAt: Date.now() };
const mark = { boardId: BOARD, userId: '$me', readUpTo: 1 };

const READERS = [
  ['document', 'open', DIRECTORS],
  ['document', 'audit', AUDIT_READERS],
  ['document', 'recusal', NOT_RECUSED],
  ['document', 'missing', NOBODY],
  ['agendaItem', 'open', ON_BOARD],
  ['agendaItem', 'audit', AUDIT_READERS],
  ['agendaItem', 'recusal', NOT_RECUSED],
  ['resolution', 'audit', AUDIT_READERS],
  ['resolution', 'recusal', NOT_RECUSED],
  ['minutes', 'open', ['admin']],
  ['minutes', 'audit', AUDIT_READERS],
  ['meeting', 'open', NOBODY],
];

whoMayDoWhat(
  'discussion',
  {
    'documents/open': { ...everyone, audience: ['all'] },
    'documents/audit': auditOnly,
    'documents/recusal': recusal,
    'meetings/open': everyone,
    'meetings/audit': auditOnly,
    'agendaItems/open': { ...everyone, meetingId: 'open' },
    'agendaItems/audit': { ...everyone, meetingId: 'audit' },
    'agendaItems/recusal': { ...recusal, meetingId: 'open' },
    'resolutions/audit': auditOnly,
    'resolutions/recusal': recusal,
    'minutes/open': { boardId: BOARD, status: 'draft' },
    'minutes/audit': { boardId: BOARD, status: 'circulated' },
    'announcements/open': everyone,
    'announcements/audit': auditOnly,
    'comments/members': comment({ userId: 'member' }),
    'comments/beforeRecusal': comment({
      userId: 'member',
      subjectId: 'recusal',
    }),
    ...forEveryone('threadMarks/$me_document_open', mark),
  },
  [
    ...READERS.flatMap(([subjectType, subjectId, readers]) => [
      [
        `read the thread of ${subjectType} “${subjectId}”`,
        readers,
        list(
          'comments',
          ['subjectType', '==', subjectType],
          ['subjectId', '==', subjectId],
        ),
      ],
      [
        `comment on ${subjectType} “${subjectId}”`,
        readers,
        set('comments/new', comment({ subjectType, subjectId })),
      ],
    ]),
    [
      'list every comment of the board',
      NOBODY,
      list('comments', ['boardId', '==', BOARD]),
    ],
    [
      'comment as a member',
      ['member'],
      set('comments/new', comment({ userId: 'member' })),
    ],
    [
      'file a comment under another board',
      NOBODY,
      set('comments/new', comment({ boardId: 'other' })),
    ],
    [
      'post a blank comment',
      NOBODY,
      set('comments/new', comment({ text: ' ' })),
    ],
    [
      'post an overlong comment',
      NOBODY,
      set('comments/new', comment({ text: 'x'.repeat(5001) })),
    ],
    [
      'backdate a comment',
      NOBODY,
      set('comments/new', comment({ createdAt: 1 })),
    ],
    ['edit a member’s comment', ['member'], update('comments/members', edit)],
    [
      'edit it without the mark',
      NOBODY,
      update('comments/members', { text: 'Reworded' }),
    ],
    [
      'move it to another subject',
      NOBODY,
      update('comments/members', { ...edit, subjectId: 'audit' }),
    ],
    [
      'edit a comment after a recusal',
      NOBODY,
      update('comments/beforeRecusal', edit),
    ],
    ['delete a member’s comment', ['member'], remove('comments/members')],

    [
      'look for a mark that they lack',
      SIGNED_IN,
      read('threadMarks/$me_minutes_open'),
    ],
    [
      'read a member’s mark',
      ['member'],
      read('threadMarks/member_document_open'),
    ],
    [
      'make a member’s mark',
      ['member'],
      set('threadMarks/member_minutes_open', mark),
    ],
    [
      'move their mark',
      ON_BOARD,
      update('threadMarks/$me_document_open', { readUpTo: 2 }),
    ],

    [
      'list announcements',
      ON_BOARD,
      listByAudience('announcements', ['boardId', '==', BOARD]),
    ],
    [
      'read a committee’s announcement',
      AUDIT_READERS,
      read('announcements/audit'),
    ],
    ['write an announcement', NOBODY, set('announcements/new', everyone)],
  ],
);
