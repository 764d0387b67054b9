import { diaryOf } from '@domain/home/diary';
import { nextMeeting } from '@domain/home/next';
import { HOUR } from '@domain/time';

const now = Date.parse('2027-03-09T02:00Z');
const london = { id: 'london', timeZone: 'Europe/London' };
const newYork = { id: 'newYork', timeZone: 'America/New_York' };
const meeting = (id, from, to) => ({
  id,
  startAt: now + from * HOUR,
  endAt: now + to * HOUR,
});
const item = (id, dueDate) => ({ id, dueDate, status: 'open' });

test('meetings clash when they overlap, unless they only touch or one was declined', () => {
  const diary = diaryOf(
    [
      {
        board: london,
        meetings: [meeting('a', 8, 10), meeting('c', 11, 12)],
        actionItems: [],
      },
      {
        board: newYork,
        meetings: [meeting('b', 9, 11), meeting('d', 11.5, 13)],
        actionItems: [],
      },
    ],
    ['d'],
    now,
    'UTC',
  );
  expect(
    diary.map(({ id, clashes }) => [
      id,
      clashes.map(other => other.meeting.id),
    ]),
  ).toEqual([
    ['a', ['b']],
    ['b', ['a']],
    ['c', []],
    ['d', []],
  ]);
});

test('overdue items lead, each judged in the zone of its own board', () => {
  const diary = diaryOf(
    [
      {
        board: newYork,
        meetings: [],
        actionItems: [
          item('later', '2027-03-09'),
          item('tonight', '2027-03-08'),
        ],
      },
      {
        board: london,
        meetings: [meeting('meeting', 8, 10)],
        actionItems: [item('late', '2027-03-08')],
      },
    ],
    [],
    now,
    'UTC',
  );
  expect(diary.map(({ id, day }) => [id, day])).toEqual([
    ['late', null],
    ['tonight', '2027-03-08'],
    ['meeting', '2027-03-09'],
    ['later', '2027-03-09'],
  ]);
});

test.each([
  ['soon', [meeting('later', 30, 32), meeting('soon', 5, 6)]],
  ['running', [meeting('running', -1, 1), meeting('soon', 5, 6)]],
  ['running', [meeting('neverEnded', -5, -3), meeting('running', -1, 1)]],
  [undefined, [meeting('lastWeek', -170, -168)]],
])('the next meeting is %s', (id, meetings) => {
  expect(nextMeeting(meetings, now)?.id).toBe(id);
});
