import { readSettings } from '@domain/settings';
import { startFileHost } from './server';
import { settingsSchema } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  await startFileHost(settings);
  console.log(
    `The file host is listening on ${settings.FILE_HOST_BIND}:${settings.FILE_HOST_PORT}`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
