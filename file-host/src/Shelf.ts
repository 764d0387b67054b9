import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import {
  link,
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { recordId } from '@domain/fields';
import { FileStoreError } from '@domain/FileStoreError';
import { FORMATS } from '@domain/format';

async function checksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function* capped(
  body: AsyncIterable<Buffer>,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  let received = 0;
  for await (const chunk of body) {
    received += chunk.length;
    if (received > maxBytes) throw new FileStoreError('tooLarge');
    yield chunk;
  }
}

/** The directory of files. Several hosts may share one, since every write is a single link. */
export class Shelf {
  private readonly files: string;
  private readonly incoming: string;
  private readonly formatFile: string;

  constructor(directory: string) {
    this.files = resolve(directory, 'files');
    this.incoming = resolve(directory, 'incoming');
    this.formatFile = resolve(directory, 'format');
  }

  async open(): Promise<void> {
    const known = String(FORMATS.files);
    // An empty stamp is what a full disk leaves of a first start.
    const found = existsSync(this.formatFile)
      ? (await readFile(this.formatFile, 'utf8')).trim()
      : '';
    if (found && found !== known)
      throw new Error(
        `The directory is in format ${found}, and this file host reads format ${known}. Nothing was changed. Update the file host.`,
      );
    await mkdir(this.files, { recursive: true, mode: 0o700 });
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    if (!found) await writeFile(this.formatFile, known);
  }

  /** Removes what a killed host left behind. Newer parts may be another host's uploads. */
  async dropPartsBefore(instant: number): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      const part = join(this.incoming, name);
      if ((await stat(part)).mtimeMs < instant) await rm(part, { force: true });
    }
  }

  pathOf(key: string): string {
    if (!recordId.safeParse(key).success) throw new FileStoreError('refused');
    return join(this.files, key);
  }

  async put(
    key: string,
    body: AsyncIterable<Buffer>,
    maxBytes: number,
  ): Promise<void> {
    const target = this.pathOf(key);
    const part = join(this.incoming, randomUUID());
    try {
      await pipeline(
        capped(body, maxBytes),
        createWriteStream(part, { mode: 0o600, flush: true }),
      );
      await link(part, target);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ENOSPC' || code === 'EDQUOT')
        throw new FileStoreError('full');
      if (code !== 'EEXIST') throw error;
      if ((await checksum(part)) !== (await checksum(target)))
        throw new FileStoreError('taken');
    } finally {
      await rm(part, { force: true });
    }
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  async list(prefix: string): Promise<string[]> {
    return (await readdir(this.files))
      .filter(key => key.startsWith(prefix))
      .sort();
  }
}
