import type {
  AgendaStatus,
  MeetingStatus,
  Rsvp,
} from '@domain/meetings/records';
import type { Tone } from '@theme/colors';

export const MEETING_TONES: Record<MeetingStatus, Tone> = {
  draft: 'grey',
  scheduled: 'navy',
  in_progress: 'gold',
  completed: 'green',
  cancelled: 'red',
};

export const RSVP_TONES: Record<Rsvp, Tone> = {
  yes: 'green',
  no: 'red',
  maybe: 'gold',
  pending: 'grey',
};

export const ITEM_TONES: Record<AgendaStatus, Tone> = {
  pending: 'grey',
  discussing: 'gold',
  done: 'green',
  deferred: 'grey',
};
