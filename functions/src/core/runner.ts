import type { z } from 'zod';
import type { ActionName, Contract } from '@domain/contract';
import { newId } from '@domain/ids';
import { Refusal } from '@domain/Refusal';
import type { Receipt } from '@domain/serverRecords';
import { t } from '@domain/text';
import { DAY, type Instant } from '@domain/time';
import { database, type Reader } from './Reader';
import { eraseAll, transact, type Work } from './Work';

const RECEIPT_DAYS = 7;

/** Who is calling, according to their verified token. */
export interface Identity {
  userId: string;
  authTime: number;
}

export interface Steps<Input, Permit, Prepared, Result> {
  /** For an export: it changes nothing, so a repeat runs again and its result is not kept. */
  repeatable?: true | ((result: Result) => boolean);
  /** Slow or outside work, done once the caller is allowed and before the transaction. */
  prepare?(context: Permit & { input: Input }): Promise<Prepared>;
  run(
    context: Permit & { input: Input; prepared: Prepared; work: Work },
  ): Promise<Result> | Result;
}

interface Definition<Input, Permit, Prepared, Result> extends Steps<
  Input,
  Permit,
  Prepared,
  Result
> {
  authorize(
    reader: Reader,
    input: Input,
    identity: Identity | null,
  ): Promise<Permit>;
}

export interface Action<
  Schema extends z.ZodType = z.ZodType,
  Result = unknown,
> {
  contract: Contract<Schema, Result>;
  audited?: boolean;
  perform(
    identity: Identity | null,
    input: z.input<Schema>,
    requestId?: string,
  ): Promise<Result>;
}

export function parse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value, {
    // For the faults that no form can make, and so no schema words.
    error: ({ input }) =>
      t(input === undefined ? 'validation.required' : 'validation.malformed'),
  });
  if (parsed.success) return parsed.data;
  const [{ message, path }] = parsed.error.issues;
  throw new Refusal(message, {
    code: 'invalid-argument',
    field: path.join('.'),
  });
}

function replay<Result>(receipt: Receipt, action: ActionName): Result {
  if (receipt.action !== action)
    throw new Refusal(t('errors.reusedRequest'), { code: 'invalid-argument' });
  return JSON.parse(receipt.resultJson);
}

/** Every action takes this path: validate, authorize, prepare, and write once. */
export function buildAction<Schema extends z.ZodType, Result, Permit, Prepared>(
  contract: Contract<Schema, Result>,
  {
    authorize,
    prepare,
    run,
    repeatable,
  }: Definition<z.output<Schema>, Permit, Prepared, Result>,
): Action<Schema, Result> {
  async function perform(
    identity: Identity | null,
    rawInput: unknown,
    requestId: string = newId(),
  ): Promise<Result> {
    const input = parse(contract.input, rawInput);
    const userId = identity?.userId ?? null;
    const receiptId = `${userId ?? 'public'}_${requestId}`;

    async function admit(
      reader: Reader,
    ): Promise<{ receipt: Receipt } | { permit: Permit }> {
      const [receipt, permit] = await Promise.allSettled([
        reader.get('receipts', receiptId),
        authorize(reader, input, identity),
      ]);
      if (receipt.status === 'rejected') throw receipt.reason;
      // The receipt comes first: the first try may have deleted the target.
      if (receipt.value) return { receipt: receipt.value };
      if (permit.status === 'rejected') throw permit.reason;
      return { permit: permit.value };
    }

    let prepared = undefined as Prepared;
    if (prepare) {
      const admission = await admit(database);
      if ('receipt' in admission)
        return replay(admission.receipt, contract.name);
      prepared = await prepare({ ...admission.permit, input });
    }

    return transact(async work => {
      const admission = await admit(work);
      if ('receipt' in admission)
        return replay<Result>(admission.receipt, contract.name);
      const result = await run({ ...admission.permit, input, prepared, work });
      if (repeatable === true || repeatable?.(result)) return result;
      work.set('receipts', {
        id: receiptId,
        userId,
        action: contract.name,
        resultJson: JSON.stringify(result ?? null),
        // Whole days, so that a receipt does not say when a survey was answered.
        expiresAt: (Math.ceil(work.now / DAY) + RECEIPT_DAYS) * DAY,
      });
      return result;
    });
  }

  return { contract, perform };
}

export function dropOldReceipts(now: Instant): Promise<void> {
  return eraseAll('receipts', { where: [['expiresAt', '<=', now]] });
}
