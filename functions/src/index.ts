import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { actions, jobKinds, runSweeps } from './areas';
import { callable } from './core/callable';
import { runJobs } from './core/jobs';

const LONGEST_RUN = 540;
/** Reading or setting a PDF needs memory and time that other actions do not. */
const HANDLES_PDFS = {
  memory: '2GiB',
  concurrency: 4,
  timeoutSeconds: 300,
} as const;

export const account = callable('account', actions);
export const people = callable('people', actions);
export const meetings = callable('meetings', actions);
export const documents = callable('documents', actions, {
  ...HANDLES_PDFS,
  cpu: 2,
});
export const surveys = callable('surveys', actions);
export const decisions = callable('decisions', actions, {
  ...HANDLES_PDFS,
  concurrency: 40,
});

export const startJobs = onDocumentCreated(
  { document: 'jobBatches/{id}', timeoutSeconds: LONGEST_RUN },
  async ({ data }) => {
    if (!data) return;
    await data.ref.delete();
    await runJobs(jobKinds, data.get('jobIds'), Date.now());
  },
);

export const sweep = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: LONGEST_RUN },
  () => runSweeps(Date.now()),
);

/** Devices correct their clocks by it, and check that the server can be reached. */
export const clock = onRequest({ cors: true }, (_request, response) => {
  response.set('Cache-Control', 'no-store').json({ now: Date.now() });
});

export * from './account/triggers';
export * from './discussion/triggers';
