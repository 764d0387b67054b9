import { addDays, dayIn } from '@domain/time';
import { storeTravelPlan } from '../fixtures/travel';
import { titled, TITLES } from './cast';

export async function sampleTravel(): Promise<void> {
  const meeting = await titled('meetings', TITLES.nextMeeting);
  const day = dayIn(meeting.startAt, meeting.timeZone);
  const eve = addDays(day, -1);
  await Promise.all([
    ...['eleanor', 'hugh', 'tomas'].map(userId =>
      storeTravelPlan(meeting, userId),
    ),
    storeTravelPlan(meeting, 'priya', {
      mode: 'air',
      arriveAt: `${eve}T18:25`,
      departAt: `${day}T16:40`,
      carrier: 'Northern Air NA 412',
      bookingRef: 'K7QP2M',
      hotelName: 'The Customs House Hotel',
      checkIn: eve,
      checkOut: day,
      notes: 'A car from the airport would be welcome.',
    }),
    storeTravelPlan(meeting, 'alasdair', {
      mode: 'rail',
      arriveAt: `${day}T09:12`,
      departAt: `${day}T12:35`,
      carrier: 'East Coast Line',
      bookingRef: '48HT-2291',
    }),
  ]);
}
