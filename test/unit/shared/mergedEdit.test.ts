import fc from 'fast-check';
import { mergedEdit } from '@domain/mergedEdit';

const opened = {
  name: 'Audit',
  userIds: ['ann', 'bob'],
  rules: { quorum: '', watermark: true },
};

test('a save keeps the other editor’s changes, and does not seat again whom they took off', () => {
  const mine = {
    name: 'Audit and Risk',
    userIds: ['ann', 'bob', 'cy'],
    rules: { quorum: '2', watermark: true },
  };
  const current = {
    name: 'Audit',
    userIds: ['ann', 'dee'],
    rules: { quorum: '', watermark: false },
  };
  expect(mergedEdit(opened, mine, current)).toEqual({
    name: 'Audit and Risk',
    userIds: ['ann', 'cy', 'dee'],
    rules: { quorum: '2', watermark: false },
  });
});

test('where both changed a field, the later save stands', () => {
  expect(
    mergedEdit(
      opened,
      { ...opened, name: 'Mine' },
      { ...opened, name: 'Theirs' },
    ).name,
  ).toBe('Mine');
});

test('a merged list has what either added and lacks what either removed, also when saved again', () => {
  const ids = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e']);
  fc.assert(
    fc.property(ids, ids, ids, (was, mine, theirs) => {
      const merged = mergedEdit(was, mine, theirs);
      const added = [...mine, ...theirs].filter(id => !was.includes(id));
      const kept = was.filter(id => mine.includes(id) && theirs.includes(id));
      const expected = [...new Set([...added, ...kept])].sort();
      expect([...merged].sort()).toEqual(expected);
      expect([...mergedEdit(was, mine, merged)].sort()).toEqual(expected);
    }),
    { seed: 1 },
  );
});
