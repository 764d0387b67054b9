import { canOpen, canSee, type Restricted } from '@domain/access';
import { membershipId } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { retractNotices } from '../core/notify';
import { notFound, type Reader } from '../core/Reader';
import type { Work } from '../core/Work';

type BoardRecord = Restricted & { boardId: string };

export function activeMembers(
  reader: Reader,
  boardId: string,
): Promise<Membership[]> {
  return reader.list('memberships', {
    where: [
      ['boardId', '==', boardId],
      ['status', '==', 'active'],
    ],
  });
}

/** For a person whom the caller names, who may have left or be on another board. */
export async function requireActiveMember(
  reader: Reader,
  boardId: string,
  userId: string,
): Promise<Membership> {
  const membership = await reader.require(
    'memberships',
    membershipId(boardId, userId),
  );
  if (membership.status !== 'active') throw notFound();
  return membership;
}

export async function membersWhoCanOpen(
  reader: Reader,
  record: BoardRecord,
): Promise<Membership[]> {
  return (await activeMembers(reader, record.boardId)).filter(member =>
    canOpen(member, record),
  );
}

/** Call it when a record's audience narrows: a hidden title may not linger in an inbox. */
export function retractHiddenNotices(
  work: Work,
  record: BoardRecord & { id: string },
): Promise<void> {
  return retractNotices(work, record.id, async userId => {
    const membership = await work.get(
      'memberships',
      membershipId(record.boardId, userId),
    );
    return membership !== null && canSee(membership, record);
  });
}
