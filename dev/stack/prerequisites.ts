import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from '../addresses';
import { ports } from './environment';

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(existsSync);
}

async function requireFreePort(name: string, port: number): Promise<void> {
  const probe = createServer().listen(port, HOST);
  await once(probe, 'listening').catch(() => {
    throw new Error(
      `Port ${port} (${name}) is taken. Stop what uses it, or set GAVELBOOK_PORT_OFFSET.`,
    );
  });
  await once(probe.close(), 'close');
}

export async function checkPrerequisites(): Promise<void> {
  if (!findOnPath('java'))
    throw new Error('Java is not on PATH. The Firestore emulator needs it.');
  if (!findOnPath('firebase'))
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools',
    );
  for (const [name, port] of Object.entries(ports))
    await requireFreePort(name, port);
}
