import type { ActionName, Subject } from './contract';
import type { Instant } from './time';

/** People appear by id only, so erasing a person takes their name off the log. */
export interface AuditEntry {
  id: string;
  boardId: string;
  actorId: string;
  subject: Subject;
  action: ActionName;
  title: string;
  aboutUserId: string | null;
  at: Instant;
}

/** Remembers an action's result, so that a repeated request changes nothing twice. */
export interface Receipt {
  id: string;
  userId: string | null;
  action: ActionName;
  resultJson: string;
  expiresAt: Instant;
}

/** Work that a transaction promised, such as a mail. It is deleted once done. */
export interface Job {
  id: string;
  kind: string;
  payloadJson: string;
  /** The people whose data the payload holds. */
  userIds: string[];
  attempts: number;
  dueAt: Instant;
}

/** Starts one transaction's jobs with a single trigger. */
export interface JobBatch {
  id: string;
  jobIds: string[];
}

export interface FormatStamp {
  id: string;
  version: number;
}

export interface ServerCollections {
  meta: FormatStamp;
  auditLog: AuditEntry;
  receipts: Receipt;
  jobs: Job;
  jobBatches: JobBatch;
}
