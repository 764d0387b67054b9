import { isNarrower, meetingAudience } from '@domain/access';
import type { Meeting, Rsvp } from '@domain/meetings/records';
import { isRsvpOpen, reminderTime, rsvpClosesAt } from '@domain/meetings/rsvp';
import type { Instant } from '@domain/time';
import { retractHiddenNotices, retractNotice } from '../access/inbox';
import type { Work } from '../core/Work';
import {
  resolutionsFollowMeeting,
  rollCallFollowsMeeting,
} from '../decisions/meetingChanges';
import { readingReminderKey } from '../reader/remindToRead';
import { sendNews, withdrawInvitations, type News } from './invitations';

interface Change {
  before: Meeting;
  after: Meeting;
  /** Clears every answer. */
  askAgain?: boolean;
}

const without = (ids: string[], others: string[]): string[] =>
  ids.filter(id => !others.includes(id));

const invitedTo = (meeting: Meeting): string[] =>
  meeting.publishedAt === null ? [] : meeting.attendeeIds;

export function storeRsvp(
  work: Work,
  meeting: Meeting,
  userId: string,
  rsvp: Rsvp,
): void {
  work.set(
    'attendance',
    {
      id: userId,
      boardId: meeting.boardId,
      meetingId: meeting.id,
      userId,
      rsvp,
      respondedAt: rsvp === 'pending' ? null : work.now,
      updatedAt: work.now,
    },
    meeting.id,
  );
}

/** What those who were invited, and still are, need to hear. */
function newsOf({ before, after, askAgain }: Change): News | null {
  const differ = (...fields: (keyof Meeting)[]): boolean =>
    fields.some(field => before[field] !== after[field]);
  if (after.status === 'cancelled') return 'cancelled';
  if (askAgain) return 'askedAgain';
  if (differ('startAt', 'endAt')) return 'moved';
  return differ('title', 'location', 'videoUrl') ? 'updated' : null;
}

function nextReminder(
  { before, after, askAgain }: Change,
  now: Instant,
): Instant | null {
  if (!isRsvpOpen(after, now)) return null;
  const asksAnew =
    askAgain ||
    before.status === 'draft' ||
    rsvpClosesAt(before) !== rsvpClosesAt(after);
  return asksAnew ? reminderTime(after, now) : before.remindAt;
}

/** The way to change a meeting: its audience, answers, invitations and reminder follow from here. */
export async function storeMeeting(work: Work, change: Change): Promise<void> {
  const { before, after, askAgain } = change;
  const added = without(invitedTo(after), invitedTo(before));
  const dropped = without(invitedTo(before), invitedTo(after));
  const news = newsOf(change);
  const revises =
    before.publishedAt !== null &&
    (news !== null || added.length + dropped.length > 0);
  const calendarSequence = before.calendarSequence + Number(revises);

  const meeting = work.set('meetings', {
    ...after,
    audience: meetingAudience(after),
    calendarSequence,
    remindAt: nextReminder(change, work.now),
  });
  await resolutionsFollowMeeting(work, meeting);
  await rollCallFollowsMeeting(work, meeting);
  for (const userId of askAgain ? invitedTo(meeting) : added)
    storeRsvp(work, meeting, userId, 'pending');
  for (const userId of dropped) work.delete('attendance', userId, meeting.id);

  if (news)
    await retractNotice(work, meeting.id, readingReminderKey(meeting.id));
  // A meeting that is entered or corrected after the event is news to nobody.
  if (Math.max(before.endAt, after.endAt) > work.now) {
    await Promise.all([
      sendNews(work, meeting, 'invited', added),
      news && sendNews(work, meeting, news, without(invitedTo(meeting), added)),
      withdrawInvitations(work, { ...before, calendarSequence }, dropped),
    ]);
  }
  if (dropped.length > 0 || isNarrower(meeting, before))
    await retractHiddenNotices(work, meeting.id);
}
