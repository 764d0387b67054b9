import { createActionItem } from '@domain/actionItems/contracts';
import { boardAction, namedBoard } from '../core/action';
import { storeActionItem } from './storeActionItem';

export const createActionItemAction = boardAction(createActionItem, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => ({
    title: input.item.title,
    aboutUserId: input.item.ownerUserId,
  }),
  async run({ work, caller, input }) {
    const { id } = await storeActionItem(work, caller, input.item);
    return { actionItemId: id };
  },
});
