import { Refusal } from '@domain/Refusal';
import { createDeviceMemory } from '@services/deviceMemory.service';
import { createSavedData, savedKey } from '@services/savedData.service';
import { purgeClosedThreads } from '@services/threads.service';

const member = { userId: 'ann', boardId: 'board' };

/** A device with two saved threads, whose server fails the one on "tender" with the given code. */
function deviceWhereTenderFails(code) {
  const stored = new Map();
  const memory = createDeviceMemory({
    getString: key => stored.get(key),
    set: (key, value) => stored.set(key, value),
    getAllKeys: () => [...stored.keys()],
  });
  const saved = createSavedData(memory);
  for (const subjectId of ['budget', 'tender']) {
    const source = {
      boardId: 'board',
      collection: 'comments',
      savedAs: `agendaItem_${subjectId}`,
    };
    saved.write(savedKey('ann', source), source, [
      { subjectType: 'agendaItem', subjectId },
    ]);
  }
  async function fetchList({ where }) {
    if (where.flat().includes('tender')) throw new Refusal('No', { code });
  }
  return { memory, saved, records: { fetchList }, forget: jest.fn() };
}

test('only the saved thread that the server refuses is removed', async () => {
  const device = deviceWhereTenderFails('permission-denied');
  await purgeClosedThreads(device, member);
  expect(device.forget.mock.calls).toEqual([['board', 'agendaItem_tender']]);
});

test('a server that does not answer removes nothing', async () => {
  const device = deviceWhereTenderFails('unavailable');
  await expect(purgeClosedThreads(device, member)).rejects.toThrow('No');
  expect(device.forget).not.toHaveBeenCalled();
});
