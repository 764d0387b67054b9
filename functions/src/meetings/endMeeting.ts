import { currentItem, withItemStatus } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { agendaOf, storeChangedItems } from './agenda';
import { afterStep, onMeeting } from './meetingRules';
import { storeMeeting } from './storeMeeting';

export const endMeeting = boardAction(contracts.endMeeting, {
  ...onMeeting,
  async run({ work, target: before }) {
    await storeMeeting(work, {
      before,
      after: afterStep(before, 'end', work.now),
    });
    const items = await agendaOf(work, before.id);
    const current = currentItem(items);
    if (current)
      storeChangedItems(
        work,
        items,
        withItemStatus(items, current.id, 'done', work.now),
      );
  },
});
