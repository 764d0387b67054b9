import { canSee } from '@domain/access';
import type { Resolution } from '@domain/decisions/records';
import { isVotingOpen, takesResolutions } from '@domain/decisions/voting';
import type { Meeting } from '@domain/meetings/records';
import type { Membership } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Instant } from '@domain/time';
import { notFound, type Reader } from '../core/Reader';

/** The target and audit note of every action on one resolution. */
export const onResolution = {
  target: (
    reader: Reader,
    { resolutionId }: { resolutionId: string },
  ): Promise<Resolution> => reader.require('resolutions', resolutionId),
  audit: ({ target }: { target: Resolution }): string => target.title,
};

export function requireVisible(
  caller: Membership,
  record: Meeting | Resolution,
): void {
  if (!canSee(caller, record)) throw notFound();
}

export function requireDraft({ status }: Resolution): void {
  if (status !== 'draft') throw new Refusal(t('decisions.errors.fixed'));
}

export function requireVotingOpen(resolution: Resolution, now: Instant): void {
  if (!isVotingOpen(resolution, now))
    throw new Refusal(t(`decisions.errors.notOpen.${resolution.status}`));
}

export function requireMeetingAhead(meeting: Meeting): void {
  if (!takesResolutions(meeting))
    throw new Refusal(t('decisions.errors.meetingOver'));
}

/** Approved minutes quote the roll call and the declarations, so they lock both. */
export async function requireMinutesUnapproved(
  reader: Reader,
  meetingId: string,
): Promise<void> {
  if ((await reader.get('minutes', meetingId))?.status === 'approved')
    throw new Refusal(t('decisions.errors.minutesApproved'));
}
