import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stackEnvironment, stackFolder } from './environment';

const START_TIMEOUT = 180_000;

interface Definition {
  name: string;
  command: [string, ...string[]];
  /** Answers with success once the service is usable. */
  readyUrl: string;
  environment?: Record<string, string>;
}

/** One server of the local stack, as a child process that logs to a file. */
export class Service {
  private child: ChildProcess | null = null;
  private readonly definition: Definition;

  constructor(definition: Definition) {
    this.definition = definition;
  }

  async start(): Promise<void> {
    if (this.child) return;
    const {
      name,
      command: [program, ...args],
      readyUrl,
      environment,
    } = this.definition;
    const logFile = relative('.', `${stackFolder}/${name}.log`);
    const log = openSync(logFile, 'a');
    // Its own process group: a second Ctrl-C would make the Firebase CLI skip saving the data.
    this.child = spawn(program, args, {
      detached: true,
      stdio: ['ignore', log, log],
      env: { ...process.env, ...stackEnvironment, ...environment },
    });
    closeSync(log);
    this.child.once('exit', () => (this.child = null));

    const deadline = Date.now() + START_TIMEOUT;
    while (this.child && Date.now() < deadline) {
      if (
        await fetch(readyUrl).then(
          ({ ok }) => ok,
          () => false,
        )
      )
        return;
      await sleep(200);
    }
    throw new Error(`The ${name} did not start. See ${logFile}`);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    const exited = once(this.child, 'exit');
    this.child.kill(signal);
    await exited;
  }
}
