import { controlPort } from './ports';
import '../../dev/stack/connect';
import { setTimeout as sleep } from 'node:timers/promises';
import { urlAt } from '../../dev/addresses';

export { ports } from '../../dev/stack/environment';
export { tickSweep } from '../../dev/stack/stack';

async function control(verb: string, service: string) {
  const response = await fetch(`${urlAt(controlPort)}/${verb}/${service}`, {
    method: 'POST',
  });
  if (!response.ok) throw new Error(await response.text());
}

/** Kills one of the stack's servers for the length of the steps. */
export async function whileDown<Result>(
  service: 'mail' | 'fileHost',
  steps: () => Promise<Result>,
) {
  await control('stop', service);
  try {
    return await steps();
  } finally {
    await control('start', service);
  }
}

/** Repeats a check until it stops throwing, for what happens after a reply. */
export async function eventually<Result>(
  check: () => Promise<Result> | Result,
  timeout = 45_000,
): Promise<Result> {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(150);
    }
  }
}
