import * as logger from 'firebase-functions/logger';
import { newId } from '@domain/ids';
import type { Job } from '@domain/serverRecords';
import { HOUR, MINUTE, type Instant } from '@domain/time';
import { database, reference } from './Reader';
import { transact, type Work } from './Work';

const LEASE = 10 * MINUTE;
const FIRST_RETRY = 2000;
const AT_ONCE = 5;
const PER_SWEEP = 500;

export interface JobKind<Payload = never> {
  kind: string;
  handle(payload: Payload, jobId: string): Promise<void>;
  /** `userIds` names the people whose data the payload holds. */
  enqueue(work: Work, payload: Payload, userIds?: string[]): void;
}

/** Work that is recorded in a transaction, done after it, and retried until it succeeds. */
export function defineJob<Payload>(
  kind: string,
  handle: JobKind<Payload>['handle'],
): JobKind<Payload> {
  return {
    kind,
    handle,
    enqueue(work, payload, userIds = []) {
      work.set('jobs', {
        id: newId(),
        kind,
        payloadJson: JSON.stringify(payload),
        userIds,
        attempts: 0,
        dueAt: 0,
      });
    },
  };
}

/** The lease keeps a repeated trigger and the sweep from doing a job twice. */
function lease(jobId: string, now: Instant): Promise<Job | null> {
  return transact(async work => {
    const job = await work.get('jobs', jobId);
    if (!job || job.dueAt > now) return null;
    return work.set('jobs', {
      ...job,
      attempts: job.attempts + 1,
      dueAt: Math.max(now, work.now) + LEASE,
    });
  });
}

function retryLater(jobId: string): Promise<void> {
  return transact(async work => {
    const job = await work.get('jobs', jobId);
    if (job)
      work.set('jobs', {
        ...job,
        dueAt: work.now + Math.min(FIRST_RETRY * 2 ** (job.attempts - 1), HOUR),
      });
  });
}

async function runJob(
  kinds: JobKind[],
  jobId: string,
  now: Instant,
): Promise<void> {
  const job = await lease(jobId, now);
  if (!job) return;
  try {
    const known = kinds.find(({ kind }) => kind === job.kind);
    if (!known) throw new Error('No such kind of job');
    await known.handle(JSON.parse(job.payloadJson) as never, job.id);
  } catch (error) {
    logger.warn(`A ${job.kind} job failed and will be retried`, {
      jobId,
      attempts: job.attempts,
      cause: String(error),
    });
    return retryLater(jobId);
  }
  await reference('jobs', jobId).delete();
}

export async function runJobs(
  kinds: JobKind[],
  jobIds: string[],
  now: Instant,
): Promise<void> {
  const waiting = jobIds.values();
  const takeTurns = async (): Promise<void> => {
    for (const jobId of waiting) await runJob(kinds, jobId, now);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, takeTurns));
}

export async function runDueJobs(
  kinds: JobKind[],
  now: Instant,
): Promise<void> {
  const due = await database.list('jobs', {
    where: [['dueAt', '<=', now]],
    limit: PER_SWEEP,
  });
  await runJobs(
    kinds,
    due.map(job => job.id),
    now,
  );
}
