import type { Instant } from '@domain/time';
import { claimsJob } from './access/claims';
import { pruneInboxJob } from './access/inbox';
import type { Area, Sweep } from './core/area';
import { runDueJobs, type JobKind } from './core/jobs';
import { mailJob } from './core/mail';
import { dropOldReceipts, type Action } from './core/runner';
import { accountArea } from './account';
import { actionItemsArea } from './actionItems';
import { decisionsArea } from './decisions';
import { discussionArea } from './discussion';
import { documentsArea } from './documents';
import { meetingsArea } from './meetings';
import { minutesArea } from './minutes';
import { peopleArea } from './people';
import { readerArea } from './reader';
import { surveysArea } from './surveys';

const areas: Area[] = [
  accountArea,
  actionItemsArea,
  decisionsArea,
  discussionArea,
  documentsArea,
  meetingsArea,
  minutesArea,
  peopleArea,
  readerArea,
  surveysArea,
];

export const actions: Action[] = areas.flatMap(area => area.actions);

export const jobKinds: JobKind[] = [
  mailJob,
  claimsJob,
  pruneInboxJob,
  ...areas.flatMap(area => area.jobs ?? []),
];

const sweeps: Sweep[] = [
  ...areas.flatMap(area => area.sweeps ?? []),
  dropOldReceipts,
  now => runDueJobs(jobKinds, now),
];

/** One failing sweep does not hold up the others. */
export async function runSweeps(now: Instant): Promise<void> {
  const outcomes = await Promise.allSettled(sweeps.map(sweep => sweep(now)));
  const failures = outcomes.flatMap(outcome =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  if (failures.length > 0)
    throw new AggregateError(failures, `Sweeps failed: ${failures.join('; ')}`);
}
