import { newBoardId } from '@domain/ids';
import { createBoard } from '@domain/people/contracts';
import { boardAction, namedBoard } from '../core/action';
import { admit } from './admission';

export const createBoardAction = boardAction(createBoard, {
  allow: 'admin',
  target: namedBoard,
  // It is logged on the new board: no board learns of another.
  audit: null,
  async run({ work, caller: { userId, title }, input }) {
    const { id: boardId } = work.set('boards', {
      ...input.board,
      id: newBoardId(),
    });
    await admit(work, createBoard.name, {
      boardId,
      userId,
      role: 'admin',
      title,
    });
    return { boardId };
  },
});
