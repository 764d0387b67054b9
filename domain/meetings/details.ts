import { z } from 'zod';
import {
  idList,
  instantOf,
  optionalText,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
  timeZone,
  wallTime,
} from '../fields';
import { t } from '../text';
import {
  DAY,
  isTimeZone,
  isWallTime,
  toInstant,
  toWallTime,
  type Instant,
} from '../time';
import type { Meeting } from './records';

const MEETING_LIMITS = {
  days: 14,
  location: 300,
  videoUrl: 2000,
  attendees: 500,
} as const;

const WEB_ADDRESS = /^https?:\/\/[^\s/?#@:]+\.[^\s/?#@:]+(:\d+)?([/?#]\S*)?$/i;

/** People often leave out the `https://`. */
const videoLink = z
  .string()
  .max(
    MEETING_LIMITS.videoUrl,
    t('validation.tooLong', { max: MEETING_LIMITS.videoUrl }),
  )
  .transform(typed => (/^\w+:\/\//.test(typed) ? typed : `https://${typed}`))
  .refine(link => WEB_ADDRESS.test(link), t('meetings.errors.videoUrl'));

const people = idList(MEETING_LIMITS.attendees).default([]);

const fields = z.object({
  title: requiredText(TEXT_LIMITS.title),
  committeeId: recordId.nullable().default(null),
  start: wallTime,
  end: wallTime,
  timeZone,
  rsvpDeadline: orBlank(wallTime),
  location: optionalText(MEETING_LIMITS.location),
  videoUrl: orBlank(videoLink),
  invitesEveryone: z.boolean().default(true),
  attendeeIds: people,
  guestUserIds: people,
});

export type MeetingDetails = z.output<typeof fields>;
export type MeetingValues = z.input<typeof fields>;

type WallTimes = Pick<
  MeetingDetails,
  'start' | 'end' | 'rsvpDeadline' | 'timeZone'
>;
type Schedule = Pick<
  Meeting,
  'startAt' | 'endAt' | 'rsvpDeadline' | 'timeZone'
>;

function checkTimes(times: WallTimes, context: z.RefinementCtx): void {
  const zone = times.timeZone;
  const refuse = (field: keyof WallTimes, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  const [start, end, deadline] = (
    ['start', 'end', 'rsvpDeadline'] as const
  ).map(field => {
    const wall = times[field];
    if (!wall || !isWallTime(wall) || !isTimeZone(zone)) return null;
    const instant = instantOf(wall, zone, field, context);
    return instant === z.NEVER ? null : instant;
  });
  if (start === null || end === null) return;
  if (end <= start) refuse('end', t('meetings.errors.endsFirst'));
  if (end - start > MEETING_LIMITS.days * DAY)
    refuse('end', t('meetings.errors.tooLong', { max: MEETING_LIMITS.days }));
  if (deadline !== null && deadline > start)
    refuse('rsvpDeadline', t('meetings.errors.deadlineAfterStart'));
}

/** What the editor takes. Its times are those on the wall in `timeZone`. */
export const meetingDetails = fields.superRefine(checkTimes);

/** For times that `meetingDetails` has accepted. */
export function scheduleOf(times: WallTimes): Schedule {
  const at = (wall: string): Instant =>
    toInstant(wall, times.timeZone) as Instant;
  return {
    startAt: at(times.start),
    endAt: at(times.end),
    rsvpDeadline: times.rsvpDeadline === null ? null : at(times.rsvpDeadline),
    timeZone: times.timeZone,
  };
}

export function wallTimesOf(schedule: Schedule): WallTimes {
  const wallOf = (instant: Instant): string =>
    toWallTime(instant, schedule.timeZone);
  return {
    start: wallOf(schedule.startAt),
    end: wallOf(schedule.endAt),
    rsvpDeadline:
      schedule.rsvpDeadline === null ? null : wallOf(schedule.rsvpDeadline),
    timeZone: schedule.timeZone,
  };
}

/** A stored meeting, as its editor shows it. */
export function detailsOf(meeting: Meeting): MeetingDetails {
  return {
    ...wallTimesOf(meeting),
    title: meeting.title,
    committeeId: meeting.committeeId,
    location: meeting.location,
    videoUrl: meeting.videoUrl,
    invitesEveryone: meeting.invitesEveryone,
    attendeeIds: meeting.attendeeIds,
    guestUserIds: meeting.guestUserIds,
  };
}
