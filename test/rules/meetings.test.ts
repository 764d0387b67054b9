import {
  committeeGrant,
  EVERY_LEADER,
  EVERY_MEMBER,
  userGrant,
} from '@domain/access';
import { DAY, HOUR } from '@domain/time';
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
  type Actor,
} from '../support/rulesTable';

const now = Date.now();
const meeting = {
  boardId: BOARD,
  status: 'scheduled',
  startAt: now + 2 * DAY,
  rsvpDeadline: now + DAY,
  audience: [EVERY_MEMBER, EVERY_LEADER],
};
const MEETINGS = {
  open: meeting,
  noDeadline: { ...meeting, rsvpDeadline: null },
  closed: { ...meeting, rsvpDeadline: now - 1000 },
  started: { ...meeting, rsvpDeadline: null, startAt: now - 1000 },
  cancelled: { ...meeting, status: 'cancelled' },
  draft: { ...meeting, status: 'draft', audience: [] },
  audit: { ...meeting, audience: [committeeGrant(AUDIT), userGrant('leader')] },
};
const AUDIT_AND_ITS_GUEST: Actor[] = ['auditor', 'leader', 'admin'];

const invitation = meetingId => ({
  boardId: BOARD,
  meetingId,
  userId: '$me',
  rsvp: 'pending',
  respondedAt: null,
  updatedAt: now - DAY,
});
const yes = { rsvp: 'yes', respondedAt: now - HOUR, updatedAt: now - HOUR };
const answer = (meetingId, changes = {}) =>
  set(`meetings/${meetingId}/attendance/$me`, {
    ...invitation(meetingId),
    ...yes,
    ...changes,
  });

const records = Object.assign(
  {
    'meetings/notInvited': meeting,
    'agendaItems/item': { boardId: BOARD, meetingId: 'open', position: 1 },
  },
  ...Object.entries(MEETINGS).map(([id, stored]) => ({
    [`meetings/${id}`]: stored,
    ...forEveryone(`meetings/${id}/attendance/$me`, invitation(id)),
  })),
);

whoMayDoWhat('meetings', records, [
  ['read a board meeting', ON_BOARD, read('meetings/open')],
  ['read a draft', ['admin'], read('meetings/draft')],
  ['read a committee’s meeting', AUDIT_AND_ITS_GUEST, read('meetings/audit')],
  ['list every meeting', ['admin'], list('meetings', ['boardId', '==', BOARD])],
  [
    'list the meetings in their audience',
    ON_BOARD,
    listByAudience('meetings', ['boardId', '==', BOARD]),
  ],
  [
    'start a meeting directly',
    NOBODY,
    update('meetings/open', { status: 'in_progress' }),
  ],
  [
    'list a board meeting’s agenda',
    ON_BOARD,
    list('agendaItems', ['meetingId', '==', 'open']),
  ],
  [
    'list a draft’s agenda',
    ['admin'],
    list('agendaItems', ['meetingId', '==', 'draft']),
  ],
  [
    'list a committee’s agenda',
    AUDIT_AND_ITS_GUEST,
    list('agendaItems', ['meetingId', '==', 'audit']),
  ],
  [
    'reorder an agenda directly',
    NOBODY,
    update('agendaItems/item', { position: 2 }),
  ],
  [
    'list a committee’s attendance',
    AUDIT_AND_ITS_GUEST,
    list('meetings/audit/attendance'),
  ],
  ['answer before the deadline', ON_BOARD, answer('open')],
  ['answer where there is no deadline', ON_BOARD, answer('noDeadline')],
  ['answer for a committee’s meeting', AUDIT_AND_ITS_GUEST, answer('audit')],
  ['answer after the deadline, dated before it', NOBODY, answer('closed')],
  ['answer after the start', NOBODY, answer('started')],
  ['answer for a cancelled meeting', NOBODY, answer('cancelled')],
  ['answer without an invitation', NOBODY, answer('notInvited')],
  [
    'answer for the member',
    ['member'],
    update('meetings/open/attendance/member', yes),
  ],
  ['give an unknown answer', NOBODY, answer('open', { rsvp: 'perhaps' })],
  ['add a field to an answer', NOBODY, answer('open', { note: 'Late' })],
  [
    'hand an answer to someone else',
    NOBODY,
    answer('open', { userId: 'someone' }),
  ],
  [
    'replace a newer answer',
    NOBODY,
    answer('open', { updatedAt: now - 2 * DAY }),
  ],
  ['delete their answer', NOBODY, remove('meetings/open/attendance/$me')],
]);
