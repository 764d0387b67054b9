import type { Decision } from '@domain/decisions/records';
import { isDecided } from '@domain/decisions/voting';
import type { Board } from '@domain/people/records';
import { t } from '@domain/text';
import { database } from '../core/Reader';

export interface RegisterEntry extends Decision {
  /** The board or committee that decided. */
  body: string;
  /** The meeting's title, or that it was decided in writing. */
  occasion: string;
  recusedNames: string;
}

export interface Register {
  board: Board;
  entries: RegisterEntry[];
}

/** Every decision of a board in the order of their numbers, with names in place of ids. */
export async function readRegister(boardId: string): Promise<Register> {
  const onBoard = { where: [['boardId', '==', boardId]] } as const;
  const [board, resolutions, meetings, committees, cards] = await Promise.all([
    database.require('boards', boardId),
    database.list('resolutions', onBoard),
    database.list('meetings', onBoard),
    database.list('committees', onBoard),
    database.list('directory', onBoard),
  ]);
  const names = new Map<string | null, string | null>([
    ...meetings.map(({ id, title }) => [id, title] as const),
    ...committees.map(({ id, name }) => [id, name] as const),
    ...cards.map(({ userId, fullName }) => [userId, fullName] as const),
  ]);
  const entries = resolutions
    .filter(isDecided)
    .sort((a, b) => a.number - b.number)
    .map(decision => ({
      ...decision,
      body: names.get(decision.committeeId) ?? board.name,
      occasion: names.get(decision.meetingId) ?? t('decisions.written'),
      recusedNames: decision.result.recusedIds
        .map(id => names.get(id) ?? t('common.formerMember'))
        .join(', '),
    }));
  return { board, entries };
}
