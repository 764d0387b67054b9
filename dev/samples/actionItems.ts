import type { ActionItemStatus } from '@domain/actionItems/records';
import { addDays, dayIn } from '@domain/time';
import { createActionItemAction } from '../../functions/src/actionItems/createActionItem';
import { setActionItemStatusAction } from '../../functions/src/actionItems/setActionItemStatus';
import { database } from '../../functions/src/core/Reader';
import { agendaOf } from '../../functions/src/meetings/agenda';
import { as, BRIGHTWATER, HALDEN, titled, TITLES, type PersonId } from './cast';
import { secretaryOf } from './meetings';

interface SampleItem {
  title: string;
  details?: string;
  owner: PersonId;
  dueInDays: number;
  /** The position of the last meeting's agenda item that raised it. */
  raisedUnder?: number;
  status?: ActionItemStatus;
  board?: typeof HALDEN;
}

const ITEMS: SampleItem[] = [
  {
    title: 'Review the crane incident report with the harbour master',
    details:
      'Confirm that the three recommendations are in place at both terminals, and report back to the board.',
    owner: 'marcus',
    dueInDays: -1,
    raisedUnder: 3,
  },
  {
    title: 'Circulate the revised cash-flow forecast',
    owner: 'tomas',
    dueInDays: 1,
    raisedUnder: 2,
    status: 'in_progress',
  },
  {
    title: 'Meet the lenders about covenant headroom',
    owner: 'priya',
    dueInDays: 6,
    raisedUnder: 2,
  },
  {
    title: 'Send comments on the draft pay policy',
    owner: 'marcus',
    dueInDays: 9,
  },
  {
    title: 'Propose next year’s board calendar',
    owner: 'eleanor',
    dueInDays: 21,
  },
  {
    title: 'Add near-miss figures to the monthly report',
    owner: 'hugh',
    dueInDays: -20,
    raisedUnder: 3,
    status: 'done',
  },
  {
    title: 'Visit the Eastside clinic before the grants review',
    owner: 'eleanor',
    dueInDays: 8,
    board: BRIGHTWATER,
  },
  {
    title: 'Draft the reserves policy',
    owner: 'miriam',
    dueInDays: 11,
    board: BRIGHTWATER,
  },
];

export async function sampleActionItems(): Promise<void> {
  const meeting = await titled('meetings', TITLES.lastMeeting);
  const agenda = await agendaOf(database, meeting.id);

  async function assign({
    title,
    details,
    owner,
    dueInDays,
    raisedUnder,
    status,
    board = HALDEN,
  }: SampleItem): Promise<void> {
    const secretary = as(secretaryOf(board.id));
    const source = agenda.find(({ position }) => position === raisedUnder);
    const { actionItemId } = await createActionItemAction.perform(secretary, {
      boardId: board.id,
      item: {
        title,
        details,
        ownerUserId: owner,
        dueDate: addDays(dayIn(Date.now(), board.timeZone), dueInDays),
        meetingId: source?.meetingId,
        agendaItemId: source?.id,
      },
    });
    if (status)
      await setActionItemStatusAction.perform(secretary, {
        actionItemId,
        status,
      });
  }

  await Promise.all(ITEMS.map(assign));
}
