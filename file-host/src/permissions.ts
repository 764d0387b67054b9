import { createHash, timingSafeEqual } from 'node:crypto';
import { recordId } from '@domain/fields';
import { cardOfPhotoKey, MAX_FILE_BYTES } from '@domain/fileKeys';
import { FileStoreError } from '@domain/FileStoreError';
import type { HostSettings } from './settings';

const FIRESTORE_TIMEOUT = 15_000;

type RestFields = Record<
  string,
  { stringValue?: string; integerValue?: string } | undefined
>;

/** What one caller may do. Each method throws when the answer is no. */
export interface Permissions {
  /** The stored key of the file that the caller asked for. */
  download(key: string): Promise<string>;
  /** The most bytes that the caller may put under the key. */
  upload(key: string): Promise<number>;
  manage(): void;
}

const digest = (text: string): Buffer =>
  createHash('sha256').update(text).digest();

const FUNCTIONS: Permissions = {
  download: async key => key,
  upload: async () => MAX_FILE_BYTES,
  manage: () => undefined,
};

/** The host decides nothing: it reads a record with the caller's own token, so the rules do. */
export function permissionsOf(
  authorization: string | undefined,
  settings: HostSettings,
): Permissions {
  if (!authorization) throw new FileStoreError('expired');
  if (
    timingSafeEqual(
      digest(authorization),
      digest(`Bearer ${settings.FILE_HOST_SECRET}`),
    )
  )
    return FUNCTIONS;
  // Only ID tokens are subject to the rules; Firestore's other credentials bypass them.
  if (!/^Bearer eyJ[\w-]+\.[\w-]+\.[\w-]*$/.test(authorization))
    throw new FileStoreError('expired');
  const headers = { authorization };

  async function read(collection: string, id: string): Promise<RestFields> {
    if (!recordId.safeParse(id).success) throw new FileStoreError('refused');
    const url = `${settings.FIRESTORE_URL}/v1/projects/${settings.GCLOUD_PROJECT}/databases/(default)/documents/${collection}/${id}`;
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.timeout(FIRESTORE_TIMEOUT),
    });
    if (!response.ok)
      throw FileStoreError.fromStatus(
        response.status === 404 ? 403 : response.status,
      );
    return (await response.json()).fields;
  }

  return {
    async download(key) {
      const cardId = cardOfPhotoKey(key);
      const stored = cardId
        ? (await read('directory', cardId)).photoKey
        : (await read('versions', key)).storageKey;
      if (!stored?.stringValue) throw new FileStoreError('missing');
      return stored.stringValue;
    },
    upload: async key =>
      Math.min(
        Number((await read('uploads', key)).maxBytes?.integerValue ?? 0),
        MAX_FILE_BYTES,
      ),
    manage() {
      throw new FileStoreError('refused');
    },
  };
}
