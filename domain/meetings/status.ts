import type { Instant } from '../time';
import type { Meeting, MeetingStatus } from './records';

type Timed = Pick<Meeting, 'status' | 'startAt'>;

export type MeetingStep = 'publish' | 'start' | 'end' | 'cancel';

const STEPS: Record<MeetingStep, { from: MeetingStatus[]; to: MeetingStatus }> =
  {
    publish: { from: ['draft'], to: 'scheduled' },
    start: { from: ['scheduled'], to: 'in_progress' },
    end: { from: ['in_progress'], to: 'completed' },
    cancel: { from: ['draft', 'scheduled'], to: 'cancelled' },
  };

export const OPEN_STATUSES: MeetingStatus[] = [
  'draft',
  'scheduled',
  'in_progress',
];

/** Neither ended nor cancelled. */
export const isOpenMeeting = ({ status }: Pick<Meeting, 'status'>): boolean =>
  OPEN_STATUSES.includes(status);

/** A meeting starts by the clock, before the sweep stores that it has. */
export function meetingStatusAt(meeting: Timed, now: Instant): MeetingStatus {
  return meeting.status === 'scheduled' && now >= meeting.startAt
    ? 'in_progress'
    : meeting.status;
}

/** Null when the step cannot be taken now. */
export function statusAfter(
  meeting: Timed,
  step: MeetingStep,
  now: Instant,
): MeetingStatus | null {
  const { from, to } = STEPS[step];
  return from.includes(meetingStatusAt(meeting, now)) ? to : null;
}
