import { FORMATS } from '@domain/format';
import type { CacheStorage, CrashReporter } from '@typings/platform';

const FORMAT_KEY = 'format';
const CHECKSUM_LENGTH = 7;

export interface DeviceMemory {
  /** Undefined when nothing is saved, or what was saved is damaged. */
  read<Value>(key: string): Value | undefined;
  /** False when the device is full. */
  write(key: string, value: unknown): boolean;
  remove(key: string): void;
  keysUnder(folder: string): string[];
}

/** FNV-1a. Damage can leave valid JSON, and no one schema fits all that is saved. */
function checksumOf(text: string): string {
  let hash = 0x811c9dc5;
  /* eslint-disable no-bitwise */
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36).padStart(CHECKSUM_LENGTH, '0');
  /* eslint-enable no-bitwise */
}

/** The stamp speaks for the outbox and the downloads too. */
export const wasSavedByNewerApp = (storage: CacheStorage): boolean =>
  Number(storage.getString(FORMAT_KEY)) > FORMATS.device;

export function createDeviceMemory(
  storage: CacheStorage,
  crashReporter: CrashReporter,
): DeviceMemory {
  function store(key: string, text: string): boolean {
    try {
      storage.set(key, text);
      return true;
    } catch (error) {
      crashReporter.capture(error, 'sync');
      return false;
    }
  }

  store(FORMAT_KEY, String(FORMATS.device));
  return {
    read(key) {
      const text = storage.getString(key);
      if (text === undefined) return undefined;
      const json = text.slice(CHECKSUM_LENGTH);
      if (text.startsWith(checksumOf(json))) return JSON.parse(json);
      storage.remove(key);
      return undefined;
    },
    write(key, value) {
      const json = JSON.stringify(value ?? null);
      return store(key, checksumOf(json) + json);
    },
    remove: key => storage.remove(key),
    keysUnder: folder =>
      storage.getAllKeys().filter(key => key.startsWith(`${folder}/`)),
  };
}
