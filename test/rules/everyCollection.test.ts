import { readdirSync, readFileSync } from 'node:fs';
import {
  BOARD,
  forEveryone,
  list,
  NOBODY,
  read,
  remove,
  set,
  update,
  whoMayDoWhat,
} from '../support/rulesTable';

const SERVER_ONLY = [
  'accounts',
  'codeAllowances',
  'codes',
  'jobBatches',
  'jobs',
  'receipts',
  'registerCounters',
  'surveyResponses',
  'surveySecrets',
];
const SERVER_WRITTEN = [
  'agendaItems',
  'announcements',
  'auditLog',
  'boards',
  'committees',
  'declarations',
  'directory',
  'documents',
  'folders',
  'interests',
  'invitations',
  'meetings',
  'memberships',
  'meta',
  'minuteParts',
  'minutes',
  'resolutions',
  'rollCalls',
  'surveyCompletions',
  'surveys',
  'textExtract',
  'uploads',
  'versions',
  'votes',
];
/** Each area's own table covers what their owners may write. */
const OWNER_WRITTEN = [
  'actionItems',
  'annotations',
  'attendance',
  'comments',
  'deletionRequests',
  'notifications',
  'readMarks',
  'settings',
  'threadMarks',
  'travelPlans',
  'users',
  'viewEvents',
];

test('every collection is in one of these lists', () => {
  const declared = readdirSync('domain', { recursive: true })
    .filter(file => /records\.ts$/i.test(file))
    .map(file => readFileSync(`domain/${file}`, 'utf8'))
    .flatMap(
      source =>
        /interface \w+Collections {[^}]*}/
          .exec(source)?.[0]
          .match(/\w+(?=:)/g) ?? [],
    );
  expect([...SERVER_ONLY, ...SERVER_WRITTEN, ...OWNER_WRITTEN].sort()).toEqual(
    declared.sort(),
  );
});

/** As much the caller's own as a record can be, so that no refusal is for a missing field. */
const theirs = {
  boardId: BOARD,
  userId: '$me',
  ownerUserId: '$me',
  audience: ['all', 'leaders'],
  recusedUserIds: [],
  title: 'As stored',
};
const pathOf = name =>
  name === 'textExtract' ? 'versions/$me/textExtract' : name;
const closed = [...SERVER_ONLY, ...SERVER_WRITTEN];
const records = Object.assign(
  {},
  // The table already has an account for each person.
  ...closed
    .filter(name => name !== 'accounts')
    .map(name => forEveryone(`${pathOf(name)}/$me`, theirs)),
);

/** Succeeds if any of the requests does. */
const anyOf =
  (...requests) =>
  (db, actor) =>
    Promise.any(requests.map(request => request(db, actor))).catch(
      ({ errors }) => {
        throw (
          errors.find(({ code }) => code !== 'permission-denied') ?? errors[0]
        );
      },
    );

whoMayDoWhat('every collection', records, [
  ...closed.map(name => [
    `create, change or delete in ${name}`,
    NOBODY,
    anyOf(
      set(`${pathOf(name)}/new`, theirs),
      update(`${pathOf(name)}/$me`, { title: 'Changed' }),
      remove(`${pathOf(name)}/$me`),
    ),
  ]),
  ...SERVER_ONLY.map(name => [
    `read or list ${name}`,
    NOBODY,
    anyOf(
      read(`${name}/$me`),
      list(name, ['boardId', '==', BOARD], ['userId', '==', '$me']),
    ),
  ]),
]);
