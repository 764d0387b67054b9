import fc from 'fast-check';
import { asDeleted } from '@domain/reader/annotations';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { blankNote, newDevice, newServer } from './devices';

jest.useFakeTimers();

let server, phone, tablet;
beforeEach(async () => {
  jest.clearAllTimers();
  server = newServer();
  phone = await newDevice(server);
  tablet = await newDevice(server);
});

test('two devices that edit, delete, drop offline and restart both end with every latest edit', async () => {
  const clockError = fc.constantFrom(0, DAY, -DAY);
  const step = fc.record({
    on: fc.constantFrom(0, 1),
    act: fc.constantFrom(
      'edit',
      'edit',
      'delete',
      'drop',
      'connect',
      'restart',
      'loseReplies',
    ),
    id: fc.constantFrom('a', 'b', 'c'),
    after: fc.constantFrom(1000, HOUR, 2 * DAY),
  });
  const property = fc.asyncProperty(
    fc.tuple(clockError, clockError),
    fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }),
    async (errors, steps) => {
      server = newServer();
      const devices = await Promise.all(
        errors.map(error => newDevice(server, error)),
      );
      const latest = {};
      for (const [index, { on, act, id, after }] of steps.entries()) {
        const device = devices[on];
        server.now += after;
        if (act === 'edit')
          await device.write(id, (latest[id] = `Edit ${index}`));
        if (act === 'delete') {
          await device.outbox.put('annotations', asDeleted(device.copyOf(id)));
          delete latest[id];
        }
        if (act === 'drop') device.online = false;
        if (act === 'loseReplies') device.losesReplies = true;
        if (act === 'connect' || act === 'restart') await device[act]();
        await device.sync();
        if (act === 'edit' || act === 'delete')
          expect(device.texts()[id]).toBe(latest[id]);
      }
      for (const device of [...devices, ...devices]) await device.connect();
      expect(devices.map(device => device.texts())).toEqual([latest, latest]);
      expect(devices.map(device => device.disk.size)).toEqual([0, 0]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 150 });
});

describe.each([
  ['ahead', DAY],
  ['behind', -DAY],
])('a clock that is a day %s', (_name, error) => {
  test.each([
    ['was set after the last contact', false, error],
    ['was known at the last contact', true, error],
    ['is put right before the note is sent', true, 0],
  ])(
    'and %s neither loses a note nor freezes it',
    async (_when, known, errorAtSending) => {
      phone = await newDevice(server, known ? error : 0);
      phone.clockError = error;
      await tablet.write('a', 'First');
      await tablet.connect();

      server.now += MINUTE;
      await phone.write('a', 'Second');
      server.now += MINUTE;
      phone.clockError = errorAtSending;
      await phone.connect();
      expect(server.texts()).toEqual({ a: 'Second' });

      server.now += MINUTE;
      await tablet.write('a', 'Third');
      await tablet.sync();
      expect(server.texts()).toEqual({ a: 'Third' });
    },
  );
});

test('a second edit of a copy taken before the first was sent still counts', async () => {
  const copy = { ...blankNote('a'), updatedAt: server.now + MINUTE };
  await phone.outbox.put('annotations', { ...copy, text: 'First' });
  await phone.connect();
  await phone.outbox.put('annotations', { ...copy, text: 'Second' });
  await phone.sync();
  expect(server.texts()).toEqual({ a: 'Second' });
});

test('a write whose reply was lost is not made twice', async () => {
  Object.assign(phone, { online: true, losesReplies: true });
  await phone.write('a', 'Once');
  await phone.sync();
  await phone.restart();
  await phone.connect();
  expect([server.accepted, phone.outbox.entries()]).toEqual([1, []]);
});

test('a refused note stays through a restart and can be tried again, while refused reading leaves', async () => {
  server.failureFor = () => 'permission-denied';
  await phone.write('a', 'Mine');
  await phone.outbox.put('viewEvents', {
    id: 'seen',
    boardId: 'board',
    updatedAt: 0,
  });
  await phone.connect();
  await phone.restart();
  expect(phone.outbox.entries()).toMatchObject([{ refused: true }]);
  expect(phone.texts()).toEqual({ a: 'Mine' });

  server.failureFor = () => null;
  await phone.outbox.retry(phone.outbox.entries()[0]);
  expect(server.texts()).toEqual({ a: 'Mine' });
});

test('a write that keeps failing holds up no other, and is tried again by itself', async () => {
  server.failureFor = ({ id }) => (id === '0' ? 'unavailable' : null);
  for (let id = 0; id < 20; id++) await phone.write(String(id), 'Note');
  await phone.connect();
  expect(server.accepted).toBe(19);
  server.failureFor = () => null;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(server.accepted).toBe(20);
});

test('an offered note gives way to an edit or deletion made on another device', async () => {
  await tablet.write('a', 'Edited');
  await tablet.outbox.put('annotations', asDeleted(blankNote('b')));
  await tablet.connect();
  server.now += MINUTE;
  for (const id of 'abc')
    await phone.outbox.offer('annotations', {
      ...blankNote(id),
      text: 'Carried',
    });
  await phone.connect();
  expect(phone.texts()).toEqual({ a: 'Edited', c: 'Carried' });
  expect(phone.outbox.entries()).toEqual([]);
});

test('a stashed write is sent only after a restart', async () => {
  await phone.outbox.stash('annotations', { ...blankNote('a'), text: 'Kept' });
  await phone.connect();
  expect(server.texts()).toEqual({});
  await phone.restart();
  await phone.sync();
  expect(server.texts()).toEqual({ a: 'Kept' });
});

test('the next person sees none of the unsent work, and signing out leaves none', async () => {
  await phone.write('a', 'Private');
  await phone.restart('bob');
  expect(phone.texts()).toEqual({});

  const loading = phone.restart('ann');
  await phone.outbox.purge('ann');
  await loading;
  await phone.write('b', 'Saved by a closing screen');
  expect([phone.texts(), phone.disk.size]).toEqual([{}, 0]);
});

describe('on a full device', () => {
  beforeEach(() => {
    phone.full = true;
  });

  test('a note still reaches the server', async () => {
    phone.online = true;
    await phone.write('a', 'Sent');
    expect(server.texts()).toEqual({ a: 'Sent' });
  });

  test('saving offline says so, and the note is sent once on reconnecting', async () => {
    await expect(phone.write('a', 'Held')).rejects.toThrow(
      'This device is full',
    );
    await expect(phone.write('a', 'Held')).rejects.toThrow(
      'storage unavailable',
    );
    await phone.connect();
    expect([server.texts(), server.accepted]).toEqual([{ a: 'Held' }, 1]);
  });
});

describe.each([
  ['cut short', text => text.slice(0, 40)],
  ['emptied', () => ''],
  ['of the wrong shape', text => text.replace('editedAt', 'edited')],
])('when a saved write is %s', (_name, damage) => {
  async function restartWithDamage(copies: number) {
    await phone.write('a', 'One');
    await phone.write('b', 'Two');
    for (const [key, text] of [...phone.disk].slice(0, copies))
      phone.disk.set(key, damage(text));
    await phone.restart();
    await phone.connect();
  }

  test('its spare copy is sent', async () => {
    await restartWithDamage(1);
    expect([server.texts(), server.accepted]).toEqual([
      { a: 'One', b: 'Two' },
      2,
    ]);
    expect(phone.outbox.damagedCount()).toBe(0);
  });

  test('and its spare too, the others are sent and the loss is counted until it is dismissed', async () => {
    await restartWithDamage(2);
    expect([server.texts(), phone.outbox.damagedCount()]).toEqual([
      { b: 'Two' },
      1,
    ]);
    await phone.outbox.discardDamaged();
    expect([phone.outbox.damagedCount(), phone.disk.size]).toEqual([0, 0]);
  });
});
