import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { mergedEdit } from '@domain/mergedEdit';
import {
  useFeedback,
  type Question,
} from '@components/modals/FeedbackProvider';
import { t } from '@domain/text';
import { useExplain } from './useAction';

export interface SchemaForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** Why the last try failed, until a value changes. What was typed stays as it is. */
  failure: string | null;
  saving: boolean;
  tries: number;
  /** Whether leaving now would lose something. */
  unsaved: boolean;
}

interface Options<Values extends FieldValues, Parsed, Result> {
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<Values>;
  /** The defaults follow a record that others may edit meanwhile. Saving keeps their changes too. */
  shared?: boolean;
  /** What to ask once the values are valid, if saving them cannot be undone. */
  ask?(parsed: NoInfer<Parsed>): Question | false;
  /** A server action takes `values`, as typed, and parses them again with the same schema. */
  save(values: NoInfer<Values>, parsed: NoInfer<Parsed>): Promise<Result>;
  onSaved?(result: Result): void;
}

/** The one way to build a form. */
export function useSchemaForm<Values extends FieldValues, Parsed, Result>({
  schema,
  defaults,
  shared,
  ask,
  save,
  onSaved,
}: Options<Values, Parsed, Result>): SchemaForm<Values> {
  const explain = useExplain();
  const { confirm } = useFeedback();
  const form = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<FieldValues, Values>, undefined, {
      raw: true,
    }) as Resolver<Values>,
  });
  const [failure, setFailure] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<{ result: Result } | null>(null);

  // After a render, so that the guard against leaving is lifted before `onSaved` navigates.
  const finish = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (outcome) finish(outcome.result);
  }, [outcome]);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setFailure(null),
      }),
    [subscribe],
  );

  const caughtUpWith = useRef(defaults);
  function takeInOthersChanges(): void {
    const merged = mergedEdit(caughtUpWith.current, form.getValues(), defaults);
    caughtUpWith.current = defaults;
    for (const [name, value] of Object.entries(merged))
      form.setValue(name as Path<Values>, value);
  }

  const submit = form.handleSubmit(
    async values => {
      setFailure(null);
      try {
        const parsed = schema.parse(values);
        const question = ask?.(parsed);
        if (question && !(await confirm(question))) return;
        const result = await save(values, parsed);
        form.reset(values);
        setOutcome({ result });
      } catch (error) {
        const { message, field } = explain(error);
        const isField = field !== undefined && get(values, field) !== undefined;
        if (isField)
          form.setError(
            field as Path<Values>,
            { message },
            { shouldFocus: true },
          );
        setFailure(message);
      }
    },
    () => setFailure(t('validation.checkFields')),
  );

  const { isSubmitting, isDirty, submitCount } = form.formState;
  return {
    ...form,
    submit() {
      if (shared) takeInOthersChanges();
      return submit();
    },
    failure,
    saving: isSubmitting,
    tries: submitCount,
    unsaved: isDirty,
  };
}
