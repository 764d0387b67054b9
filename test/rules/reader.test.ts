import {
  AUDIT,
  BOARD,
  DIRECTORS,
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
import { ANNOTATION_LIMITS } from '@domain/reader/annotations';
import { DAY } from '@domain/time';

const on = (documentId, userId, versionId = `${documentId}1`) => ({
  boardId: BOARD,
  documentId,
  versionId,
  userId,
  updatedAt: 100,
});
const note = (place, changes = {}) => ({
  ...place,
  page: 1,
  kind: 'note',
  geometry: '{"kind":"note","x":0.5,"y":0.5}',
  color: 'yellow',
  text: 'Ask about this',
  quote: null,
  shared: false,
  deleted: false,
  originId: null,
  ...changes,
});
const event = (place, changes = {}) => ({
  ...place,
  openedAt: 50,
  pagesViewed: [1, 2],
  secondsSpent: 9,
  ...changes,
});
const mark = (place, changes = {}) => ({
  ...place,
  version: 1,
  page: 2,
  pagesViewed: [1, 2],
  ...changes,
});

const version = documentId => ({
  boardId: BOARD,
  documentId,
  version: 1,
  pageCount: 3,
  withdrawn: false,
});
const paper = (id, audience, recusedUserIds = []) => ({
  [`documents/${id}`]: { boardId: BOARD, audience, recusedUserIds },
  [`versions/${id}1`]: version(id),
});

const shared = { shared: true };
const records = {
  ...paper('open', ['all']),
  ...paper('audit', [`c:${AUDIT}`]),
  ...paper('conflict', ['all'], ['member']),
  'versions/wrongFile': { ...version('open'), withdrawn: true },
  'annotations/private': note(on('open', 'member')),
  'annotations/shared': note(on('open', 'member'), shared),
  'annotations/audit': note(on('audit', 'auditor'), shared),
  'annotations/beforeRecusal': note(on('conflict', 'member'), shared),
  'viewEvents/seen': event(on('open', 'member')),
  'readMarks/open_member': mark(on('open', 'member')),
};

const mine = on('open', '$me');
const ofBoard = ['boardId', '==', BOARD];
const sharedOn = versionId =>
  list('annotations', ['versionId', '==', versionId], ['shared', '==', true]);
const tooLong = field => ({
  [field]: 'x'.repeat(ANNOTATION_LIMITS[field] + 1),
});
const atTheLimits = Object.fromEntries(
  Object.entries(ANNOTATION_LIMITS).map(([field, max]) => [
    field,
    'x'.repeat(max),
  ]),
);

whoMayDoWhat('reader', records, [
  ['read a private note', ['member'], read('annotations/private')],
  ['list all notes of the board', NOBODY, list('annotations', ofBoard)],
  [
    'list their own notes',
    ON_BOARD,
    list('annotations', ofBoard, ['userId', '==', '$me']),
  ],
  ['list shared notes', DIRECTORS, sharedOn('open1')],
  [
    'list shared notes on an Audit paper',
    ['auditor', 'admin'],
    sharedOn('audit1'),
  ],
  [
    'read a shared note on an Audit paper',
    ['auditor', 'admin'],
    read('annotations/audit'),
  ],
  [
    'list shared notes where the member is recused',
    ['auditor', 'admin'],
    sharedOn('conflict1'),
  ],
  [
    'list shared notes on a withdrawn version',
    ['admin'],
    sharedOn('wrongFile'),
  ],
  ['add a note', DIRECTORS, set('annotations/new', note(mine, atTheLimits))],
  [
    'add a note to an Audit paper',
    ['auditor', 'admin'],
    set('annotations/new', note(on('audit', '$me'))),
  ],
  [
    'add a note in the member’s name',
    ['member'],
    set('annotations/new', note(on('open', 'member'))),
  ],
  ...Object.entries({
    'another paper’s version': { documentId: 'audit' },
    'another board': { boardId: 'other' },
    'a page past the end': { page: 4 },
    'an unknown field': { pinned: true },
    'too much text': tooLong('text'),
    'too large a drawing': tooLong('geometry'),
    'tomorrow’s time': { updatedAt: Date.now() + DAY },
  }).map(([fault, changes]) => [
    `add a note with ${fault}`,
    NOBODY,
    set('annotations/new', note(mine, changes)),
  ]),
  [
    'edit a shared note',
    ['member'],
    update('annotations/shared', { text: 'Changed', updatedAt: 101 }),
  ],
  [
    'replace a note with an older edit',
    NOBODY,
    update('annotations/private', { text: 'Old', updatedAt: 99 }),
  ],
  [
    'become a note’s owner',
    ['member'],
    update('annotations/shared', { userId: '$me', updatedAt: 101 }),
  ],
  [
    'edit a shared note once recused',
    NOBODY,
    update('annotations/beforeRecusal', { text: 'Vote no', updatedAt: 101 }),
  ],
  [
    'take a note back once recused',
    ['member'],
    update('annotations/beforeRecusal', { shared: false, updatedAt: 101 }),
  ],
  [
    'remove a note without leaving a marker',
    NOBODY,
    remove('annotations/private'),
  ],

  [
    'read the member’s view event',
    ['member', 'admin'],
    read('viewEvents/seen'),
  ],
  [
    'list a paper’s view events',
    ['admin'],
    list('viewEvents', ofBoard, ['documentId', '==', 'open']),
  ],
  ['record their reading', DIRECTORS, set('viewEvents/new', event(mine))],
  [
    'record more pages than there are',
    NOBODY,
    set('viewEvents/new', event(mine, { pagesViewed: [1, 2, 3, 4] })),
  ],
  [
    'record an opening with no page',
    DIRECTORS,
    set('viewEvents/new', event(mine, { pagesViewed: [] })),
  ],
  ...['2', '2,3', 1.5, 0, null, { page: 2 }].map(page => [
    `record ${JSON.stringify(page)} as a page`,
    NOBODY,
    set('viewEvents/new', event(mine, { pagesViewed: [1, page] })),
  ]),
  [
    'change the member’s view event',
    ['member'],
    update('viewEvents/seen', {
      userId: '$me',
      secondsSpent: 20,
      updatedAt: 101,
    }),
  ],
  ['remove a view event', NOBODY, remove('viewEvents/seen')],

  ['read the member’s read mark', ['member'], read('readMarks/open_member')],
  [
    'learn that their own mark is missing',
    SIGNED_IN,
    read('readMarks/audit_$me'),
  ],
  [
    'learn that the auditor’s mark is missing',
    ['auditor'],
    read('readMarks/audit_auditor'),
  ],
  [
    'set their read mark',
    DIRECTORS,
    set('readMarks/open_$me', mark(mine, { updatedAt: 101 })),
  ],
  [
    'set the auditor’s read mark',
    ['auditor'],
    set('readMarks/open_auditor', mark(mine)),
  ],
]);
