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

const paper = (id, audience, recusedUserIds = []) => ({
  [`documents/${id}`]: { boardId: BOARD, audience, recusedUserIds },
  [`versions/${id}`]: { boardId: BOARD, documentId: id, withdrawn: false },
  [`versions/${id}/textExtract/1`]: { firstPage: 1 },
});
const upload = {
  userId: '$me',
  boardId: BOARD,
  expiresAt: Date.now() + 3_600_000,
};
const onBoard = ['boardId', '==', BOARD];
const ofOpenPaper = ['documentId', '==', 'open'];

whoMayDoWhat(
  'documents',
  {
    'folders/papers': { boardId: BOARD, name: 'Papers' },
    ...paper('open', ['all']),
    ...paper('forLeaders', ['all', 'leaders']),
    ...paper('audit', [`c:${AUDIT}`]),
    ...paper('withdrawn', []),
    ...paper('conflict', ['all'], ['member']),
    'versions/wrongFile': {
      boardId: BOARD,
      documentId: 'open',
      withdrawn: true,
    },
    'versions/wrongFile/textExtract/1': { firstPage: 1 },
    ...forEveryone('uploads/paper-$me', upload),
    ...forEveryone('uploads/photo-$me', { ...upload, boardId: null }),
    'uploads/expired': { ...upload, userId: 'admin', expiresAt: 1 },
  },
  [
    ['list folders', ON_BOARD, list('folders', onBoard)],
    ['list papers by audience', ON_BOARD, listByAudience('documents', onBoard)],
    ['list every paper', ['admin'], list('documents', onBoard)],
    ['read an open paper', DIRECTORS, read('documents/open')],
    ['read a version for leaders', ON_BOARD, read('versions/forLeaders')],
    ['read an Audit paper', ['auditor', 'admin'], read('documents/audit')],
    ['read its version', ['auditor', 'admin'], read('versions/audit')],
    [
      'read its text',
      ['auditor', 'admin'],
      read('versions/audit/textExtract/1'),
    ],
    ['read a withdrawn paper’s version', ['admin'], read('versions/withdrawn')],
    ['read a withdrawn version', ['admin'], read('versions/wrongFile')],
    [
      'read a withdrawn version’s text',
      ['admin'],
      read('versions/wrongFile/textExtract/1'),
    ],
    [
      'list standing versions',
      DIRECTORS,
      list('versions', ofOpenPaper, ['withdrawn', '==', false]),
    ],
    ['list all versions', ['admin'], list('versions', ofOpenPaper)],
    ['read a title despite a recusal', DIRECTORS, read('documents/conflict')],
    [
      'read the text despite a recusal',
      ['auditor', 'admin'],
      read('versions/conflict/textExtract/1'),
    ],
    ['read one’s upload of a paper', ['admin'], read('uploads/paper-$me')],
    ['read one’s upload of a photo', SIGNED_IN, read('uploads/photo-$me')],
    ['read a member’s upload', ['member'], read('uploads/photo-member')],
    ['read an expired upload', NOBODY, read('uploads/expired')],
    ['create an upload', NOBODY, set('uploads/new', upload)],
    ['widen a paper', NOBODY, update('documents/audit', { audience: ['all'] })],
    [
      'restore a version',
      NOBODY,
      update('versions/wrongFile', { withdrawn: false }),
    ],
    [
      'change text',
      NOBODY,
      update('versions/open/textExtract/1', { text: 'x' }),
    ],
    ['delete a folder', NOBODY, remove('folders/papers')],
  ],
);
