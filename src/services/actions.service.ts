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
  /**
   * The last request, while its outcome is unknown. Trying again repeats its id. Any other
   * request may have undone it, and after that a repeated id would be answered but not acted on.
   */
  let unanswered: { request: string; requestId: string } | null = null;

  return async (contract, input) => {
    requireOnline(store);
    const inputJson = JSON.stringify(input);
    const request = contract.name + inputJson;
    const requestId =
      unanswered?.request === request ? unanswered.requestId : newId();
    unanswered = null;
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
      if (refusal.code === 'unavailable') unanswered = { request, requestId };
      throw refusal;
    }
  };
}
