import * as contracts from '@domain/meetings/contracts';
import { refreshPapers } from '../access/papers';
import { boardAction } from '../core/action';
import { announceLinked } from '../documents/announcePaper';
import { minutesFollow } from '../minutes/parts';
import { checkItemDetails, onAgendaItem, requireOpenAgenda } from './agenda';

export const editAgendaItem = boardAction(contracts.editAgendaItem, {
  ...onAgendaItem,
  async run({ work, boardId, caller, target: { meeting, item }, input }) {
    const { title, presenterUserId, minutes, documentIds } = input;
    await requireOpenAgenda(work, meeting);
    const papers = await checkItemDetails(work, boardId, {
      ...input,
      // Whoever presented at a past meeting stays on its agenda after leaving the board.
      presenterUserId:
        presenterUserId === item.presenterUserId ? null : presenterUserId,
    });
    await announceLinked(work, caller, meeting, papers);
    work.set('agendaItems', {
      ...item,
      title,
      presenterUserId,
      minutes,
      documentIds,
    });
    await refreshPapers(work, [...item.documentIds, ...documentIds]);
    await minutesFollow(work, [meeting.id]);
  },
});
