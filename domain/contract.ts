import type { z } from 'zod';

/** Each subject is one callable Cloud Function. */
export const SUBJECTS = [
  'account',
  'people',
  'meetings',
  'documents',
  'surveys',
  'decisions',
] as const;
export type Subject = (typeof SUBJECTS)[number];
export type ActionName = `${Subject}.${string}`;

/** What the app and the server agree on about one server action. */
export interface Contract<
  Schema extends z.ZodType = z.ZodType,
  Result = unknown,
> {
  name: ActionName;
  input: Schema;
  /** Carries the result's type; never set. */
  result?: Result;
}

export function contract<Schema extends z.ZodType>(
  name: ActionName,
  input: Schema,
): Contract<Schema, void> & { returning<Result>(): Contract<Schema, Result> } {
  return { name, input, returning: () => ({ name, input }) };
}

export function subjectOf(name: ActionName): Subject {
  return name.split('.')[0] as Subject;
}
