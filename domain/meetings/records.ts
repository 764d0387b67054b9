import type { Instant } from '../time';

export type MeetingStatus =
  'draft' | 'scheduled' | 'in_progress' | 'completed' | 'cancelled';

export interface Meeting {
  id: string;
  boardId: string;
  /** Null for a meeting of the whole board. */
  committeeId: string | null;
  title: string;
  startAt: Instant;
  endAt: Instant;
  timeZone: string;
  location: string | null;
  videoUrl: string | null;
  rsvpDeadline: Instant | null;
  status: MeetingStatus;
  publishedAt: Instant | null;
  /** When an administrator tapped "Start"; null for a meeting that the clock started. */
  startedAt: Instant | null;
  /** Whoever joins the board or committee later is invited too. */
  invitesEveryone: boolean;
  attendeeIds: string[];
  /** Attendees of a committee's meeting who have no seat on it. */
  guestUserIds: string[];
  audience: string[];
  /** The SEQUENCE of the last calendar file sent. */
  calendarSequence: number;
  /** When those who have not answered are reminded; null once they were. */
  remindAt: Instant | null;
}

export const RSVPS = ['yes', 'no', 'maybe', 'pending'] as const;
export type Rsvp = (typeof RSVPS)[number];

/** Stored under its meeting; its id is the attendee's. */
export interface Attendance {
  id: string;
  boardId: string;
  meetingId: string;
  userId: string;
  rsvp: Rsvp;
  respondedAt: Instant | null;
  updatedAt: Instant;
}

export const AGENDA_STATUSES = [
  'pending',
  'discussing',
  'done',
  'deferred',
] as const;
export type AgendaStatus = (typeof AGENDA_STATUSES)[number];

export interface AgendaItem {
  id: string;
  boardId: string;
  meetingId: string;
  position: number;
  title: string;
  presenterUserId: string | null;
  minutes: number;
  status: AgendaStatus;
  documentIds: string[];
  recusedUserIds: string[];
  /** Set while the item is being discussed. */
  discussingSince: Instant | null;
  /** Milliseconds of discussion before that. */
  timeUsed: number;
  /** The item of an earlier meeting that this one carries on. */
  copiedFromId: string | null;
}

export interface MeetingCollections {
  meetings: Meeting;
  attendance: Attendance;
  agendaItems: AgendaItem;
}
