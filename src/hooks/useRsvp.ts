import type { Attendance, Meeting, Rsvp } from '@domain/meetings/records';
import type { Live } from '@typings/live';
import { useRecord } from './useLive';
import { useUnsent } from './useOutbox';
import { useServices } from './useServices';
import { useUserId } from './useSession';

/** Null for someone who is not invited. */
export function useMyAttendance(meeting: Meeting): Live<Attendance | null> {
  const userId = useUserId();
  const { id, boardId, publishedAt, attendeeIds } = meeting;
  const invited = publishedAt !== null && attendeeIds.includes(userId);
  return useRecord(
    invited
      ? { boardId, collection: 'attendance', parentId: id, id: userId }
      : null,
  );
}

/** Saves the person's own answer on the device, and sends it when it can. */
export function useAnswer(): (
  attendance: Attendance,
  rsvp: Rsvp,
) => Promise<void> {
  const { outbox, clock } = useServices();
  return (attendance, rsvp) =>
    outbox.put(
      'attendance',
      { ...attendance, rsvp, respondedAt: clock.now() },
      attendance.meetingId,
    );
}

export interface RefusedAnswer {
  answer: Attendance;
  /** Null when the person can no longer see it. */
  meeting: Meeting | null;
  discard(): Promise<void>;
}

/** The first queued answer, on any board, that the server would not take. */
export function useRefusedAnswer(): RefusedAnswer | null {
  const { outbox } = useServices();
  const entry = useUnsent('attendance').find(({ refused }) => refused);
  const answer = entry?.record as Attendance | undefined;
  const meeting = useRecord(
    answer
      ? {
          boardId: answer.boardId,
          collection: 'meetings',
          id: answer.meetingId,
        }
      : null,
  );
  if (!entry || !answer || meeting.status === 'loading') return null;
  return {
    answer,
    meeting: meeting.data ?? null,
    discard: () => outbox.discard(entry),
  };
}
