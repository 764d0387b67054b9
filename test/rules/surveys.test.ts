import {
  BOARD,
  DIRECTORS,
  list,
  listByAudience,
  NOBODY,
  ON_BOARD,
  read,
  set,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

whoMayDoWhat(
  'surveys',
  {
    'surveys/open': { boardId: BOARD, audience: ['all'] },
    'surveys/draft': { boardId: BOARD, audience: [] },
    'surveyCompletions/open_member': {
      boardId: BOARD,
      surveyId: 'open',
      userId: 'member',
      submitted: true,
    },
    'surveyResponses/one': { surveyId: 'open', respondentKey: 'member' },
    'surveySecrets/open': { salt: 'salt' },
  },
  [
    ['read a survey of the directors', DIRECTORS, read('surveys/open')],
    ['read a draft', ['admin'], read('surveys/draft')],
    [
      'list their surveys',
      ON_BOARD,
      listByAudience('surveys', ['boardId', '==', BOARD]),
    ],
    ['change a survey', NOBODY, update('surveys/open', { anonymous: false })],
    [
      'read whether a member has answered',
      ['member'],
      read('surveyCompletions/open_member'),
    ],
    [
      'list who has answered',
      NOBODY,
      list('surveyCompletions', ['boardId', '==', BOARD]),
    ],
    [
      'reset a completion',
      NOBODY,
      update('surveyCompletions/open_member', { submitted: false }),
    ],
    ['read a response', NOBODY, read('surveyResponses/one')],
    [
      'write a response',
      NOBODY,
      set('surveyResponses/$me', { surveyId: 'open' }),
    ],
    ['read the salt', NOBODY, read('surveySecrets/open')],
  ],
);
