import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { promisify } from 'node:util';
import { functionUrl, HOST, urlAt } from '../addresses';
import { emulatorService, savedDatabase } from './emulators';
import { ports, stackFolder } from './environment';
import { onEdit } from './onEdit';
import { checkPrerequisites } from './prerequisites';
import { Service } from './Service';

const run = promisify(execFile);
const bin = (name: string): string => `node_modules/.bin/${name}`;
const script = (file: string): [string, ...string[]] => [
  process.execPath,
  '--import',
  'tsx',
  file,
];
const VITE_CONFIG = ['--config', 'dev/browser/vite.config.mts'];

export interface StackOptions {
  /** Discards what an earlier run saved. */
  fresh: boolean;
  /** Saves the database on the way out. */
  keepData: boolean;
  /** "live" follows edits to the source; "built" serves an optimised build. */
  app: 'live' | 'built';
  followServerEdits?: boolean;
}

export interface Stack {
  services: Record<
    'emulators' | 'fileHost' | 'mail' | 'signOn' | 'app',
    Service
  >;
  stop(): Promise<void>;
  isStopping(): boolean;
}

const bundleServers = (): Promise<unknown> =>
  run('npm', ['run', '--silent', 'bundle', '--workspaces']);

function followEdits(): void {
  onEdit(['functions/src', 'domain', 'locales'], () =>
    bundleServers().catch(error => console.error(error.message)),
  );
}

function defineServices({ keepData, app }: StackOptions): Stack['services'] {
  return {
    emulators: emulatorService(keepData),
    fileHost: new Service({
      name: 'file-host',
      command: [process.execPath, 'file-host/lib/main.js'],
      readyUrl: `${urlAt(ports.fileHost)}/health`,
    }),
    mail: new Service({
      name: 'mail-server',
      command: [
        bin('maildev'),
        '--ip',
        HOST,
        '--web-ip',
        HOST,
        '--smtp',
        `${ports.smtp}`,
        '--web',
        `${ports.inbox}`,
        '--mail-directory',
        `${stackFolder}/mail`,
      ],
      readyUrl: urlAt(ports.inbox),
    }),
    signOn: new Service({
      name: 'identity-provider',
      command: script('dev/signOn/main.ts'),
      readyUrl: `${urlAt(ports.signOn)}/.well-known/openid-configuration`,
    }),
    app: new Service({
      name: 'app',
      command: [
        bin('vite'),
        app === 'live' ? 'dev' : 'preview',
        ...VITE_CONFIG,
        '--host',
        HOST,
        '--port',
        `${ports.app}`,
        '--strictPort',
      ],
      readyUrl: urlAt(ports.app),
    }),
  };
}

/** The emulator never fires a schedule by itself. */
export async function tickSweep(): Promise<void> {
  const response = await fetch(functionUrl(ports, 'sweep-0'), {
    method: 'POST',
  });
  if (!response.ok)
    throw new Error(`The sweep failed: ${await response.text()}`);
}

/** Starts every local server, and stops them all when this process is told to end. */
export async function startStack(options: StackOptions): Promise<Stack> {
  await checkPrerequisites();
  const isNew = options.fresh || !existsSync(savedDatabase);
  if (isNew) rmSync(stackFolder, { recursive: true, force: true });
  mkdirSync(stackFolder, { recursive: true });
  await bundleServers();

  const services = defineServices(options);
  let stopping: Promise<unknown> | undefined;
  async function stop(): Promise<void> {
    stopping ??= Promise.all(
      Object.values(services).map(service => service.stop()),
    );
    await stopping;
  }
  let seeded = !isNew;
  // Half-loaded samples must not pass for saved data at the next start.
  process.on(
    'exit',
    () => seeded || rmSync(savedDatabase, { recursive: true, force: true }),
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stop().then(() => process.exit()));

  async function startBackend(): Promise<void> {
    await Promise.all(
      [
        services.emulators,
        services.fileHost,
        services.mail,
        services.signOn,
      ].map(service => service.start()),
    );
    const [node, ...args] = script('dev/samples/main.ts');
    if (isNew) await run(node, args);
    seeded = true;
  }
  async function startApp(): Promise<void> {
    if (options.app === 'built')
      await run(bin('vite'), ['build', ...VITE_CONFIG]);
    if (!stopping) await services.app.start();
  }

  try {
    await Promise.all([startBackend(), startApp()]);
  } catch (error) {
    await stop();
    throw error;
  }
  if (options.followServerEdits) followEdits();
  return { services, stop, isStopping: () => stopping !== undefined };
}

export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
