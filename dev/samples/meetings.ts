import type { MeetingValues } from '@domain/meetings/details';
import type { Rsvp } from '@domain/meetings/records';
import { addDays, dayIn } from '@domain/time';
import { createMeeting } from '../../functions/src/meetings/createMeeting';
import { endMeeting } from '../../functions/src/meetings/endMeeting';
import { setRsvp } from '../../functions/src/meetings/setRsvp';
import {
  as,
  BRIGHTWATER,
  COMMITTEES,
  HALDEN,
  TITLES,
  type PersonId,
} from './cast';

export const OLDER_MEETING = 'Board meeting: annual results';
export const DRAFT_MEETING = 'Board strategy day';

const BOARDROOM = 'Boardroom, Harbour House, Halden';

interface SampleMeeting extends Partial<MeetingValues> {
  title: string;
  start: string;
  end: string;
  board?: typeof HALDEN;
  inDays: number;
  answerInDays?: number;
  answers?: Partial<Record<PersonId, Rsvp>>;
}

const MEETINGS: SampleMeeting[] = [
  {
    title: OLDER_MEETING,
    inDays: -145,
    start: '10:00',
    end: '12:30',
    location: BOARDROOM,
    answers: { alasdair: 'yes', marcus: 'yes', priya: 'yes' },
  },
  {
    title: TITLES.lastMeeting,
    inDays: -54,
    start: '10:00',
    end: '13:00',
    location: BOARDROOM,
    answers: {
      eleanor: 'yes',
      alasdair: 'yes',
      hugh: 'yes',
      marcus: 'yes',
      priya: 'yes',
      wei: 'yes',
      tomas: 'yes',
    },
  },
  {
    title: TITLES.nextMeeting,
    inDays: 2,
    answerInDays: 1,
    start: '10:00',
    end: '13:00',
    location: BOARDROOM,
    videoUrl: 'https://meet.halden.test/board',
    answers: {
      eleanor: 'yes',
      alasdair: 'yes',
      hugh: 'yes',
      priya: 'yes',
      wei: 'yes',
      tomas: 'yes',
      ines: 'maybe',
      dimitra: 'no',
    },
  },
  {
    title: TITLES.auditMeeting,
    committeeId: COMMITTEES.audit,
    guestUserIds: ['eleanor', 'tomas'],
    inDays: 12,
    answerInDays: 9,
    start: '14:00',
    end: '15:30',
    videoUrl: 'https://meet.halden.test/audit',
    answers: { eleanor: 'yes', wei: 'yes' },
  },
  {
    title: DRAFT_MEETING,
    inDays: 47,
    start: '09:30',
    end: '16:00',
    location: 'The Pilot House, Skerry Point',
  },
  {
    title: TITLES.trusteesMeeting,
    board: BRIGHTWATER,
    inDays: 12,
    answerInDays: 7,
    start: '09:30',
    end: '11:30',
    location: 'Brightwater Clinic, 40 Alder Street, New York',
    videoUrl: 'https://meet.brightwater.test/trustees',
    answers: { rosa: 'yes', calvin: 'yes', miriam: 'yes', rene: 'no' },
  },
];

export const secretaryOf = (boardId: string): PersonId =>
  boardId === HALDEN.id ? 'eleanor' : 'rosa';

async function hold({
  board = HALDEN,
  inDays,
  answerInDays,
  answers = {},
  ...details
}: SampleMeeting): Promise<void> {
  const secretary = as(secretaryOf(board.id));
  const at = (days: number, time: string): string =>
    `${addDays(dayIn(Date.now(), board.timeZone), days)}T${time}`;
  const { meetingId } = await createMeeting.perform(secretary, {
    location: null,
    videoUrl: null,
    ...details,
    boardId: board.id,
    timeZone: board.timeZone,
    start: at(inDays, details.start),
    end: at(inDays, details.end),
    rsvpDeadline: answerInDays ? at(answerInDays, '23:00') : null,
    publish: details.title !== DRAFT_MEETING,
  });
  await Promise.all(
    Object.entries(answers).map(([userId, rsvp]) =>
      setRsvp.perform(secretary, { meetingId, userId, rsvp }),
    ),
  );
  if (inDays < 0) await endMeeting.perform(secretary, { meetingId });
}

export async function sampleMeetings(): Promise<void> {
  await Promise.all(MEETINGS.map(hold));
}
