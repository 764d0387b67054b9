import type { Meeting } from '@domain/meetings/records';
import {
  meetingStatusAt,
  statusAfter,
  type MeetingStep,
} from '@domain/meetings/status';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import type { Reader } from '../core/Reader';

/** For an administrator's action on one meeting, logged under that meeting's title. */
export const onMeeting = {
  allow: 'admin',
  target: (
    reader: Reader,
    { meetingId }: { meetingId: string },
  ): Promise<Meeting> => reader.require('meetings', meetingId),
  audit: ({ target }: { target: Meeting }): string => target.title,
} as const;

/** Refuses a change by naming the state that the meeting is in. */
export const wrongState = (meeting: Meeting, now: Instant): Refusal =>
  new Refusal(t(`meetings.errors.state.${meetingStatusAt(meeting, now)}`));

export function afterStep(
  meeting: Meeting,
  step: MeetingStep,
  now: Instant,
): Meeting {
  const status = statusAfter(meeting, step, now);
  if (!status) throw wrongState(meeting, now);
  return { ...meeting, status };
}
