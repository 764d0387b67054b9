import { parseArgs } from 'node:util';
import { urlAt } from './addresses';
import { ports } from './stack/environment';
import { exitWithMessage, startStack, tickSweep } from './stack/stack';

const SWEEP_EVERY = 15_000;

async function main(): Promise<void> {
  const { fresh } = parseArgs({
    options: { fresh: { type: 'boolean', default: false } },
  }).values;
  const stack = await startStack({
    fresh,
    keepData: true,
    app: 'live',
    followServerEdits: true,
  });
  setInterval(
    () =>
      tickSweep().catch(
        error => stack.isStopping() || console.error(error.message),
      ),
    SWEEP_EVERY,
  );
  console.log(`Gavelbook is running.

  App          http://localhost:${ports.app}
  Mail inbox   ${urlAt(ports.inbox)}
  File host    ${urlAt(ports.fileHost)}
  Emulators    Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
  Test logins  dev/accounts.json

Ctrl-C stops everything and saves the data.`);
}

main().catch(exitWithMessage);
