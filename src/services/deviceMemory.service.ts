import type { CacheStorage, CrashReporter } from '@typings/platform';

export interface DeviceMemory {
  /** Undefined when nothing is saved, or what was saved is damaged. */
  read<Value>(key: string): Value | undefined;
  /** False when the device is full. */
  write(key: string, value: unknown): boolean;
  remove(key: string): void;
  keysUnder(folder: string): string[];
}

export function createDeviceMemory(
  storage: CacheStorage,
  crashReporter: CrashReporter,
): DeviceMemory {
  return {
    read(key) {
      const text = storage.getString(key);
      try {
        return text === undefined ? undefined : JSON.parse(text);
      } catch {
        storage.remove(key);
        return undefined;
      }
    },
    write(key, value) {
      try {
        storage.set(key, JSON.stringify(value));
        return true;
      } catch (error) {
        crashReporter.capture(error, 'sync');
        return false;
      }
    },
    remove: key => storage.remove(key),
    keysUnder: folder =>
      storage.getAllKeys().filter(key => key.startsWith(`${folder}/`)),
  };
}
