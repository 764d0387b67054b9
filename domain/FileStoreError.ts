import { Refusal, type RefusalCode } from './Refusal';
import { t } from './text';

const FAILURES = {
  expired: { status: 401, code: 'unauthenticated' },
  refused: { status: 403, code: 'permission-denied' },
  missing: { status: 404, code: 'not-found' },
  taken: { status: 409, code: 'failed-precondition' },
  tooLarge: { status: 413, code: 'invalid-argument' },
  cancelled: { status: 499, code: 'failed-precondition' },
  unreachable: { status: 503, code: 'unavailable' },
  full: { status: 507, code: 'resource-exhausted' },
} satisfies Record<string, { status: number; code: RefusalCode }>;

export type FileFailure = keyof typeof FAILURES;

/** How every `FileStore` fails, and how the file host says so over HTTP. */
export class FileStoreError extends Refusal {
  readonly reason: FileFailure;
  readonly status: number;

  constructor(reason: FileFailure) {
    super(t(`errors.files.${reason}`), { code: FAILURES[reason].code });
    this.reason = reason;
    this.status = FAILURES[reason].status;
  }

  static fromStatus(status: number): FileStoreError {
    const reasons = Object.keys(FAILURES) as FileFailure[];
    return new FileStoreError(
      reasons.find(reason => FAILURES[reason].status === status) ??
        'unreachable',
    );
  }
}
