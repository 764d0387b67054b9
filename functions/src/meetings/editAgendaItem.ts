import * as contracts from '@domain/meetings/contracts';
import { refreshPapers } from '../access/papers';
import { boardAction } from '../core/action';
import { checkItemDetails, onAgendaItem, requireOpenAgenda } from './agenda';

export const editAgendaItem = boardAction(contracts.editAgendaItem, {
  ...onAgendaItem,
  async run({ work, boardId, target: { meeting, item }, input }) {
    const { title, presenterUserId, minutes, documentIds } = input;
    await requireOpenAgenda(work, meeting);
    await checkItemDetails(work, boardId, {
      ...input,
      // Whoever presented at a past meeting stays on its agenda after leaving the board.
      presenterUserId:
        presenterUserId === item.presenterUserId ? null : presenterUserId,
    });
    work.set('agendaItems', {
      ...item,
      title,
      presenterUserId,
      minutes,
      documentIds,
    });
    await refreshPapers(work, [...item.documentIds, ...documentIds]);
  },
});
