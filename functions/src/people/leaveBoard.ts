import { leaveBoard } from '@domain/people/contracts';
import { boardAction, namedBoard } from '../core/action';
import { requireAnotherAdministrator } from './lastAdministrator';
import { removeFromBoard } from './removal';

export const leaveBoardAction = boardAction(leaveBoard, {
  allow: 'anyMember',
  target: namedBoard,
  audit: () => '',
  async run({ work, caller }) {
    await requireAnotherAdministrator(work, caller);
    await removeFromBoard(work, caller);
  },
});
