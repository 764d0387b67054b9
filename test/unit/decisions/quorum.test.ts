import fc from 'fast-check';
import { electorateOf, roomQuorum, rsvpQuorum } from '@domain/decisions/quorum';
import { PRESENCES } from '@domain/decisions/records';

const seated = (userId, fields = {}) => ({
  userId,
  status: 'active',
  votes: true,
  committeeIds: [],
  ...fields,
});
const boardOf = size =>
  electorateOf(
    Array.from({ length: size }, (_, n) => seated(String(n))),
    { quorum: null },
    null,
  );
const holds = (...args) => fc.assert(fc.property(...args), { seed: 8 });

test('only active voting members count, and a committee has its own voters and number', () => {
  const audit = { committeeIds: ['audit'] };
  const people = [
    seated('a', audit),
    seated('b', audit),
    seated('c'),
    seated('secretary', { ...audit, votes: false }),
    seated('gone', { ...audit, status: 'removed' }),
    seated('invited', { status: 'invited' }),
  ];
  expect(electorateOf(people, { quorum: 3 }, null)).toEqual({
    voterIds: ['a', 'b', 'c'],
    quorum: 3,
  });
  expect(
    electorateOf(people, { quorum: 3 }, { id: 'audit', quorum: null }),
  ).toEqual({ voterIds: ['a', 'b'], quorum: 2 });
});

test('only a voter’s yes counts towards the expected quorum', () => {
  const answers = { 0: 'yes', 1: 'maybe', 2: 'pending', guest: 'yes' };
  const attendance = Object.entries(answers).map(([userId, rsvp]) => ({
    userId,
    rsvp,
  }));
  expect(rsvpQuorum(boardOf(3), attendance)).toEqual({
    counted: 1,
    needed: 2,
    met: false,
  });
});

test('the default quorum is the smallest number that two separate rooms cannot both reach', () =>
  holds(fc.nat(120), size => {
    const { quorum } = boardOf(size);
    expect(2 * quorum).toBeGreaterThan(size);
    expect(2 * (quorum - 1)).toBeLessThanOrEqual(size);
  }));

test('a recused person counts as if they had left the room, and the number needed stays', () =>
  holds(
    fc.array(fc.constantFrom(...PRESENCES), { minLength: 1 }),
    fc.nat(),
    (marks, n) => {
      const rollCall = { ...boardOf(marks.length), presence: { ...marks } };
      const recused = String(n % marks.length);
      expect(roomQuorum(rollCall).counted).toBe(
        marks.filter(mark => /present|remote/.test(mark)).length,
      );
      expect(roomQuorum(rollCall, [recused])).toEqual(
        roomQuorum({
          ...rollCall,
          presence: { ...marks, [recused]: 'absent' },
        }),
      );
    },
  ));
