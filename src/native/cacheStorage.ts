import { randomBytes } from '@noble/hashes/utils.js';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { CacheStorage } from '@typings/platform';

const ID = 'saved-data';
const service = 'com.gavelbook.app.saved-data';

async function encryptionKey(): Promise<string> {
  const kept = await getGenericPassword({ service });
  if (kept) return kept.password;
  // MMKV takes a string of at most 32 bytes, so each is one of 64 printable characters.
  const key = String.fromCharCode(
    ...randomBytes(32).map(byte => 48 + (byte % 64)),
  );
  await setGenericPassword(ID, key, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  // Whatever an earlier key encrypted can no longer be read.
  deleteMMKV(ID);
  return key;
}

export async function openCacheStorage(): Promise<CacheStorage> {
  return createMMKV({
    id: ID,
    encryptionKey: await encryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
}
