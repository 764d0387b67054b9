import { newId } from '@domain/ids';
import * as contracts from '@domain/meetings/contracts';
import { boardAction, namedBoard } from '../core/action';
import { agendaOf, copyItems } from './agenda';
import { checkDetails } from './checkDetails';
import { publish } from './publishMeeting';

export const createMeeting = boardAction(contracts.createMeeting, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.title,
  async run({ work, boardId, caller, input }) {
    const draft = work.set('meetings', {
      ...(await checkDetails(work, boardId, input)),
      id: newId(),
      boardId,
      status: 'draft',
      publishedAt: null,
      startedAt: null,
      audience: [],
      calendarSequence: 0,
      remindAt: null,
    });
    if (input.copyAgendaFrom) {
      const earlier = await work.requireOnBoard(
        'meetings',
        input.copyAgendaFrom,
        boardId,
      );
      await copyItems(work, draft, await agendaOf(work, earlier.id));
    }
    if (input.publish) await publish(work, caller, draft);
    return { meetingId: draft.id };
  },
});
