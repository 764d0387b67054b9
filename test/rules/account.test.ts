import { TOPICS } from '@domain/account/records';
import {
  BOARD,
  forEveryone,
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

const profile = {
  fullName: 'A Name',
  email: 'a@example.test',
  phone: null,
  photoUrl: null,
  contactVisible: false,
};
const settings = { mutedMail: [...TOPICS], mutedAlerts: [] };
const notice = { boardId: BOARD, userId: '$me', title: 'News', read: false };
const request = { userId: '$me', requestedAt: 1, status: 'received' };

whoMayDoWhat(
  'account',
  {
    ...forEveryone('users/$me', profile),
    ...forEveryone('notifications/for-$me', notice),
    'settings/member': settings,
    'auditLog/entry': { boardId: BOARD, title: 'Budget' },
    'jobs/job': { userIds: ['member'] },
  },
  [
    ['read their profile', SIGNED_IN, read('users/$me')],
    ['read a member’s profile', ['member'], read('users/member')],
    ['list profiles', NOBODY, list('users')],
    [
      'edit their profile',
      SIGNED_IN,
      update('users/$me', {
        fullName: 'New Name',
        phone: '+44 20 7946 0000',
        contactVisible: true,
      }),
    ],
    [
      'edit a member’s profile',
      ['member'],
      update('users/member', { fullName: 'New Name' }),
    ],
    ['blank their name', NOBODY, update('users/$me', { fullName: '  ' })],
    [
      'store an overlong phone',
      NOBODY,
      update('users/$me', { phone: '1'.repeat(41) }),
    ],
    [
      'change their address',
      NOBODY,
      update('users/$me', { email: 'b@example.test' }),
    ],
    [
      'point their photo at a file',
      NOBODY,
      update('users/$me', { photoUrl: 'a-paper' }),
    ],
    ['delete their profile', NOBODY, remove('users/$me')],
    ['revive a sign-in', NOBODY, set('accounts/$me', { signInsValidFrom: 0 })],

    ['read a member’s settings', ['member'], read('settings/member')],
    ['write their settings', SIGNED_IN, set('settings/$me', settings)],
    ['write a member’s settings', ['member'], set('settings/member', settings)],
    [
      'mute an unknown topic',
      NOBODY,
      set('settings/$me', { ...settings, mutedMail: ['gossip'] }),
    ],
    [
      'give themselves a plan',
      NOBODY,
      set('settings/$me', { ...settings, plan: 'paid' }),
    ],

    [
      'list their notices',
      ON_BOARD,
      list('notifications', ['boardId', '==', BOARD], ['userId', '==', '$me']),
    ],
    ['read a member’s notice', ['member'], read('notifications/for-member')],
    [
      'mark a member’s notice read',
      ['member'],
      update('notifications/for-member', { read: true }),
    ],
    [
      'reword their notice',
      NOBODY,
      update('notifications/for-$me', { title: 'Other' }),
    ],
    ['create a notice', NOBODY, set('notifications/new', notice)],

    ['request their deletion', SIGNED_IN, set('deletionRequests/$me', request)],
    [
      'request a member’s deletion',
      ['member'],
      set('deletionRequests/$me', { ...request, userId: 'member' }),
    ],
    ['read a member’s request', ['member'], read('deletionRequests/member')],
    [
      'mark their request done',
      NOBODY,
      set('deletionRequests/$me', { ...request, status: 'done' }),
    ],

    [
      'list the audit log',
      ['admin'],
      list('auditLog', ['boardId', '==', BOARD]),
    ],
    ['add to the audit log', NOBODY, set('auditLog/new', { boardId: BOARD })],
    ['alter the audit log', NOBODY, update('auditLog/entry', { title: '' })],
    ['delete from the audit log', NOBODY, remove('auditLog/entry')],
    ['read waiting mail', NOBODY, read('jobs/job')],
  ],
);
