import { ports } from './stack';
import type { z } from 'zod';
import { subjectOf, type Contract } from '@domain/contract';
import { newBoardId, newId } from '@domain/ids';
import { functionUrl, PROJECT, urlAt } from '../../dev/addresses';
import { createPerson, createStaffedBoard } from '../../dev/fixtures/people';
import { createBlobFileStore } from '../../file-host/clients/blobFileStore';
import { syncClaims } from '../../functions/src/access/claims';
import {
  storeMemberships,
  type MembershipEdit,
} from '../../functions/src/access/memberships';
import { transact } from '../../functions/src/core/Work';

export { database } from '../../functions/src/core/Reader';
export { transact };

async function post(url: string, body: unknown, token?: string | null) {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  return (
    await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })
  ).json();
}

/** Calls the Functions emulator. A refusal rejects with `{ code, message, field }`. */
export async function callWith<Schema extends z.ZodType, Result>(
  token: string | null,
  contract: Contract<Schema, Result>,
  input: z.input<Schema>,
  requestId = newId(),
): Promise<Result> {
  const { result, error } = await post(
    functionUrl(ports, subjectOf(contract.name)),
    { data: { action: contract.name, requestId, input } },
    token,
  );
  if (!error) return result;
  throw Object.assign(new Error(error.message), {
    code: error.status.toLowerCase().replace('_', '-'),
    field: error.details?.field,
  });
}

export async function signInToken(
  email: string,
  password: string,
): Promise<string> {
  const reply = await post(
    `${urlAt(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulated`,
    { email, password, returnSecureToken: true },
  );
  if (reply.error) throw new Error(reply.error.message);
  return reply.idToken;
}

/** Someone with an account, and the ways in which they reach the servers. */
export async function newPerson(fullName: string) {
  const id = newId();
  const login = { email: `${id}@example.test`, password: newId() };
  await createPerson({ id, fullName, ...login });
  let signedIn: Promise<string> | undefined;
  const token = () => (signedIn ??= signInToken(login.email, login.password));
  return {
    id,
    fullName,
    ...login,
    token,
    /** For `action.perform`, which runs the server's code in this process. */
    identity: { userId: id, authTime: Math.floor(Date.now() / 1000) },
    signInAgain: () => (signedIn = signInToken(login.email, login.password)),
    call: async <Schema extends z.ZodType, Result>(
      contract: Contract<Schema, Result>,
      input: z.input<Schema>,
      requestId?: string,
    ) => callWith(await token(), contract, input, requestId),
    files: createBlobFileStore({
      url: urlAt(ports.fileHost),
      credential: token,
    }),
    /** The HTTP status of reading a record through the rules: 200 or 403. */
    async statusOf(path: string) {
      const url = `${urlAt(ports.firestore)}/v1/projects/${PROJECT}/databases/(default)/documents/${path}`;
      return (
        await fetch(url, {
          headers: { Authorization: `Bearer ${await token()}` },
        })
      ).status;
    },
  };
}

export type Person = Awaited<ReturnType<typeof newPerson>>;

/** A board of its own for one test or file, so that tests never share records. */
export async function newBoard({
  name = 'Alder Board',
  timeZone = 'Europe/London',
} = {}) {
  const [admin, member, auditor, leader] = await Promise.all(
    ['Ada Secretary', 'Max Director', 'Audrey Auditor', 'Lee Executive'].map(
      newPerson,
    ),
  );
  const boardId = newBoardId();
  const auditId = newId();
  await createStaffedBoard({
    board: { id: boardId, name, companyName: 'Alder Holdings', timeZone },
    members: [
      { userId: admin.id, role: 'admin', title: 'Company Secretary' },
      { userId: member.id, title: 'Director' },
      { userId: auditor.id, title: 'Director' },
      { userId: leader.id, role: 'leader', title: 'Chief Financial Officer' },
    ],
    committees: [{ id: auditId, name: 'Audit', userIds: [auditor.id] }],
  });

  /** Adds a person to the board, or changes their membership. */
  async function seat(
    person: Person,
    membership: Omit<MembershipEdit, 'userId'> = {},
  ) {
    await transact(work =>
      storeMemberships(work, boardId, [{ userId: person.id, ...membership }]),
    );
    await syncClaims(person.id);
    return person;
  }

  return { boardId, name, auditId, admin, member, auditor, leader, seat };
}

export type TestBoard = Awaited<ReturnType<typeof newBoard>>;
