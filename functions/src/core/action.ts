import type { z } from 'zod';
import { isSignInValid } from '@domain/access';
import type { Contract } from '@domain/contract';
import { membershipId } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { logAction, type AuditNote } from './auditLog';
import { notFound, type Reader } from './Reader';
import { buildAction, type Action, type Identity, type Steps } from './runner';

interface OnBoard<Target> {
  /** The stored record that the action is about. */
  target: Target;
  boardId: string;
  caller: Membership;
}

interface BoardRules<Input, Target> {
  allow: 'admin' | 'anyMember';
  /** Loads the record whose board decides who may call. */
  target(reader: Reader, input: Input): Promise<Target> | Target;
  /** What the audit log says was touched; null keeps the action out of it. */
  audit: ((context: OnBoard<Target> & { input: Input }) => AuditNote) | null;
}

const signedOut = (): Refusal =>
  new Refusal(t('errors.signedOut'), { code: 'unauthenticated' });

/** The target of an action that creates something, and so has only a board to name. */
export const namedBoard = (
  _reader: Reader,
  { boardId }: { boardId: string },
): { boardId: string } => ({ boardId });

/** An action for a board's active members, or only its administrators. */
export function boardAction<
  Schema extends z.ZodType,
  Result,
  Target extends { boardId: string },
  Prepared = undefined,
>(
  contract: Contract<Schema, Result>,
  definition: BoardRules<z.output<Schema>, Target> &
    Steps<z.output<Schema>, OnBoard<Target>, Prepared, NoInfer<Result>>,
): Action<Schema, Result> {
  const action = buildAction<Schema, Result, OnBoard<Target>, Prepared>(
    contract,
    {
      async authorize(reader, input, identity) {
        if (!identity) throw signedOut();
        const target = await definition.target(reader, input);
        const caller = await reader.get(
          'memberships',
          membershipId(target.boardId, identity.userId),
        );
        if (caller?.status !== 'active') throw notFound();
        if (!isSignInValid(caller, identity.authTime)) throw signedOut();
        if (definition.allow === 'admin' && caller.role !== 'admin') {
          throw new Refusal(t('errors.adminsOnly'), {
            code: 'permission-denied',
          });
        }
        return { target, boardId: target.boardId, caller };
      },
      repeatable: definition.repeatable,
      prepare: definition.prepare,
      async run(context) {
        const result = await definition.run(context);
        if (definition.audit)
          logAction(
            context.work,
            {
              boardId: context.boardId,
              actorId: context.caller.userId,
              action: contract.name,
            },
            definition.audit(context),
          );
        return result;
      },
    },
  );
  return { ...action, audited: definition.audit !== null };
}

/** An action on the signed-in person's own account. */
export function accountAction<
  Schema extends z.ZodType,
  Result,
  Prepared = undefined,
>(
  contract: Contract<Schema, Result>,
  steps: Steps<z.output<Schema>, Identity, Prepared, NoInfer<Result>>,
): Action<Schema, Result> {
  return buildAction<Schema, Result, Identity, Prepared>(contract, {
    ...steps,
    async authorize(reader, _input, identity) {
      if (!identity) throw signedOut();
      const account = await reader.get('accounts', identity.userId);
      if (account && !isSignInValid(account, identity.authTime))
        throw signedOut();
      return identity;
    },
  });
}

/** An action that needs no sign-in, such as redeeming a mailed code. */
export function publicAction<
  Schema extends z.ZodType,
  Result,
  Prepared = undefined,
>(
  contract: Contract<Schema, Result>,
  steps: Steps<
    z.output<Schema>,
    { identity: Identity | null },
    Prepared,
    NoInfer<Result>
  >,
): Action<Schema, Result> {
  return buildAction<Schema, Result, { identity: Identity | null }, Prepared>(
    contract,
    {
      ...steps,
      authorize: async (_reader, _input, identity) => ({ identity }),
    },
  );
}
