import type { Thread } from '@domain/discussion/records';
import {
  discussedOf,
  meetingFollowedBy,
  SUBJECT_COLLECTION,
  type Discussed,
} from '@domain/discussion/threads';
import type { Reader } from '../core/Reader';

/** Null when the subject has been deleted. */
export async function loadDiscussed(
  reader: Reader,
  { subjectType, subjectId }: Thread,
): Promise<Discussed | null> {
  const record = await reader.get(SUBJECT_COLLECTION[subjectType], subjectId);
  if (!record) return null;
  const meetingId = meetingFollowedBy(subjectType, record);
  const meeting = meetingId ? await reader.get('meetings', meetingId) : null;
  return discussedOf(subjectType, record, meeting);
}
