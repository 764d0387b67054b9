import { editActionItem } from '@domain/actionItems/contracts';
import { boardAction } from '../core/action';
import { storeActionItem } from './storeActionItem';

export const editActionItemAction = boardAction(editActionItem, {
  allow: 'admin',
  target: (reader, { actionItemId }) =>
    reader.require('actionItems', actionItemId),
  audit: ({ input }) => ({
    title: input.item.title,
    aboutUserId: input.item.ownerUserId,
  }),
  async run({ work, caller, target, input }) {
    await storeActionItem(work, caller, input.item, target);
  },
});
