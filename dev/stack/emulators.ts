import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { functionUrl, HOST, PROJECT } from '../addresses';
import { portOffset, ports, stackFolder } from './environment';
import { Service } from './Service';

export const savedDatabase = `${stackFolder}/database`;

/** The CLI takes ports only from a config file, which must sit in the project's root. */
function writeConfig(): string {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const name of [
    'auth',
    'firestore',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const) {
    config.emulators[name] = { host: HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreSocket;
  const file = `firebase.local-${portOffset}.json`;
  writeFileSync(file, JSON.stringify(config));
  return file;
}

/** Settings of its own keep the CLI from fetching news or sending usage data. */
function writeCliHome(): string {
  const home = `${stackFolder}/cli`;
  mkdirSync(`${home}/configstore`, { recursive: true });
  writeFileSync(
    `${home}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return home;
}

export function emulatorService(keepData: boolean): Service {
  const home = writeCliHome();
  const load = existsSync(savedDatabase) ? ['--import', savedDatabase] : [];
  const save = keepData ? ['--export-on-exit', savedDatabase] : [];
  return new Service({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT,
      '--config',
      writeConfig(),
      ...load,
      ...save,
    ],
    // "All emulators ready" is printed even when the functions failed to load.
    readyUrl: functionUrl(ports, 'clock'),
    environment: {
      XDG_CONFIG_HOME: home,
      TMPDIR: home,
      // Each call that runs at once gets a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL:
        process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '3',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
}
