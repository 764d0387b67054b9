import * as contracts from '@domain/meetings/contracts';
import { boardAction } from '../core/action';
import { announceLinked } from '../documents/announcePaper';
import { appendItems, checkItemDetails } from './agenda';
import { onMeeting } from './meetingRules';

export const addAgendaItem = boardAction(contracts.addAgendaItem, {
  ...onMeeting,
  audit: ({ input }) => input.title,
  async run({ work, boardId, caller, target: meeting, input }) {
    const papers = await checkItemDetails(work, boardId, input);
    await announceLinked(work, caller, meeting, papers);
    const [item] = await appendItems(work, meeting, [input]);
    return { agendaItemId: item.id };
  },
});
