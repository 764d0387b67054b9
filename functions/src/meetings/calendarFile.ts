import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Meeting } from '@domain/meetings/records';
import { t } from '@domain/text';
import type { Mail } from '../core/mail';
import { setting } from '../core/settings';

/** Calendars match the UID, and keep the copy with the highest sequence. */
export function calendarFile(
  meeting: Meeting,
  address: string,
): Mail['icalEvent'] {
  const cancelled = meeting.status === 'cancelled';
  const method = cancelled ? 'CANCEL' : 'REQUEST';
  const appName = t('common.appName');
  const calendar = ical({
    prodId: { company: appName, product: appName },
    method: ICalCalendarMethod[method],
  });
  calendar.createEvent({
    id: `${meeting.id}@gavelbook`,
    sequence: meeting.calendarSequence,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    start: new Date(meeting.startAt),
    end: new Date(meeting.endAt),
    summary: meeting.title,
    location: meeting.location ?? meeting.videoUrl,
    description:
      meeting.videoUrl && t('meetings.mail.video', { link: meeting.videoUrl }),
    organizer: { name: appName, email: setting('MAIL_FROM') },
    // Answers are given in the app, and nobody learns another's address.
    attendees: [{ email: address, rsvp: false }],
  });
  return { method, filename: 'meeting.ics', content: calendar.toString() };
}
