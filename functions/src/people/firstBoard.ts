import { newBoardId } from '@domain/ids';
import type { Board } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { administratorIds } from '../access/members';
import { transact } from '../core/Work';
import { dropInvitation, sendInvitation } from './invitations';

/**
 * Invites an administrator to a new board, or to one that has lost its last. Until
 * they have joined, doing it again replaces the invitation, which mends a mistyped address.
 */
export function createFirstBoard(
  board: Pick<Board, 'name' | 'companyName' | 'timeZone'>,
  email: string,
): Promise<'created' | 'recovered'> {
  return transact(async work => {
    const [earlier] = await work.list('boards', {
      where: [
        ['name', '==', board.name],
        ['companyName', '==', board.companyName],
      ],
    });
    const boardId = earlier?.id ?? newBoardId();
    if ((await administratorIds(work, boardId)).length > 0)
      throw new Refusal(t('people.command.exists', board));
    const ofBoard = ['boardId', '==', boardId] as const;
    const replaced = await work.list('invitations', {
      where: [ofBoard, ['role', '==', 'admin']],
    });
    for (const { id } of replaced) dropInvitation(work, id);

    const isInUse = await work.has('memberships', ofBoard);
    if (!isInUse)
      work.set('boards', {
        ...board,
        id: boardId,
        watermark: true,
        quorum: null,
      });
    sendInvitation(work, {
      boardId,
      email,
      fullName: null,
      role: 'admin',
      title: '',
    });
    return isInUse ? 'recovered' : 'created';
  });
}
