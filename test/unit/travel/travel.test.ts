import fc from 'fast-check';
import Papa from 'papaparse';
import { HOUR, MINUTE, timeZoneNames, toWallTime } from '@domain/time';
import {
  NO_TRAVEL_NEEDED,
  travelForm,
  travelValuesOf,
} from '@domain/travel/form';
import { travelGaps } from '@domain/travel/gaps';
import { rosterCsv, rosterOf } from '@domain/travel/roster';

const zone = 'America/New_York';
// 09:00 to 12:00 on 2 June, in New York.
const startAt = Date.parse('2027-06-02T13:00Z');
const meeting = {
  startAt,
  endAt: startAt + 3 * HOUR,
  timeZone: zone,
  status: 'scheduled',
};
const plan = values => travelForm(zone).parse({ mode: 'air', ...values });

describe('gaps', () => {
  test.each([
    ['yes', 72 * HOUR + 1, null, []],
    ['yes', 72 * HOUR, null, ['noTravel']],
    ['yes', 48 * HOUR, NO_TRAVEL_NEEDED, []],
    ['maybe', 48 * HOUR, null, []],
    ['pending', 48 * HOUR, null, []],
    ['no', 48 * HOUR, plan({ arriveAt: '2027-06-02T11:00' }), []],
  ])('answer %s, %i ms ahead', (rsvp, ahead, stored, gaps) => {
    expect(travelGaps(meeting, rsvp, stored, startAt - ahead)).toEqual(gaps);
  });

  const overnight = {
    arriveAt: '2027-06-01T22:00',
    departAt: '2027-06-02T15:00',
  };
  const night = { checkIn: '2027-06-01', checkOut: '2027-06-02' };
  test.each([
    [{ arriveAt: '2027-06-02T09:00', departAt: '2027-06-02T12:00' }, []],
    [
      { arriveAt: '2027-06-02T09:01', departAt: '2027-06-02T11:59' },
      ['arrivesLate', 'leavesEarly'],
    ],
    [overnight, []],
    [{ ...overnight, ...night }, []],
    [{ ...overnight, ...night, departAt: '2027-06-03T00:45' }, []],
    [{ ...overnight, ...night, departAt: '2027-06-03T08:00' }, ['hotelDates']],
    [
      { ...overnight, checkIn: '2027-06-02', checkOut: '2027-06-03' },
      ['hotelDates'],
    ],
    [{ ...overnight, hotelName: 'The Alder' }, ['hotelDates']],
    [{ checkIn: '2027-05-01', checkOut: '2027-05-02' }, ['hotelDates']],
  ])('%j has %j', (values, gaps) => {
    expect(travelGaps(meeting, 'yes', plan(values), 0)).toEqual(gaps);
  });

  test('a cancelled meeting has none', () => {
    expect(
      travelGaps({ ...meeting, status: 'cancelled' }, 'yes', null, startAt),
    ).toEqual([]);
  });
});

describe('the form', () => {
  test.each([
    [{ mode: '' }, 'mode', 'Choose how you travel.'],
    [{ arriveAt: '2027-06-02' }, 'arriveAt', 'Choose a date and a time.'],
    [
      { arriveAt: '2027-06-02', departAt: '2027-06-02T15:00' },
      'arriveAt',
      'Choose a date and a time.',
    ],
    [
      { arriveAt: '2027-03-14T02:30', departAt: '2027-03-15T09:00' },
      'arriveAt',
      'does not exist in New York',
    ],
    [
      { arriveAt: '2027-06-02T09:00', departAt: '2027-06-02T08:59' },
      'departAt',
      'on or after arrival',
    ],
    [
      { checkIn: '2027-06-02', checkOut: '2027-06-01' },
      'checkOut',
      'on or after check-in',
    ],
  ])('refuses %j', (values, field, message) => {
    expect(
      travelForm(zone).safeParse({ mode: 'air', ...values }).error.issues,
    ).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  test('shows again what was typed, in any zone', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...timeZoneNames()),
        fc.nat(525_600),
        (anyZone, minutes) => {
          const wall = toWallTime(startAt + minutes * MINUTE, anyZone);
          const typed = {
            mode: 'rail',
            arriveAt: wall,
            departAt: wall,
            checkIn: '2027-06-01',
          };
          expect(
            travelValuesOf(travelForm(anyZone).parse(typed), anyZone),
          ).toMatchObject(typed);
        },
      ),
      { seed: 1 },
    );
  });
});

test('the CSV lists gaps first, and a cell that starts with = stays text', () => {
  const roster = rosterOf(
    {
      meeting: { ...meeting, attendeeIds: ['Ann', 'Zoë'] },
      attendance: ['Ann', 'Zoë'].map(id => ({ id, rsvp: 'yes' })),
      plans: [
        {
          id: 'Ann',
          ...plan({
            arriveAt: '2027-06-02T08:00',
            carrier: '=1+1',
            notes: 'Aisle, "front"\nVegan',
          }),
        },
      ],
    },
    id => id,
    startAt,
  );
  expect(
    Papa.parse(rosterCsv(roster, zone), { header: true }).data,
  ).toMatchObject([
    { Name: 'Zoë', Flags: 'no travel', Transport: '' },
    {
      Name: 'Ann',
      'Arrival (New York)': '2027-06-02 08:00',
      Carrier: "'=1+1",
      Notes: 'Aisle, "front"\nVegan',
    },
  ]);
});
