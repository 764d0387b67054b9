import type { Choice } from '@domain/decisions/records';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { addDays, dayIn, MINUTE } from '@domain/time';
import { database } from '../../functions/src/core/Reader';
import { eraseAll, transact } from '../../functions/src/core/Work';
import { castVote } from '../../functions/src/decisions/castVote';
import { closeVote } from '../../functions/src/decisions/closeVote';
import { declareConflict } from '../../functions/src/decisions/declareConflict';
import { openVote } from '../../functions/src/decisions/openVote';
import { saveInterest } from '../../functions/src/decisions/saveInterest';
import { saveResolution } from '../../functions/src/decisions/saveResolution';
import { takeRollCall } from '../../functions/src/decisions/takeRollCall';
import { agendaOf } from '../../functions/src/meetings/agenda';
import { as, HALDEN, titled, TITLES, type PersonId } from './cast';

const boardId = HALDEN.id;

const AT_THE_TABLE = ['alasdair', 'hugh', 'marcus', 'priya', 'wei', 'ines'];
const ALL_FOR = Object.fromEntries<Choice>(AT_THE_TABLE.map(id => [id, 'for']));

const DECIDED = [
  {
    item: 'Half-year results',
    minutesIn: 55,
    title: 'Interim dividend',
    text: 'That an interim dividend of 4.2 pence for each ordinary share be declared, and paid within 45 days to the members on the register today.',
    votes: ALL_FOR,
  },
  {
    item: 'Safety performance',
    minutesIn: 90,
    title: 'Early replacement of the straddle carriers',
    text: 'That the six oldest straddle carriers be replaced a year ahead of plan, at a cost of no more than £5.4 million.',
    votes: { ...ALL_FOR, ines: 'against', marcus: 'abstain' },
  },
] as const;

const INTERESTS: [PersonId, string, string, string][] = [
  [
    'wei',
    'Meridian Marine Engineering',
    'Non-executive director',
    '2021-03-01',
  ],
  [
    'marcus',
    'Northgate Logistics plc',
    'Holds 1.2% of the shares',
    '2019-09-16',
  ],
  ['marcus', 'Halden Maritime College', 'Governor, unpaid', '2023-01-09'],
  ['priya', 'Calder Mutual', 'Chairs its audit committee', '2020-06-01'],
  ['eleanor', 'Halden Lifeboat Trust', 'Trustee, unpaid', '2022-04-04'],
];

async function itemOf(meeting: Meeting, title: string): Promise<AgendaItem> {
  const agenda = await agendaOf(database, meeting.id);
  const found = agenda.find(item => item.title === title);
  if (!found) throw new Error(`The sample agenda has no "${title}"`);
  return found;
}

/** Votes need a meeting in progress, so the last one sits again and its decisions are dated back. */
async function replayLastMeeting(): Promise<void> {
  const secretary = as('eleanor');
  const meeting = await titled('meetings', TITLES.lastMeeting);
  await transact(work =>
    work.set('meetings', { ...meeting, status: 'in_progress' }),
  );
  await takeRollCall.perform(secretary, {
    meetingId: meeting.id,
    presence: {
      ...Object.fromEntries(
        [...AT_THE_TABLE, 'eleanor', 'tomas'].map(id => [id, 'present']),
      ),
      ines: 'remote',
      dimitra: 'apologies',
    },
  });
  for (const { item, minutesIn, votes, ...words } of DECIDED) {
    const { resolutionId } = await saveResolution.perform(secretary, {
      ...words,
      boardId,
      agendaItemId: (await itemOf(meeting, item)).id,
    });
    await openVote.perform(secretary, { resolutionId });
    await Promise.all(
      Object.entries(votes).map(([userId, choice]) =>
        castVote.perform(as(userId as PersonId), { resolutionId, choice }),
      ),
    );
    await closeVote.perform(secretary, { resolutionId });
    const closedAt = meeting.startAt + minutesIn * MINUTE;
    await transact(async work =>
      work.set('resolutions', {
        ...(await work.require('resolutions', resolutionId)),
        openedAt: closedAt - MINUTE,
        closedAt,
      }),
    );
    await eraseAll('notifications', {
      where: [['linkId', '==', resolutionId]],
    });
  }
  await transact(work => work.set('meetings', meeting));
}

async function circulateWrittenResolution(): Promise<void> {
  const { resolutionId } = await saveResolution.perform(as('eleanor'), {
    boardId,
    title: 'Renewal of the revolving credit facility',
    text: 'That the £40 million revolving credit facility be renewed for three years on the terms agreed with the lenders.\n\nThat any two directors, or one director and the Company Secretary, be authorised to sign the documents.',
    deadline: `${addDays(dayIn(Date.now(), HALDEN.timeZone), 5)}T17:00`,
  });
  await openVote.perform(as('eleanor'), { resolutionId });
  await Promise.all(
    (['alasdair', 'hugh', 'ines', 'wei', 'dimitra'] as const).map(voter =>
      castVote.perform(as(voter), { resolutionId, choice: 'for' }),
    ),
  );
}

async function prepareNextMeeting(): Promise<void> {
  const meeting = await titled('meetings', TITLES.nextMeeting);
  const { id } = await itemOf(meeting, 'North Quay investment');
  await saveResolution.perform(as('eleanor'), {
    boardId,
    agendaItemId: id,
    title: 'Approval of the North Quay investment',
    text: 'That the North Quay investment be approved as set out in the investment case, and that the Chief Executive be authorised to invite tenders.',
    threshold: 'twoThirds',
  });
  await declareConflict.perform(as('wei'), {
    subjectType: 'agendaItem',
    subjectId: id,
    userId: 'wei',
    nature:
      'A director of Meridian Marine Engineering, which is likely to bid.',
  });
}

async function registerInterests(): Promise<void> {
  for (const [person, organisation, nature, since] of INTERESTS)
    await saveInterest.perform(as(person), {
      boardId,
      organisation,
      nature,
      since,
    });
}

export async function sampleDecisions(): Promise<void> {
  await replayLastMeeting();
  await prepareNextMeeting().then(circulateWrittenResolution);
  await registerInterests();
}
