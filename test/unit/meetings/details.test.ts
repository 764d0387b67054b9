import fc from 'fast-check';
import {
  meetingDetails,
  scheduleOf,
  wallTimesOf,
} from '@domain/meetings/details';
import { formatMeetingTime } from '@domain/meetings/meetingTime';
import { endFollowing, nextMeetingLike } from '@domain/meetings/suggestions';
import { HOUR, MINUTE } from '@domain/time';

fc.configureGlobal({ seed: 4 });

const NEW_YORK = 'America/New_York';
const typed = {
  title: 'Board',
  start: '2027-03-18T09:00',
  end: '2027-03-18T11:00',
  timeZone: NEW_YORK,
};
const parse = changes => meetingDetails.parse({ ...typed, ...changes });
const errorsOf = changes =>
  Object.fromEntries(
    meetingDetails
      .safeParse({ ...typed, ...changes })
      .error?.issues.map(({ path, message }) => [path.join('.'), message]) ??
      [],
  );

test.each([
  ['Europe/London', 'Thu 18 Mar 2027, 13:00–15:00 (09:00–11:00 New York)'],
  [NEW_YORK, 'Thu 18 Mar 2027, 09:00–11:00 New York time'],
  [
    'Pacific/Auckland',
    'Fri 19 Mar 2027, 02:00–04:00 (Thu 18 Mar 2027, 09:00–11:00 New York)',
  ],
  [
    'Asia/Tokyo',
    'Thu 18 Mar 2027, 22:00 until 19 Mar 2027, 00:00 (09:00–11:00 New York)',
  ],
])('18 March, 09:00 in New York, seen from %s', (zone, shown) => {
  expect(formatMeetingTime(scheduleOf(parse({})), NEW_YORK, zone)).toBe(shown);
});

test.each([
  [{ start: '2027-03-14T02:30' }, 'start', /does not exist in New York/],
  [{ rsvpDeadline: '2027-03-14T02:30' }, 'rsvpDeadline', /does not exist/],
  [{ end: '2027-03-18T09:00' }, 'end', /after the start/],
  [{ end: '2028-03-18T11:00' }, 'end', /at most 14 days/],
  [{ start: '2027-03-18' }, 'start', /date and a time/],
  [{ rsvpDeadline: '2027-03-18T09:01' }, 'rsvpDeadline', /after the start/],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone', /from the list/],
  [{ videoUrl: 'see my mail' }, 'videoUrl', /web link/],
  [{ videoUrl: 'file://board.example/call' }, 'videoUrl', /web link/],
  [{ title: '  ' }, 'title', /required/],
])('%j is refused on its field', (changes, field, message) => {
  expect(errorsOf(changes)).toEqual({
    [field]: expect.stringMatching(message),
  });
});

test('a video link is taken as people paste it', () => {
  expect(parse({ videoUrl: ' meet.example.test/j/81?pwd=aB ' }).videoUrl).toBe(
    'https://meet.example.test/j/81?pwd=aB',
  );
});

test('around clock changes, a typed time is stored as an instant at which the wall shows it', () => {
  const CHANGES = [
    [NEW_YORK, '2027-03-14T07:00Z'],
    [NEW_YORK, '2027-11-07T06:00Z'],
    ['Europe/London', '2027-03-28T01:00Z'],
    ['Europe/London', '2027-10-31T01:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
    ['Pacific/Auckland', '2027-04-03T14:00Z'],
    ['Asia/Kathmandu', '2027-12-31T18:15Z'],
  ];
  // Intl shares no code or zone data with moment, so it is an independent witness.
  const wallAt = (instant, timeZone) =>
    new Date(instant)
      .toLocaleString('sv', { timeZone })
      .replace(' ', 'T')
      .slice(0, 16);
  fc.assert(
    fc.property(
      fc.constantFrom(...CHANGES),
      fc.integer({ min: -240, max: 120 }),
      ([timeZone, change], minutes) => {
        const instant = Date.parse(change) + minutes * MINUTE;
        const times = {
          timeZone,
          start: wallAt(instant, timeZone),
          end: wallAt(instant + 3 * HOUR, timeZone),
          rsvpDeadline: null,
        };
        const schedule = scheduleOf(parse(times));
        expect(wallAt(schedule.startAt, timeZone)).toBe(times.start);
        expect([0, HOUR]).toContain(instant - schedule.startAt);
        expect(wallTimesOf(schedule)).toEqual(times);
        expect(
          formatMeetingTime(schedule, timeZone, 'Pacific/Honolulu'),
        ).toContain(
          `, ${wallAt(schedule.startAt, 'Pacific/Honolulu').slice(11)}`,
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('a duplicate keeps its weekday and hour across a clock change, and lies ahead', () => {
  const details = parse({
    start: '2027-01-21T09:00',
    end: '2027-01-21T11:00',
    rsvpDeadline: '2027-01-14T17:00',
  });
  expect(
    nextMeetingLike(
      { ...details, ...scheduleOf(details) },
      Date.parse('2027-02-15'),
    ),
  ).toMatchObject({
    start: '2027-03-18T09:00',
    end: '2027-03-18T11:00',
    rsvpDeadline: '2027-03-11T17:00',
  });
});

test('the end follows the start once that is whole', () => {
  expect(endFollowing(typed, '2027-04-30T23:00')).toBe('2027-05-01T01:00');
  expect(endFollowing(typed, 'T23:00')).toBeNull();
});
