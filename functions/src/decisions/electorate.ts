import { electorateOf } from '@domain/decisions/quorum';
import type { Electorate } from '@domain/decisions/records';
import { activeMembers } from '../access/members';
import type { Reader } from '../core/Reader';

export async function currentElectorate(
  reader: Reader,
  { boardId, committeeId }: { boardId: string; committeeId: string | null },
): Promise<Electorate> {
  return electorateOf(
    ...(await Promise.all([
      activeMembers(reader, boardId),
      reader.require('boards', boardId),
      committeeId ? reader.require('committees', committeeId) : null,
    ])),
  );
}
