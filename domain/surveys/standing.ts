import { committeeGrant, EVERY_LEADER, EVERY_MEMBER } from '../access';
import type { Membership } from '../people/records';
import type { Instant } from '../time';
import type { Survey } from './records';

export const ASK_DIRECTORS = 'directors';
export const ASK_EVERYONE = 'everyone';

/** A survey closes by the clock, before the sweep stores that it has. */
export function surveyStatusAt(
  survey: Pick<Survey, 'status' | 'closesAt'>,
  now: Instant,
): Survey['status'] {
  return survey.status === 'open' && now >= survey.closesAt
    ? 'closed'
    : survey.status;
}

export function surveyAudience({ asked }: Pick<Survey, 'asked'>): string[] {
  if (asked === ASK_EVERYONE) return [EVERY_MEMBER, EVERY_LEADER];
  return [asked === ASK_DIRECTORS ? EVERY_MEMBER : committeeGrant(asked)];
}

export function isAsked(
  { asked }: Pick<Survey, 'asked'>,
  member: Membership,
): boolean {
  if (asked === ASK_DIRECTORS) return member.role === 'member' || member.votes;
  return asked === ASK_EVERYONE || member.committeeIds.includes(asked);
}
