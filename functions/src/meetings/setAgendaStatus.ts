import { ITEM_STATUSES_WHILE, withItemStatus } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { meetingStatusAt } from '@domain/meetings/status';
import { boardAction } from '../core/action';
import { onAgendaItem, requireOpenAgenda, storeChangedItems } from './agenda';
import { wrongState } from './meetingRules';

export const setAgendaStatus = boardAction(contracts.setAgendaStatus, {
  ...onAgendaItem,
  async run({ work, target: { meeting, items, item }, input: { status } }) {
    if (
      !ITEM_STATUSES_WHILE[meetingStatusAt(meeting, work.now)].includes(status)
    )
      throw wrongState(meeting, work.now);
    await requireOpenAgenda(work, meeting);
    storeChangedItems(
      work,
      items,
      withItemStatus(items, item.id, status, work.now),
    );
  },
});
