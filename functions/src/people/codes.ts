import { createHash, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { newId } from '@domain/ids';
import type { CodeAttempt } from '@domain/people/contracts';
import {
  CODE_DIGITS,
  WRONG_TRIES_PER_CODE,
  WRONG_TRIES_PER_DAY,
} from '@domain/people/limits';
import type {
  CodeAllowance,
  CodePurpose,
  MailedCode,
} from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { DAY } from '@domain/time';
import { defineJob } from '../core/jobs';
import { sendMail } from '../core/mail';
import { transact, type Work } from '../core/Work';
import { codeMail } from './codeMail';

export const addressKeyOf = (email: string): string =>
  createHash('sha256').update(email).digest('hex');

/** Slow, since codes are short. Salted by address, so a try costs the same whether or not a code exists. */
async function hashOf({ email, code }: CodeAttempt): Promise<string> {
  const hash = await promisify(scrypt)(code, addressKeyOf(email), 32);
  return (hash as Buffer).toString('hex');
}

/** The code is made here, so that it exists in clear only in the mail. */
export const mailCodeJob = defineJob<{
  id: string;
  issueId: string;
  email: string;
}>('mailCode', async ({ id, issueId, email }) => {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const hash = await hashOf({ email, code });
  const mail = await transact(async work => {
    const issued = await work.get('codes', id);
    if (issued?.issueId !== issueId || issued.expiresAt <= work.now)
      return null;
    return codeMail(work, work.set('codes', { ...issued, hash }), email, code);
  });
  // A retry carries another code, so it must not share the first mail's message id.
  if (mail) await sendMail(mail, newId());
});

/** Ends any earlier code with this id, and has a new one mailed. */
export function issueCode(
  work: Work,
  email: string,
  code: Pick<MailedCode, 'id' | 'purpose' | 'expiresAt'>,
): void {
  const addressKey = addressKeyOf(email);
  const issueId = newId();
  work.set('codes', {
    ...code,
    addressKey,
    issueId,
    hash: null,
    wrongTries: 0,
  });
  mailCodeJob.enqueue(work, { id: code.id, issueId, email }, [addressKey]);
}

export async function allowanceOf(
  work: Work,
  email: string,
): Promise<CodeAllowance> {
  const id = addressKeyOf(email);
  const stored = await work.get('codeAllowances', id);
  return stored && stored.expiresAt > work.now
    ? stored
    : { id, wrongTries: 0, requests: 0, expiresAt: work.now + DAY };
}

/**
 * Runs the steps in the transaction that finds the code right; they spend it by deleting it.
 * A wrong try is committed before it is refused, and is refused alike for every address.
 */
export async function withCode<Result>(
  purpose: CodePurpose,
  attempt: CodeAttempt,
  steps: (work: Work, codeId: string) => Promise<Result>,
): Promise<Result> {
  const hash = await hashOf(attempt);
  const outcome = await transact(async work => {
    const allowance = await allowanceOf(work, attempt.email);
    if (allowance.wrongTries >= WRONG_TRIES_PER_DAY)
      throw new Refusal(t('people.errors.tooManyTries'), {
        code: 'resource-exhausted',
      });
    const issued = await work.list('codes', {
      where: [['addressKey', '==', allowance.id]],
    });
    const usable = issued.filter(
      code =>
        code.purpose === purpose &&
        code.expiresAt > work.now &&
        code.wrongTries < WRONG_TRIES_PER_CODE,
    );
    const right = usable.find(code => code.hash === hash);
    if (right) return { result: await steps(work, right.id) };

    for (const code of usable)
      work.set('codes', { ...code, wrongTries: code.wrongTries + 1 });
    work.set('codeAllowances', {
      ...allowance,
      wrongTries: allowance.wrongTries + 1,
    });
    return null;
  });
  if (outcome) return outcome.result;
  throw new Refusal(t('people.errors.wrongCode'), { code: 'invalid-argument' });
}
