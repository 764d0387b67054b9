export type RefusalCode =
  | 'invalid-argument'
  | 'failed-precondition'
  | 'not-found'
  | 'permission-denied'
  | 'resource-exhausted'
  | 'unauthenticated'
  | 'unavailable';

/** An expected "no", whose message is written for the person who asked. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  /** The form field that the message belongs under. */
  readonly field: string | undefined;

  constructor(
    message: string,
    {
      code = 'failed-precondition',
      field,
    }: { code?: RefusalCode; field?: string } = {},
  ) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}
