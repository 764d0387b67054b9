import { newAnnotation } from '@domain/reader/annotations';
import { MINUTE } from '@domain/time';
import { createOutbox } from '@services/outbox.service';
import { withUnsent } from '@services/overlay';

const VERSION = { id: 'version', boardId: 'board', documentId: 'paper' };
const NOTES = { boardId: 'board', collection: 'annotations' } as const;

export const blankNote = (id: string) =>
  newAnnotation(VERSION, 'ann', 1, { kind: 'note', x: 0, y: 0 }, { id });

/** Accepts writes on the terms of the rules' `isLatestEdit`, which the rules tests check. */
export function newServer() {
  const server = {
    now: Date.UTC(2027, 0, 8),
    records: new Map(),
    accepted: 0,
    failureFor: (_record): string | null => null,
    write(record) {
      const stale =
        record.updatedAt <= (server.records.get(record.id)?.updatedAt ?? 0);
      const early = record.updatedAt > server.now + 5 * MINUTE;
      const code =
        server.failureFor(record) ??
        (stale || early ? 'permission-denied' : null);
      if (code) throw Object.assign(new Error(code), { code });
      server.records.set(record.id, record);
      server.accepted += 1;
    },
    texts: () => textsOf([...server.records.values()]),
  };
  return server;
}

const textsOf = notes =>
  Object.fromEntries(
    notes.filter(note => !note.deleted).map(note => [note.id, note.text]),
  );

/** The real outbox and overlay, over a disk, a clock and a connection that a test controls. */
export async function newDevice(
  server: ReturnType<typeof newServer>,
  clockError = 0,
) {
  let saved = [];
  let knownOffset = -clockError;
  const deviceTime = () => server.now + device.clockError;
  const notes = () => withUnsent(NOTES, saved, device.outbox.entries());

  const start = () =>
    createOutbox({
      deviceTime,
      storage: {
        getItem: async key => device.disk.get(key) ?? null,
        async setItem(key, value) {
          if (device.full) throw new Error('No space left');
          device.disk.set(key, value);
        },
        async removeItem(key) {
          device.disk.delete(key);
        },
        getAllKeys: async () => [...device.disk.keys()],
      },
      records: {
        async set(_name, record) {
          server.write(record);
          if (device.losesReplies) throw new Error('No reply');
        },
        fetchOne: async ({ id }) => server.records.get(id) ?? null,
      },
      clock: {
        now: () => deviceTime() + knownOffset,
        measureOffset: async () => (knownOffset = -device.clockError),
      },
      crashReporter: { capture: () => undefined },
      isOnline: () => device.online,
      onSent: entry => (saved = withUnsent(NOTES, saved, [entry])),
    });

  const device = {
    clockError,
    online: false,
    full: false,
    losesReplies: false,
    disk: new Map<string, string>(),
    outbox: start(),
    copyOf: (id: string) =>
      notes().find(note => note.id === id) ?? blankNote(id),
    texts: () => textsOf(notes()),
    write: (id: string, text: string) =>
      device.outbox.put('annotations', {
        ...device.copyOf(id),
        text,
        deleted: false,
      }),
    async restart(userId = 'ann') {
      device.outbox = start();
      await device.outbox.open(userId);
    },
    /** Sends what it can, and hears what the server holds. */
    async sync() {
      await device.outbox.send();
      if (device.online) saved = [...server.records.values()];
    },
    async connect() {
      Object.assign(device, { online: true, losesReplies: false });
      await device.sync();
    },
  };
  await device.restart();
  return device;
}
