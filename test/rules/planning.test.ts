import { NO_TRAVEL_NEEDED } from '@domain/travel/form';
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
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

const everyone = ['all', 'leaders'];
const meetings = {
  'meetings/open': {
    boardId: BOARD,
    audience: everyone,
    attendeeIds: [...DIRECTORS, 'removed', 'lostPhone', 'otherBoard'],
  },
  'meetings/audit': {
    boardId: BOARD,
    audience: [`c:${AUDIT}`],
    attendeeIds: ['auditor'],
  },
};

const plan = {
  ...NO_TRAVEL_NEEDED,
  boardId: BOARD,
  meetingId: 'open',
  userId: '$me',
};
const ownPlan = changes =>
  set('meetings/open/travelPlans/$me', { ...plan, ...changes });
const membersPlan = 'meetings/open/travelPlans/member';

whoMayDoWhat(
  'travel',
  { ...meetings, [membersPlan]: { ...plan, userId: 'member' } },
  [
    ['read a plan', ['member', 'admin'], read(membersPlan)],
    ['look for their own', ON_BOARD, read('meetings/open/travelPlans/$me')],
    ['list the roster', ['admin'], list('meetings/open/travelPlans')],
    [
      'save their own as an attendee',
      DIRECTORS,
      ownPlan({
        arriveAt: 5,
        departAt: 5,
        checkIn: '2027-06-01',
        notes: 'é'.repeat(5000),
      }),
    ],
    ['change a plan', ['member'], update(membersPlan, { mode: 'car' })],
    ['remove a plan', ['member'], remove(membersPlan)],
    ['give it another owner', NOBODY, ownPlan({ userId: 'someone' })],
    ['give it another board', NOBODY, ownPlan({ boardId: 'other' })],
    ['depart before arriving', NOBODY, ownPlan({ arriveAt: 5, departAt: 4 })],
    ['store a hotel date as an instant', NOBODY, ownPlan({ checkIn: 5 })],
    ['store overlong notes', NOBODY, ownPlan({ notes: 'x'.repeat(5001) })],
    ['add a field', NOBODY, ownPlan({ approved: true })],
  ],
);

const item = {
  boardId: BOARD,
  ownerUserId: 'member',
  dueDate: '2027-01-01',
  status: 'open',
  completedAt: null,
};

whoMayDoWhat(
  'action items',
  {
    'actionItems/open': item,
    'actionItems/cancelled': { ...item, status: 'cancelled' },
  },
  [
    ['read an item', ['member', 'admin'], read('actionItems/open')],
    [
      'list their own',
      ON_BOARD,
      list(
        'actionItems',
        ['boardId', '==', BOARD],
        ['ownerUserId', '==', '$me'],
      ),
    ],
    ['list all', ['admin'], list('actionItems', ['boardId', '==', BOARD])],
    [
      'start it',
      ['member'],
      update('actionItems/open', { status: 'in_progress' }),
    ],
    [
      'finish it',
      ['member'],
      update('actionItems/open', { status: 'done', completedAt: Date.now() }),
    ],
    [
      'backdate finishing it',
      NOBODY,
      update('actionItems/open', { status: 'done', completedAt: 1 }),
    ],
    ['cancel it', NOBODY, update('actionItems/open', { status: 'cancelled' })],
    [
      'restore a cancelled one',
      NOBODY,
      update('actionItems/cancelled', { status: 'open' }),
    ],
    [
      'move its date',
      NOBODY,
      update('actionItems/open', { dueDate: '2030-01-01' }),
    ],
    [
      'hand it on',
      NOBODY,
      update('actionItems/open', { ownerUserId: 'auditor' }),
    ],
    [
      'create one',
      NOBODY,
      set('actionItems/new', { ...item, ownerUserId: '$me' }),
    ],
    ['delete one', NOBODY, remove('actionItems/open')],
  ],
);

const part = (meetingId, readers = null) => ({
  boardId: BOARD,
  meetingId,
  readers,
});

whoMayDoWhat(
  'minutes',
  {
    ...meetings,
    'meetings/running': meetings['meetings/open'],
    'minutes/running': { boardId: BOARD, status: 'draft' },
    'minutes/open': { boardId: BOARD, status: 'circulated' },
    'minutes/audit': { boardId: BOARD, status: 'circulated' },
    'minuteParts/draft': part('running'),
    'minuteParts/plain': part('open'),
    'minuteParts/committee': part('audit'),
    'minuteParts/recusal': part('open', {
      audience: everyone,
      recusedUserIds: ['member'],
    }),
    'minuteParts/restricted': part('open', {
      audience: [`c:${AUDIT}`],
      recusedUserIds: [],
    }),
  },
  [
    ['see the state of minutes', ON_BOARD, read('minutes/open')],
    [
      'see the state of a committee’s',
      ['auditor', 'admin'],
      read('minutes/audit'),
    ],
    ['read a draft', ['admin'], read('minuteParts/draft')],
    ['read circulated text', ON_BOARD, read('minuteParts/plain')],
    [
      'read a committee’s text',
      ['auditor', 'admin'],
      read('minuteParts/committee'),
    ],
    [
      'read an item with a recusal',
      ['leader', 'auditor', 'admin'],
      read('minuteParts/recusal'),
    ],
    [
      'read an item with a restricted paper',
      ['auditor', 'admin'],
      read('minuteParts/restricted'),
    ],
    [
      'list a meeting’s text',
      NOBODY,
      list('minuteParts', ['meetingId', '==', 'open']),
    ],
    ['write text', NOBODY, update('minuteParts/plain', { text: 'Agreed.' })],
    ['approve', NOBODY, update('minutes/open', { status: 'approved' })],
  ],
);
