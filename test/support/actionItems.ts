import type { z } from 'zod';
import type { actionItemFields } from '@domain/actionItems/contracts';
import { addDays, dayIn } from '@domain/time';
import { database, type TestBoard } from './world';
import { createActionItemAction } from '../../functions/src/actionItems/createActionItem';

export const daysFromToday = (count: number, zone = 'Europe/London') =>
  addDays(dayIn(Date.now(), zone), count);

/** By default it is the member's, has no meeting, and is due in a week. */
export async function newActionItem(
  { boardId, admin, member }: TestBoard,
  fields: Partial<z.input<typeof actionItemFields>> = {},
) {
  const { actionItemId } = await createActionItemAction.perform(
    admin.identity,
    {
      boardId,
      item: {
        title: 'Circulate the forecast',
        ownerUserId: member.id,
        dueDate: daysFromToday(7),
        details: null,
        meetingId: null,
        agendaItemId: null,
        ...fields,
      },
    },
  );
  return database.require('actionItems', actionItemId);
}
