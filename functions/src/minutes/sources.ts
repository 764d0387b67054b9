import type { Meeting } from '@domain/meetings/records';
import { filingsOf, type Approval, type Filing } from '@domain/minutes/filings';
import type { Minutes } from '@domain/minutes/records';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import type { Reader } from '../core/Reader';
import { agendaOf } from '../meetings/agenda';

export async function unapprovedMinutes(
  reader: Reader,
  meeting: Meeting,
): Promise<Minutes> {
  const minutes = await reader.require('minutes', meeting.id);
  if (minutes.status === 'approved')
    throw new Refusal(t('minutes.errors.locked'));
  return minutes;
}

export async function filingsFor(
  reader: Reader,
  meeting: Meeting,
  approval: Approval,
): Promise<Filing[]> {
  const { id, boardId } = meeting;
  const ofMeeting = { where: [['meetingId', '==', id]] } as const;
  const [board, cards, agenda, rollCall, declarations, resolutions, parts] =
    await Promise.all([
      reader.require('boards', boardId),
      reader.list('directory', { where: [['boardId', '==', boardId]] }),
      agendaOf(reader, id),
      reader.get('rollCalls', id),
      reader.list('declarations', ofMeeting),
      reader.list('resolutions', ofMeeting),
      reader.list('minuteParts', ofMeeting),
    ]);
  return filingsOf(
    { meeting, cards, agenda, rollCall, declarations, resolutions, parts },
    board,
    approval,
  );
}
