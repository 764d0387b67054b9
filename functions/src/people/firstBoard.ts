import { newBoardId } from '@domain/ids';
import type { Board } from '@domain/people/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { transact } from '../core/Work';
import { dropInvitation, sendInvitation } from './invitations';

/** Until someone has joined, doing it again replaces the invitation, which mends a mistyped address. */
export function createFirstBoard(
  board: Pick<Board, 'name' | 'companyName' | 'timeZone'>,
  email: string,
): Promise<void> {
  return transact(async work => {
    const [earlier] = await work.list('boards', {
      where: [
        ['name', '==', board.name],
        ['companyName', '==', board.companyName],
      ],
    });
    const boardId = earlier?.id ?? newBoardId();
    const ofBoard = { where: [['boardId', '==', boardId]] } as const;
    if ((await work.list('memberships', ofBoard)).length > 0)
      throw new Refusal(t('people.command.exists', board));
    for (const { id } of await work.list('invitations', ofBoard))
      dropInvitation(work, id);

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
  });
}
