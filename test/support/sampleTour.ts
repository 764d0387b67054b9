import './stack';
import { COMMITTEES, HALDEN, titled, TITLES } from '../../dev/samples/cast';
import { database } from '../../functions/src/core/Reader';
import type { TourIds } from './tour';

async function firstId(collection, field: string, value: string) {
  const [record] = await database.list(collection, {
    where: [
      ['boardId', '==', HALDEN.id],
      [field, '==', value],
    ],
  });
  return record.id;
}

export async function sampleTourIds(): Promise<TourIds> {
  const budget = await titled('documents', TITLES.budget);
  return {
    meetingId: (await titled('meetings', TITLES.nextMeeting)).id,
    minutedMeetingId: (await titled('meetings', TITLES.lastMeeting)).id,
    agendaItemId: await firstId('agendaItems', 'title', TITLES.budget),
    documentId: budget.id,
    folderId: budget.folderId,
    actionItemId: await firstId('actionItems', 'ownerUserId', 'marcus'),
    resolutionId: await firstId('resolutions', 'status', 'open'),
    openSurveyId: await firstId('surveys', 'status', 'open'),
    closedSurveyId: await firstId('surveys', 'status', 'closed'),
    committeeId: COMMITTEES.audit,
    userId: 'alasdair',
  };
}
