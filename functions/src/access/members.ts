import { canOpen, type Restricted } from '@domain/access';
import { membershipId } from '@domain/ids';
import type { Membership } from '@domain/people/records';
import { notFound, type Reader } from '../core/Reader';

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

export async function administratorIds(
  reader: Reader,
  boardId: string,
): Promise<string[]> {
  return (await activeMembers(reader, boardId))
    .filter(({ role }) => role === 'admin')
    .map(({ userId }) => userId);
}

/** Null for someone who has left the board, or was never on it. */
export async function activeMember(
  reader: Reader,
  boardId: string,
  userId: string,
): Promise<Membership | null> {
  const membership = await reader.get(
    'memberships',
    membershipId(boardId, userId),
  );
  return membership?.status === 'active' ? membership : null;
}

/** For a person whom the caller names, who may have left or be on another board. */
export async function requireActiveMember(
  reader: Reader,
  boardId: string,
  userId: string,
): Promise<Membership> {
  const membership = await activeMember(reader, boardId, userId);
  if (!membership) throw notFound();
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
