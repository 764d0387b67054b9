import { membershipId } from '@domain/ids';
import { scheduleOf, type MeetingDetails } from '@domain/meetings/details';
import { inviteesOf } from '@domain/meetings/invitees';
import type { Meeting } from '@domain/meetings/records';
import { rsvpClosesAt } from '@domain/meetings/rsvp';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import { activeMembers } from '../access/members';
import type { Reader } from '../core/Reader';

type Edited = Pick<
  Meeting,
  Extract<keyof MeetingDetails, keyof Meeting> | 'startAt' | 'endAt'
>;

/** The editor's values as a meeting's fields, checked against the board's committees and people. */
export async function checkDetails(
  reader: Reader,
  boardId: string,
  details: MeetingDetails,
): Promise<Edited> {
  const { title, committeeId, location, videoUrl, invitesEveryone } = details;
  if (committeeId)
    await reader.requireOnBoard('committees', committeeId, boardId);
  const invitees = inviteesOf(details, await activeMembers(reader, boardId));
  // Someone who left while the editor was open is left out; a stranger is refused.
  for (const userId of [...details.attendeeIds, ...details.guestUserIds])
    if (!invitees.attendeeIds.includes(userId))
      await reader.require('memberships', membershipId(boardId, userId));
  if (invitees.attendeeIds.length === 0)
    throw new Refusal(t('meetings.errors.nobodyInvited'), {
      field: 'attendeeIds',
    });
  return {
    title,
    committeeId,
    location,
    videoUrl,
    invitesEveryone,
    ...invitees,
    ...scheduleOf(details),
  };
}

/** Nobody is asked about a coming meeting when it is already too late to answer. */
export function requireTimeToAnswer(meeting: Meeting, now: Instant): void {
  if (rsvpClosesAt(meeting) <= now && now < meeting.startAt)
    throw new Refusal(t('meetings.errors.deadlinePassed'), {
      field: 'rsvpDeadline',
    });
}
