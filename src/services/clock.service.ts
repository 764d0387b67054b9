import type { Instant } from '@domain/time';
import type { DeviceMemory } from './deviceMemory.service';
import { unreachable } from './failures';

const TIMEOUT = 20_000;

export interface Clock {
  /** The server's time, as well as the device knows it. */
  now(): Instant;
  /** Asks the server, and resolves to how far its clock is ahead of the device's. */
  measureOffset(): Promise<number>;
}

export function createClock(
  clockUrl: string,
  memory: Pick<DeviceMemory, 'read' | 'write'>,
): Clock {
  let offset = Number(memory.read('clockOffset')) || 0;
  return {
    now: () => Date.now() + offset,
    async measureOffset() {
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), TIMEOUT);
      try {
        const askedAt = Date.now();
        const { now } = (await (
          await fetch(clockUrl, { signal: request.signal })
        ).json()) as { now: Instant };
        if (!Number.isFinite(now)) throw new Error('The clock gave no time');
        // The server read its clock between asking and now, so a device that is right is left alone.
        offset = now - Math.min(Math.max(now, askedAt), Date.now());
        memory.write('clockOffset', offset);
        return offset;
      } catch (error) {
        throw unreachable(error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
