import { ports } from './stack';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { grantsOf } from '@domain/access';
import { NO_SIGN_IN_LIMIT } from '@domain/account/records';
import { HOST } from '../../dev/addresses';

export const BOARD = 'board';
export const AUDIT = 'audit';
const SIGNED_IN_AT = 1000;

/** Everyone who tries each request. A name is also that person's user id. */
const ACTORS = {
  signedOut: null,
  noBoard: {},
  otherBoard: { boardId: 'other', role: 'admin' },
  removed: { boardId: BOARD, role: 'admin', status: 'removed' },
  lostPhone: {
    boardId: BOARD,
    role: 'admin',
    signInsValidFrom: SIGNED_IN_AT + 1,
  },
  leader: { boardId: BOARD, role: 'leader' },
  member: { boardId: BOARD, role: 'member' },
  auditor: { boardId: BOARD, role: 'member', committeeIds: [AUDIT] },
  admin: { boardId: BOARD, role: 'admin' },
};

export type Actor = keyof typeof ACTORS;
export const NOBODY: Actor[] = [];
export const DIRECTORS: Actor[] = ['member', 'auditor', 'admin'];
export const ON_BOARD: Actor[] = ['leader', ...DIRECTORS];
export const SIGNED_IN: Actor[] = [
  'noBoard',
  'otherBoard',
  'removed',
  ...ON_BOARD,
];

function membershipOf(userId) {
  const membership = {
    userId,
    status: 'active',
    committeeIds: [],
    ...NO_SIGN_IN_LIMIT,
    ...ACTORS[userId],
  };
  return {
    ...membership,
    votes: membership.role === 'member',
    grants: grantsOf({ ...membership, status: 'active' }),
  };
}

const people = Object.fromEntries(
  Object.keys(ACTORS)
    .filter(userId => ACTORS[userId]?.boardId)
    .map(membershipOf)
    .flatMap(membership => [
      [`memberships/${membership.boardId}_${membership.userId}`, membership],
      [
        `accounts/${membership.userId}`,
        {
          hidden: false,
          keptSignIn: null,
          signInsValidFrom: membership.signInsValidFrom,
        },
      ],
    ]),
);

/** In a path or a value, `$me` stands for whoever is trying. */
const mine = (value, actor) =>
  JSON.parse(JSON.stringify(value).replaceAll('$me', actor));
const writing = request => Object.assign(request, { writes: true });

export const read = path => (db, actor) => getDoc(doc(db, mine(path, actor)));
export const list =
  (path, ...filters) =>
  (db, actor) =>
    getDocs(
      query(
        collection(db, path),
        ...mine(filters, actor).map(filter => where(...filter)),
      ),
    );
export const listByAudience =
  (path, ...filters) =>
  (db, actor) =>
    list(path, ...filters, [
      'audience',
      'array-contains-any',
      membershipOf(actor).grants,
    ])(db, actor);
export const set = (path, data) =>
  writing((db, actor) => setDoc(doc(db, mine(path, actor)), mine(data, actor)));
export const update = (path, data) =>
  writing((db, actor) =>
    updateDoc(doc(db, mine(path, actor)), mine(data, actor)),
  );
export const remove = path =>
  writing((db, actor) => deleteDoc(doc(db, mine(path, actor))));

/** One copy of a record for each actor. */
export const forEveryone = (path, data) =>
  Object.fromEntries(
    Object.keys(ACTORS).map(actor => mine([path, data], actor)),
  );

/**
 * Tries each row's request as every actor, against the real rules. Those that the
 * row names must succeed, and all others must fail with "permission-denied".
 */
export function whoMayDoWhat(
  area: string,
  records: Record<string, object>,
  rows: [string, Actor[], Function][],
) {
  describe(`rules: ${area}`, () => {
    let environment;
    const databases = {};

    async function reset() {
      await environment.clearFirestore();
      await environment.withSecurityRulesDisabled(async context => {
        const db = context.firestore();
        const batch = writeBatch(db);
        Object.entries({ ...people, ...records }).forEach(([path, data]) =>
          batch.set(doc(db, path), data),
        );
        await batch.commit();
      });
    }

    beforeAll(async () => {
      setLogLevel('silent');
      environment = await initializeTestEnvironment({
        projectId: `demo-rules-${area.toLowerCase().replace(/\W/g, '-')}`,
        firestore: {
          host: HOST,
          port: ports.firestore,
          rules: readFileSync('firestore.rules', 'utf8'),
        },
      });
      for (const [actor, standing] of Object.entries(ACTORS)) {
        const token = {
          boards: standing?.boardId ? [standing.boardId] : [],
          auth_time: SIGNED_IN_AT,
        };
        databases[actor] = (
          standing
            ? environment.authenticatedContext(actor, token)
            : environment.unauthenticatedContext()
        ).firestore();
      }
      await reset();
    });
    afterAll(() => environment.cleanup());

    test.each(rows)('%s: %j', async (_name, allowed, request) => {
      const outcomes = {};
      for (const actor of Object.keys(ACTORS)) {
        outcomes[actor] = await request(databases[actor], actor).then(
          () => 'allowed',
          error => error.code,
        );
        if (request.writes && outcomes[actor] === 'allowed') await reset();
      }
      expect(outcomes).toEqual(
        Object.fromEntries(
          Object.keys(ACTORS).map(actor => [
            actor,
            allowed.includes(actor) ? 'allowed' : 'permission-denied',
          ]),
        ),
      );
    });
  });
}
