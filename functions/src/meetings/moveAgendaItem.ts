import { withItemMoved } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { onAgendaItem, requireOpenAgenda, storeChangedItems } from './agenda';

export const moveAgendaItem = boardAction(contracts.moveAgendaItem, {
  ...onAgendaItem,
  async run({ work, target: { meeting, items, item }, input }) {
    await requireOpenAgenda(work, meeting);
    storeChangedItems(
      work,
      items,
      withItemMoved(items, item.id, input.position),
    );
  },
});
