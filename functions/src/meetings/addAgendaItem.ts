import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { appendItems, checkItemDetails } from './agenda';
import { onMeeting } from './meetingRules';

export const addAgendaItem = boardAction(contracts.addAgendaItem, {
  ...onMeeting,
  audit: ({ input }) => input.title,
  async run({ work, boardId, target: meeting, input }) {
    await checkItemDetails(work, boardId, input);
    const [item] = await appendItems(work, meeting, [input]);
    return { agendaItemId: item.id };
  },
});
