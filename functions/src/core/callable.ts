import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { subjectOf, type Subject } from '@domain/contract';
import { recordId } from '@domain/fields';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { parse, type Action } from './runner';

const envelope = z.object({
  action: z.string(),
  requestId: recordId,
  input: z.unknown(),
});

/** The client's SDK adds the HTTP status to a message, so the details carry it too. */
const replyTo = ({ code, message, field }: Refusal): HttpsError =>
  new HttpsError(code, message, { message, field: field ?? null });

/** Exposes one subject's actions as one Cloud Function. */
export function callable(
  subject: Subject,
  actions: Action[],
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  const offered = actions.filter(
    ({ contract }) => subjectOf(contract.name) === subject,
  );

  return onCall(options, async ({ auth, data }) => {
    try {
      const request = parse(envelope, data);
      const action = offered.find(
        ({ contract }) => contract.name === request.action,
      );
      if (!action)
        throw new Refusal(t('errors.unknownAction'), {
          code: 'invalid-argument',
        });
      const identity = auth
        ? { userId: auth.uid, authTime: auth.token.auth_time }
        : null;
      return (
        (await action.perform(identity, request.input, request.requestId)) ??
        null
      );
    } catch (error) {
      if (error instanceof Refusal) throw replyTo(error);
      logger.error(`A ${subject} action failed`, error);
      throw replyTo(
        new Refusal(t('errors.unexpected'), { code: 'unavailable' }),
      );
    }
  });
}
