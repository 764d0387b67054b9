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
  attendeeIds: string[];
  /** Attendees of a committee's meeting who have no seat on it. */
  guestUserIds: string[];
  audience: string[];
}

export type Rsvp = 'pending' | 'yes' | 'no' | 'maybe';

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

export type AgendaStatus = 'pending' | 'discussing' | 'done' | 'deferred';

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
}

export interface MeetingCollections {
  meetings: Meeting;
  attendance: Attendance;
  agendaItems: AgendaItem;
}
