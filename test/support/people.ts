import './stack';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { newId } from '@domain/ids';
import { inviteAction } from '../../functions/src/people/invite';
import { mailTo, waitForMail } from './inbox';
import type { TestBoard } from './world';

export const newAddress = (name = 'guest') => `${name}.${newId()}@example.test`;

/** The code in the mail that the steps cause. */
export async function codeMailedTo(
  address: string,
  steps: () => Promise<unknown>,
) {
  const earlier = await mailTo(address);
  await steps();
  const mails = await waitForMail(address, earlier.length + 1);
  return /Your code: (\d+)/.exec(mails.at(-1)?.text ?? '')?.[1] as string;
}

/** Invites an address, and reads the code from its mail. */
export async function invited(
  { admin, boardId }: TestBoard,
  email = newAddress(),
  details = {},
) {
  const code = await codeMailedTo(email, () =>
    inviteAction.perform(admin.identity, {
      boardId,
      people: email,
      role: 'member',
      title: '',
      ...details,
    }),
  );
  return { email, code };
}

export const anotherCodeThan = (code: string) =>
  code.replace(/^\d/, digit => String((Number(digit) + 1) % 10));

export const boardCreate = (...flags: string[]) =>
  promisify(execFile)(
    'npm',
    ['run', '--silent', 'board:create', '--', ...flags],
    { env: process.env },
  );
