import { resolve } from 'node:path';
import { HOST, portsAt, PROJECT, urlAt } from '../addresses';

export const portOffset = Number(process.env.GAVELBOOK_PORT_OFFSET ?? 0);
export const ports = portsAt(portOffset);

/** Where this stack keeps its database, files, mail and logs. */
export const stackFolder = resolve(`.local/stack-${portOffset}`);

/** Points every server and tool at loopback, and keeps each from calling out. */
export const stackEnvironment = {
  GCLOUD_PROJECT: PROJECT,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
  MAIL_FROM: 'board@gavelbook.test',
  FIRESTORE_URL: urlAt(ports.firestore),
  FILE_HOST_URL: urlAt(ports.fileHost),
  FILE_HOST_PORT: String(ports.fileHost),
  FILE_HOST_DIRECTORY: `${stackFolder}/file-host`,
  FILE_HOST_SECRET: 'only-for-the-file-host-on-loopback',
};
