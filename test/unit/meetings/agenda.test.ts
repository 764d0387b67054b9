import fc from 'fast-check';
import { grantsOf } from '@domain/access';
import {
  renumbered,
  stillDeferred,
  timeUsedAt,
  withItemMoved,
  withItemStatus,
} from '@domain/meetings/agenda';
import { papersShutTo } from '@domain/meetings/presenter';
import { AGENDA_STATUSES } from '@domain/meetings/records';
import {
  clockTimeOf,
  formatMinutes,
  minutesLate,
} from '@domain/meetings/timetable';
import { MINUTE } from '@domain/time';

fc.configureGlobal({ seed: 4 });

const IDS = [...'abcdefg'];
const agendaOf = ids =>
  renumbered(
    ids.map(id => ({
      id,
      minutes: 10,
      status: 'pending',
      timeUsed: 0,
      discussingSince: null,
      copiedFromId: null,
    })),
  );
const idsOf = items => items.map(({ id }) => id);
const anyId = fc.constantFrom(...IDS);

test('any moves leave positions 1 to n, the moved item where it was put, and the rest in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(anyId, fc.integer({ min: 1, max: 10 }))),
      moves => {
        let items = agendaOf(IDS);
        for (const [id, position] of moves) {
          const others = idsOf(items).filter(other => other !== id);
          items = withItemMoved(items, id, position);
          expect(items.map(item => item.position)).toEqual([
            1, 2, 3, 4, 5, 6, 7,
          ]);
          expect(items[Math.min(position, IDS.length) - 1].id).toBe(id);
          expect(idsOf(items).filter(other => other !== id)).toEqual(others);
        }
      },
    ),
  );
});

test('one item is discussed at a time, and every moment of discussion is counted once', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(anyId, fc.constantFrom(...AGENDA_STATUSES), fc.nat(1000)),
      ),
      taps => {
        let items = agendaOf(IDS);
        let now = 0;
        let discussed = 0;
        for (const [id, status, wait] of taps) {
          items = withItemStatus(items, id, status, now);
          const current = items.filter(item => item.status === 'discussing');
          expect(items.find(item => item.id === id).status).toBe(status);
          expect(current.length).toBeLessThanOrEqual(1);
          now += wait;
          discussed += wait * current.length;
        }
        expect(
          items.reduce((sum, item) => sum + timeUsedAt(item, now), 0),
        ).toBe(discussed);
      },
    ),
  );
});

describe('three items of ten minutes', () => {
  const meeting = { startAt: 0, startedAt: null };
  const after = taps =>
    taps.reduce(
      (items, [minute, id, status]) =>
        withItemStatus(items, id, status, minute * MINUTE),
      agendaOf([...'abc']),
    );

  test.each([
    ['nothing begun', [], 4, 4],
    ['the first within its time', [[0, 'a', 'discussing']], 9, 0],
    ['the first over its time', [[0, 'a', 'discussing']], 17, 7],
    [
      'the second begun late',
      [
        [0, 'a', 'discussing'],
        [17, 'b', 'discussing'],
      ],
      20,
      7,
    ],
    [
      'the second begun early',
      [
        [0, 'a', 'discussing'],
        [6, 'b', 'discussing'],
      ],
      8,
      -4,
    ],
    ['the last taken first', [[0, 'c', 'discussing']], 5, 0],
  ])('lateness with %s', (_name, taps, minute, late) => {
    expect(minutesLate(meeting, after(taps), minute * MINUTE)).toBe(late);
  });

  test('a deferred item gives up its slot', () => {
    expect(clockTimeOf(meeting, after([]), 2)).toBe(20 * MINUTE);
    expect(clockTimeOf(meeting, after([[0, 'b', 'deferred']]), 2)).toBe(
      10 * MINUTE,
    );
  });

  test('a deferred item is offered until an agenda takes it up', () => {
    const earlier = after([
      [0, 'a', 'deferred'],
      [0, 'b', 'deferred'],
    ]);
    expect(idsOf(stillDeferred(earlier, [{ copiedFromId: 'a' }]))).toEqual([
      'b',
    ]);
  });
});

test('lengths read in hours and minutes', () => {
  expect([45, 120, 150].map(formatMinutes)).toEqual([
    '45 min',
    '2 h',
    '2 h 30 min',
  ]);
});

test('presenting opens a paper to a leader unless something else shuts it', () => {
  const leader = {
    userId: 'lee',
    role: 'leader',
    status: 'active',
    committeeIds: [],
  };
  const papers = Object.entries({
    plain: {},
    heldForThisMeeting: { heldForDraft: true, meetingId: 'this' },
    heldForAnother: { heldForDraft: true, meetingId: 'another' },
    restricted: { accessCommitteeIds: ['audit'] },
    withdrawn: { withdrawn: true },
    recused: { recusedUserIds: ['lee'] },
  }).map(([id, paper]) => ({ id, accessCommitteeIds: [], ...paper }));
  expect(
    idsOf(
      papersShutTo({ ...leader, grants: grantsOf(leader) }, 'this', papers),
    ),
  ).toEqual(['heldForAnother', 'restricted', 'withdrawn', 'recused']);
});
