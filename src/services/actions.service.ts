import { httpsCallable, type FunctionsError } from 'firebase/functions';
import type { z } from 'zod';
import { subjectOf, type Contract } from '@domain/contract';
import { newId } from '@domain/ids';
import { Refusal, type RefusalCode } from '@domain/Refusal';
import { MINUTE } from '@domain/time';
import type { AppStore } from '@store/store';
import type { FirebaseHandles } from '@typings/platform';
import { requireOnline, unreachable } from './failures';

export type CallAction = <Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
  input: z.input<Schema>,
) => Promise<Result>;

function toRefusal(error: FunctionsError): Refusal {
  // Only our own server adds details; anything else is the network's doing.
  const details = error.details as
    { message: string; field: string | null } | undefined;
  if (!details) return unreachable(error);
  return new Refusal(details.message, {
    code: error.code.replace('functions/', '') as RefusalCode,
    field: details.field || undefined,
  });
}

export function createCallAction(
  { functions }: FirebaseHandles,
  store: AppStore,
): CallAction {
  /** Each action's last request, while its outcome is unknown. Trying again repeats its id. */
  const unanswered = new Map<
    string,
    { inputJson: string; requestId: string }
  >();

  return async (contract, input) => {
    requireOnline(store);
    const inputJson = JSON.stringify(input);
    const earlier = unanswered.get(contract.name);
    const requestId =
      earlier?.inputJson === inputJson ? earlier.requestId : newId();
    unanswered.delete(contract.name);
    try {
      const send = httpsCallable<unknown, never>(
        functions,
        subjectOf(contract.name),
        { timeout: 5 * MINUTE },
      );
      // The SDK would turn a missing field into null.
      return (
        await send({
          action: contract.name,
          requestId,
          input: JSON.parse(inputJson),
        })
      ).data;
    } catch (error) {
      const refusal = toRefusal(error as FunctionsError);
      if (refusal.code === 'unavailable')
        unanswered.set(contract.name, { inputJson, requestId });
      throw refusal;
    }
  };
}
