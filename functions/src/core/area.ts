import type { Membership } from '@domain/people/records';
import type { Instant } from '@domain/time';
import type { JobKind } from './jobs';
import type { Action } from './runner';
import type { Work } from './Work';

/** Catches stored state up with the clock. It must be safe to run twice. */
export type Sweep = (now: Instant) => Promise<void>;

/** What one part of the product adds to the server. */
export interface Area {
  actions: Action[];
  jobs?: JobKind[];
  sweeps?: Sweep[];
}

export interface MembershipChange {
  before: Membership | null;
  after: Membership;
}

/** How one part of the product follows people as they come, move and go. */
export interface Lifecycle {
  /** Runs inside the transaction that changes one board's memberships: joining, role, seats or removal. */
  membershipsChanged?(
    work: Work,
    boardId: string,
    changes: MembershipChange[],
  ): Promise<void>;
  /** Whether anything is restricted to the committee, which forbids deleting it. */
  usesCommittee?(work: Work, committeeId: string): Promise<boolean>;
  /** Erases a person's data on every board. It must be safe to run again after a failure. */
  eraseUser?(userId: string): Promise<void>;
}
