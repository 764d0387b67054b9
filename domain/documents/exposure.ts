import type { Membership } from '../people/records';
import type { PaperAccess } from './records';

/** Whether the change lets in anyone who was kept out. */
export function widensAccess(
  before: PaperAccess,
  after: PaperAccess,
  members: Pick<Membership, 'role' | 'committeeIds'>[],
): boolean {
  const [was, now] = [before.accessCommitteeIds, after.accessCommitteeIds];
  if (was.length > 0)
    return now.length === 0 || now.some(id => !was.includes(id));
  if (before.visibleToLeaders) return false;
  if (now.length === 0) return after.visibleToLeaders;
  // Narrowing to a committee still lets in the leaders who sit on it.
  return members.some(
    ({ role, committeeIds }) =>
      role === 'leader' && committeeIds.some(id => now.includes(id)),
  );
}
