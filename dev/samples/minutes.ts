import { CLOSING, type Minutes } from '@domain/minutes/records';
import { database } from '../../functions/src/core/Reader';
import { agendaOf } from '../../functions/src/meetings/agenda';
import { writeMinutes } from '../fixtures/minutes';
import { as, titled, TITLES } from './cast';
import { OLDER_MEETING } from './meetings';

async function minute(
  title: string,
  status: Minutes['status'],
  itemTexts: string[],
  closing: string,
): Promise<void> {
  const { id } = await titled('meetings', title);
  const agenda = await agendaOf(database, id);
  await writeMinutes(as('eleanor'), id, status, {
    ...Object.fromEntries(
      itemTexts.map((text, index) => [agenda[index].id, text]),
    ),
    [CLOSING]: closing,
  });
}

export async function sampleMinutes(): Promise<void> {
  await minute(
    OLDER_MEETING,
    'approved',
    [
      'The Chief Financial Officer took the board through the audited accounts. The auditor’s opinion was unqualified.\n\nThe Audit Committee had reviewed the going concern statement and recommended it. Directors asked that the strategic report say more about dredging costs.',
      'The board considered distributable reserves and the cash needed for the capital plan, and was satisfied that the proposed dividend was covered.',
    ],
    'There being no other business, the Chair closed the meeting at 12:20.',
  );
  await minute(
    TITLES.lastMeeting,
    'circulated',
    [
      'The Chair welcomed those present. The register of interests was noted.',
      'Revenue was ahead of budget on stronger container volumes, while energy costs held back the margin. Directors asked how a mild winter would affect bulk cargo, and what headroom remained under the bank covenants.',
      'The board discussed the crane incident at the South Terminal, in which nobody was hurt. It agreed that near misses should be reported to it every month.',
    ],
    'The Chair closed the meeting at 12:55.',
  );
}
