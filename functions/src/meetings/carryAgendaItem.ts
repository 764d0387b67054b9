import { stillDeferred } from '@domain/meetings/agenda';
import * as contracts from '@domain/meetings/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { agendaOf, copyItems } from './agenda';
import { onMeeting } from './meetingRules';

/** Puts an item that another meeting deferred at the end of this one's agenda. */
export const carryAgendaItem = boardAction(contracts.carryAgendaItem, {
  ...onMeeting,
  async run({ work, boardId, target: meeting, input }) {
    const original = await work.requireOnBoard(
      'agendaItems',
      input.deferredItemId,
      boardId,
    );
    const waiting = stillDeferred([original], await agendaOf(work, meeting.id));
    if (waiting.length === 0 || original.meetingId === meeting.id)
      throw new Refusal(t('meetings.errors.notDeferred'));
    await copyItems(work, meeting, waiting);
  },
});
