import { addDays, dayIn } from '@domain/time';

export const inDays = (count: number) =>
  addDays(dayIn(Date.now(), 'UTC'), count);

export const meetingIn = (days: number) => ({
  title: 'Quarterly meeting',
  start: `${inDays(days)}T10:00`,
  end: `${inDays(days)}T13:00`,
  timeZone: 'Europe/London',
  rsvpDeadline: `${inDays(days - 1)}T12:00`,
  location: 'The boardroom',
  videoUrl: 'https://video.example.test/board',
});
