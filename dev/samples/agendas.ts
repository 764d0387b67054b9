import { addAgendaItem } from '../../functions/src/meetings/addAgendaItem';
import { setAgendaStatus } from '../../functions/src/meetings/setAgendaStatus';
import { as, titled, TITLES, type PersonId } from './cast';
import { DRAFT_MEETING, OLDER_MEETING, secretaryOf } from './meetings';

type SampleItem = [
  title: string,
  presenter: PersonId,
  minutes: number,
  paper?: string,
];

const DEFERRED_ITEM = 'Cyber resilience review';

const AGENDAS: Record<string, SampleItem[]> = {
  [OLDER_MEETING]: [
    ['Annual report and accounts', 'tomas', 60],
    ['Final dividend', 'alasdair', 30],
  ],
  [TITLES.lastMeeting]: [
    ['Welcome and declarations of interest', 'alasdair', 10],
    ['Half-year results', 'tomas', 50, 'Half-year results'],
    ['Safety performance', 'hugh', 35],
    [DEFERRED_ITEM, 'wei', 20],
  ],
  [TITLES.nextMeeting]: [
    ['Welcome and declarations of interest', 'alasdair', 5],
    ['Minutes and matters arising', 'eleanor', 10],
    ['Chief Executive’s report', 'hugh', 30, TITLES.chiefExecutiveReport],
    ['Budget and capital plan', 'tomas', 45, TITLES.budget],
    ['North Quay investment', 'hugh', 45, TITLES.quayCase],
    ['Any other business', 'alasdair', 10],
  ],
  [TITLES.auditMeeting]: [
    ['Internal audit findings', 'priya', 35, TITLES.auditFindings],
    ['Year-end timetable', 'tomas', 25],
    ['External auditor’s plan and fees', 'wei', 25],
  ],
  [DRAFT_MEETING]: [
    ['Trade outlook for the next ten years', 'hugh', 90],
    ['Offshore wind: where we compete', 'ines', 120],
  ],
  [TITLES.trusteesMeeting]: [
    ['Chair’s welcome', 'calvin', 10],
    ['Grants programme', 'sunita', 45, TITLES.grantsReport],
    ['Treasurer’s report', 'miriam', 30, 'Treasurer’s report'],
  ],
};

async function writeAgenda(
  meetingTitle: string,
  items: SampleItem[],
): Promise<void> {
  const {
    id: meetingId,
    boardId,
    status,
  } = await titled('meetings', meetingTitle);
  const secretary = as(secretaryOf(boardId));
  for (const [title, presenterUserId, minutes, paper] of items) {
    const { agendaItemId } = await addAgendaItem.perform(secretary, {
      meetingId,
      title,
      presenterUserId,
      minutes,
      documentIds: paper ? [(await titled('documents', paper)).id] : [],
    });
    if (status === 'completed')
      await setAgendaStatus.perform(secretary, {
        meetingId,
        agendaItemId,
        status: title === DEFERRED_ITEM ? 'deferred' : 'done',
      });
  }
}

export async function sampleAgendas(): Promise<void> {
  for (const [meetingTitle, items] of Object.entries(AGENDAS))
    await writeAgenda(meetingTitle, items);
}
