import { useCallback, useState } from 'react';
import type { z } from 'zod';
import {
  useFeedback,
  type Question,
} from '@components/modals/FeedbackProvider';
import type { Contract } from '@domain/contract';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { usePlatform } from './usePlatform';
import { useServices } from './useServices';

/** A server action as a function. It rejects with a `Refusal`. */
export function useAction<Schema extends z.ZodType, Result>(
  contract: Contract<Schema, Result>,
): (input: z.input<Schema>) => Promise<Result> {
  const { call } = useServices();
  return useCallback(input => call(contract, input), [call, contract]);
}

/** Gives any failure a message for the person, and reports those that were not expected. */
export function useExplain(): (error: unknown) => Refusal {
  const { crashReporter } = usePlatform();
  return useCallback(
    error => {
      if (error instanceof Refusal) return error;
      crashReporter.capture(error, 'unexpected');
      return new Refusal(t('errors.unexpected'));
    },
    [crashReporter],
  );
}

export interface Task {
  busy: boolean;
  /** Asks first if told to, shows a failure's message, and resolves to whether it succeeded. */
  run(
    work: () => Promise<unknown>,
    options?: { ask?: Question; done?: string },
  ): Promise<boolean>;
}

/** For a change that a single tap makes, outside a form. */
export function useTask(): Task {
  const { confirm, toast } = useFeedback();
  const explain = useExplain();
  const [running, setRunning] = useState(0);

  const run = useCallback<Task['run']>(
    async (work, { ask, done } = {}) => {
      if (ask && !(await confirm(ask))) return false;
      setRunning(count => count + 1);
      try {
        await work();
        if (done) toast(done);
        return true;
      } catch (error) {
        toast(explain(error).message, 'failure');
        return false;
      } finally {
        setRunning(count => count - 1);
      }
    },
    [confirm, explain, toast],
  );

  return { busy: running > 0, run };
}
