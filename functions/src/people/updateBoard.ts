import { updateBoard } from '@domain/people/contracts';
import { boardAction, namedBoard } from '../core/action';

export const updateBoardAction = boardAction(updateBoard, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.board.name,
  run({ work, boardId, input }) {
    work.set('boards', { ...input.board, id: boardId });
  },
});
