import type { Area } from '../core/area';
import { createActionItemAction } from './createActionItem';
import { editActionItemAction } from './editActionItem';
import { remindOwners } from './remindOwners';
import { setActionItemStatusAction } from './setActionItemStatus';

export const actionItemsArea: Area = {
  actions: [
    createActionItemAction,
    editActionItemAction,
    setActionItemStatusAction,
  ],
  sweeps: [remindOwners],
};
