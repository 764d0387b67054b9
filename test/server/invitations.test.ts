import { newId } from '@domain/ids';
import * as people from '@domain/people/contracts';
import {
  CODE_REQUESTS_PER_DAY,
  WRONG_TRIES_PER_CODE,
  WRONG_TRIES_PER_DAY,
} from '@domain/people/limits';
import { DAY } from '@domain/time';
import { auth } from '../../functions/src/core/firebase';
import { addressKeyOf } from '../../functions/src/people/codes';
import {
  eraseExpiredCodes,
  eraseInvitations,
} from '../../functions/src/people/erasure';
import { mailTo } from '../support/inbox';
import {
  anotherCodeThan,
  boardCreate,
  codeMailedTo,
  invited,
  newAddress,
} from '../support/people';
import { eventually, tickSweep, whileDown } from '../support/stack';
import {
  callWith,
  database,
  newBoard,
  newPerson,
  signInToken,
  transact,
} from '../support/world';

const WRONG = /That code is wrong/;
const password = 'a long enough password';
const open = attempt => callWith(null, people.openInvitation, attempt);
const join = attempt =>
  callWith(null, people.joinWithPassword, {
    fullName: 'Ann Lee',
    password,
    ...attempt,
  });
const reset = attempt =>
  callWith(null, people.resetPassword, { password, ...attempt });
const request = (email, purpose) =>
  callWith(null, people.requestCode, { email, purpose });
const having = (name, field, value) =>
  database.list(name, { where: [[field, '==', value]] });
const codesOf = email => having('codes', 'addressKey', addressKeyOf(email));
const jobsOf = email =>
  database.list('jobs', {
    where: [['userIds', 'array-contains', addressKeyOf(email)]],
  });
const change = (name, id, fields) =>
  transact(async work =>
    work.set(name, { ...(await work.require(name, id)), ...fields }),
  );

let board;
beforeAll(async () => {
  board = await newBoard();
});
const invite = list =>
  board.admin.call(people.invite, {
    boardId: board.boardId,
    people: list,
    role: 'member',
    title: 'Director',
  });

describe('joining', () => {
  test('an address typed with capitals and spaces gives one account and one membership', async () => {
    const email = newAddress('ann');
    const typed = ` ${email.replace('ann', 'Ann').replace('example', 'Example')} `;
    const code = await codeMailedTo(email, () => invite(typed));
    expect(await open({ email: typed, code })).toMatchObject({
      boardName: board.name,
      joined: false,
    });

    const passwords = [password, `${password} too`];
    const tries = await Promise.allSettled(
      passwords.map(chosen => join({ email, code, password: chosen })),
    );
    expect(tries.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
    await signInToken(
      email,
      passwords[tries.findIndex(({ status }) => status === 'fulfilled')],
    );

    const login = await auth().getUserByEmail(email);
    expect(login).toMatchObject({
      emailVerified: true,
      customClaims: { boards: [board.boardId] },
    });
    expect(await having('users', 'email', email)).toMatchObject([
      { id: login.uid },
    ]);
    expect(await having('memberships', 'userId', login.uid)).toMatchObject([
      { status: 'active', role: 'member', title: 'Director', votes: true },
    ]);
    await expect(invite(typed)).rejects.toThrow('already on the board');
    expect(await invite(`${newAddress()}, ${typed}`)).toEqual({
      invited: 1,
      alreadyOnBoard: [1],
    });
  });

  test('an account gains the board only with its own code, which never sets its password', async () => {
    const [person, other] = await Promise.all(
      ['Pat Quinn', 'Sam Other'].map(newPerson),
    );
    const attempt = await invited(board, person.email, { role: 'leader' });
    expect(await having('memberships', 'userId', person.id)).toEqual([]);
    await expect(
      other.call(people.joinBoard, { code: attempt.code, fullName: 'Sam' }),
    ).rejects.toThrow(WRONG);
    await expect(join(attempt)).rejects.toThrow('already has an account');
    await expect(reset(attempt)).rejects.toThrow(WRONG);

    expect(await open(attempt)).toMatchObject({ joined: true });
    expect(await having('memberships', 'userId', person.id)).toMatchObject([
      { role: 'leader', votes: false },
    ]);
    await expect(open(attempt)).rejects.toThrow(WRONG);
  });

  test('whoever registered or adopted the address in Firebase Auth gains nothing', async () => {
    const [registered, adopted] = [newAddress(), newAddress()];
    const stranger = await auth().createUser({
      email: registered,
      password: newId(),
    });
    const adopter = await newPerson('Sam Other');
    await auth().updateUser(adopter.id, { email: adopted });
    for (const email of [registered, adopted]) {
      await join(await invited(board, email));
      await signInToken(email, password);
    }
    await expect(auth().getUser(stranger.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect((await auth().getUser(adopter.id)).email).toBe(adopter.email);
    expect(await having('memberships', 'userId', adopter.id)).toEqual([]);
  });

  test('with the mail server down, inviting succeeds and one mail arrives when it is back', async () => {
    const email = newAddress();
    const code = await codeMailedTo(email, async () => {
      await whileDown('mail', async () => {
        expect(await invite(email)).toMatchObject({ invited: 1 });
        await eventually(async () => {
          const [{ attempts, dueAt }] = await jobsOf(email);
          const hasFailed = attempts > 0 && dueAt < Date.now() + 60_000;
          expect(hasFailed).toBe(true);
        });
      });
      await eventually(async () => {
        await tickSweep();
        expect(await jobsOf(email)).toEqual([]);
      });
    });
    expect(await mailTo(email)).toHaveLength(1);
    expect(await open({ email, code })).toMatchObject({ joined: false });
  });

  test('board:create names bad flags, and a second run mends a mistyped address', async () => {
    const name = `Board ${newId()}`;
    const create = (zone, admin) =>
      boardCreate(
        '--board',
        name,
        '--company',
        'Birch',
        '--time-zone',
        zone,
        '--admin',
        admin,
      );
    const [mistyped, email] = [newAddress(), newAddress()];
    await expect(create('London', 'nobody')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /--time-zone: Give a time zone.*\n--admin: Enter an email/,
      ),
    });
    await create('Europe/London', mistyped);
    await create('europe/paris', email);
    const boards = await having('boards', 'name', name);
    expect(boards).toMatchObject([{ timeZone: 'Europe/Paris' }]);
    expect(await having('invitations', 'boardId', boards[0].id)).toMatchObject([
      { email, role: 'admin' },
    ]);
  });
});

describe('codes', () => {
  test('are stored hashed, and end with a resend or a revocation', async () => {
    const { email, code } = await invited(board);
    const [stored] = await codesOf(email);
    const target = { invitationId: stored.id };
    expect(
      JSON.stringify([stored, await database.get('invitations', stored.id)]),
    ).not.toContain(code);

    const next = await codeMailedTo(email, () =>
      board.admin.call(people.resendInvitation, target),
    );
    await expect(open({ email, code })).rejects.toThrow(WRONG);
    await open({ email, code: ` ${next.slice(0, 4)}-${next.slice(4)} ` });
    await expect(
      board.member.call(people.revokeInvitation, target),
    ).rejects.toMatchObject({ code: 'permission-denied' });
    await board.admin.call(people.revokeInvitation, target);
    await expect(open({ email, code: next })).rejects.toThrow(WRONG);
  });

  test('expire, and are erased in time or with the person’s data', async () => {
    const [old, erased] = await Promise.all([invited(board), invited(board)]);
    const [{ id }] = await codesOf(old.email);
    await change('codes', id, { expiresAt: Date.now() });
    await expect(open(old)).rejects.toThrow(WRONG);

    await change('invitations', id, { expiresAt: Date.now() - 31 * DAY });
    await eraseExpiredCodes(Date.now());
    await eraseInvitations(erased.email);
    for (const { email } of [old, erased])
      expect([
        await codesOf(email),
        await having('invitations', 'email', email),
      ]).toEqual([[], []]);
  });

  test('allow few tries, and a new code does not renew the day’s tries', async () => {
    const { email, code } = await invited(board);
    for (let tries = 0; tries < WRONG_TRIES_PER_CODE; tries++)
      await expect(
        open({ email, code: anotherCodeThan(code) }),
      ).rejects.toThrow(WRONG);
    await expect(open({ email, code })).rejects.toThrow(WRONG);

    await change('codeAllowances', addressKeyOf(email), {
      wrongTries: WRONG_TRIES_PER_DAY - 1,
      requests: CODE_REQUESTS_PER_DAY - 1,
    });
    const next = await codeMailedTo(email, () => request(email, 'join'));
    await open({ email, code: next });
    await expect(open({ email, code })).rejects.toThrow(WRONG);
    await expect(open({ email, code: next })).rejects.toThrow(
      'Too many wrong codes',
    );
    await expect(request(email, 'join')).rejects.toThrow('Too many codes');
  });

  test('a reset answers alike for an unknown address, works once, and ends other sign-ins', async () => {
    const { auditor, boardId } = board;
    const { email } = auditor;
    const unknown = newAddress();
    expect(await auditor.statusOf(`boards/${boardId}`)).toBe(200);
    const code = await codeMailedTo(email, async () =>
      expect(await request(unknown, 'reset')).toEqual(
        await request(email, 'reset'),
      ),
    );
    const refusalFor = address =>
      reset({ email: address, code: anotherCodeThan(code) }).catch(error => [
        error.code,
        error.message,
      ]);
    expect(await refusalFor(unknown)).toEqual(await refusalFor(email));
    await eventually(async () => expect(await jobsOf(unknown)).toEqual([]));
    expect(await mailTo(unknown)).toEqual([]);

    await expect(
      reset({ email, code, password: 'short' }),
    ).rejects.toMatchObject({ field: 'password' });
    await reset({ email, code });
    await expect(reset({ email, code })).rejects.toThrow(WRONG);
    expect(await auditor.statusOf(`boards/${boardId}`)).toBe(403);
    await expect(auditor.signInAgain()).rejects.toThrow('INVALID_PASSWORD');
    await signInToken(email, password);
  });
});
