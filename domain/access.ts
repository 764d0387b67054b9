import type { SignInLimit } from './account/records';
import type { Paper } from './documents/records';
import type { Meeting } from './meetings/records';
import type { Membership } from './people/records';

export const EVERY_MEMBER = 'all';
export const EVERY_LEADER = 'leaders';
export const userGrant = (userId: string): string => `u:${userId}`;
export const committeeGrant = (committeeId: string): string =>
  `c:${committeeId}`;

/** A query has at most 30 alternatives: two statuses by 15 grants, two of which are not seats. */
export const MAX_SEATS_PER_PERSON = 13;

export type Viewer = Pick<Membership, 'userId' | 'role' | 'status' | 'grants'>;

export interface Restricted {
  audience: string[];
  recusedUserIds?: string[];
}

export function grantsOf({
  userId,
  role,
  status,
  committeeIds,
}: Pick<Membership, 'userId' | 'role' | 'status' | 'committeeIds'>): string[] {
  if (status !== 'active') return [];
  return [
    role === 'leader' ? EVERY_LEADER : EVERY_MEMBER,
    userGrant(userId),
    ...committeeIds.map(committeeGrant),
  ];
}

export function paperAudience(
  paper: Pick<
    Paper,
    | 'accessCommitteeIds'
    | 'visibleToLeaders'
    | 'withdrawn'
    | 'heldForDraft'
    | 'minutesAccess'
  >,
  presenterIds: string[],
): string[] {
  if (paper.withdrawn || paper.heldForDraft) return [];
  if (paper.minutesAccess) return paper.minutesAccess.audience;
  if (paper.accessCommitteeIds.length > 0)
    return paper.accessCommitteeIds.map(committeeGrant);
  return [
    EVERY_MEMBER,
    ...(paper.visibleToLeaders ? [EVERY_LEADER] : []),
    ...new Set(presenterIds.map(userGrant)),
  ];
}

/** A committee, or the whole board when there is none. */
export const bodyAudience = (committeeId: string | null): string[] =>
  committeeId ? [committeeGrant(committeeId)] : [EVERY_MEMBER, EVERY_LEADER];

export function meetingAudience({
  status,
  committeeId,
  guestUserIds,
  publishedAt,
}: Pick<
  Meeting,
  'status' | 'committeeId' | 'guestUserIds' | 'publishedAt'
>): string[] {
  // A draft that is cancelled was never published, and stays hidden.
  if (status === 'draft' || publishedAt === null) return [];
  return [
    ...bodyAudience(committeeId),
    ...(committeeId ? guestUserIds.map(userGrant) : []),
  ];
}

/** Whether the person may know that the record exists, and read its title. */
export function canSee(viewer: Viewer, record: Restricted): boolean {
  return (
    viewer.status === 'active' &&
    (viewer.role === 'admin' ||
      record.audience.some(entry => viewer.grants.includes(entry)))
  );
}

/** Whether the person may read its contents too, which a recusal forbids. */
export function canOpen(viewer: Viewer, record: Restricted): boolean {
  return (
    canSee(viewer, record) &&
    (viewer.role === 'admin' || !record.recusedUserIds?.includes(viewer.userId))
  );
}

/** Whether a change to a record may have shut anyone out. */
export function isNarrower(after: Restricted, before: Restricted): boolean {
  return (
    before.audience.some(entry => !after.audience.includes(entry)) ||
    (after.recusedUserIds ?? []).some(
      id => !before.recusedUserIds?.includes(id),
    )
  );
}

/** Whether a change to a membership may have hidden anything from that person. */
export function seesLess(after: Viewer, before: Viewer): boolean {
  return (
    (before.role === 'admin' && after.role !== 'admin') ||
    before.grants.some(grant => !after.grants.includes(grant))
  );
}

/** `authTime` is the token's `auth_time`, in seconds. */
export function isSignInValid(limit: SignInLimit, authTime: number): boolean {
  return authTime >= limit.signInsValidFrom || authTime === limit.keptSignIn;
}
