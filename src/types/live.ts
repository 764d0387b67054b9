/** Data that a listener keeps current. "offline" means offline with nothing saved. */
export type Live<Data> = { retry(): void } & (
  | { status: 'ready'; data: Data }
  | { status: 'loading' | 'offline' | 'error'; data: undefined }
);
