import { controlPort } from './support/ports';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOST } from '../dev/addresses';
import { ports } from '../dev/stack/environment';
import { exitWithMessage, startStack } from '../dev/stack/stack';
import declaredIndexes from '../firestore.indexes.json';
import { appUrl, chromiumOptions } from './support/chromium';
import { indexesUsedOn, indexFaults } from './support/indexes';

/** Lets a test kill a real server and bring it back. */
function offerControl(services) {
  createServer((request, response) => {
    const [, verb, name] = request.url.split('/');
    (verb === 'stop'
      ? services[name].stop('SIGKILL')
      : services[name].start()
    ).then(
      () => response.end(),
      error => response.writeHead(500).end(error.message),
    );
  }).listen(controlPort, HOST);
}

async function passes(tool, ...args) {
  const [code] = await once(
    spawn(`node_modules/.bin/${tool}`, args, { stdio: 'inherit' }),
    'exit',
  );
  return code === 0;
}

const jestPasses = (...projects) =>
  passes('jest', '--runInBand', '--forceExit', '--selectProjects', ...projects);

async function everyQueryHasItsIndex() {
  const used = await indexesUsedOn(ports.firestore);
  const faults = indexFaults(used, declaredIndexes);
  console.log(
    faults.length > 0
      ? ['firestore.indexes.json would fail in production.', ...faults].join(
          '\n',
        )
      : `firestore.indexes.json serves all ${used.length} kinds of query that ran.`,
  );
  return faults.length === 0;
}

async function main() {
  const stackOnly = process.argv.includes('--stack-only');
  chromiumOptions();
  const stack = await startStack({
    fresh: true,
    keepData: false,
    followServerEdits: stackOnly,
    app: stackOnly && !process.argv.includes('--built') ? 'live' : 'built',
  });
  offerControl(stack.services);
  if (stackOnly)
    return console.log(
      `The test stack is running at ${appUrl} (process ${process.pid}).`,
    );

  process.exitCode = 1;
  const results = [
    ...(await Promise.all([
      jestPasses('unit', 'phone', 'rules'),
      // These stop servers and move the clock, so nothing else may use the sample project meanwhile.
      jestPasses('server'),
    ])),
    await passes('playwright', 'test'),
    await everyQueryHasItsIndex().catch(console.error),
  ];
  await stack.stop();
  process.exit(results.every(Boolean) ? 0 : 1);
}

main().catch(exitWithMessage);
