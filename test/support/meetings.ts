import { database, transact, type Person, type TestBoard } from './world';
import { wallTimesOf } from '@domain/meetings/details';
import type {
  AgendaItem,
  AgendaStatus,
  Meeting,
  Rsvp,
} from '@domain/meetings/records';
import { addDays, dayIn, HOUR } from '@domain/time';
import { addAgendaItem as add } from '../../functions/src/meetings/addAgendaItem';
import { cancelMeeting as cancel } from '../../functions/src/meetings/cancelMeeting';
import { createMeeting } from '../../functions/src/meetings/createMeeting';
import { endMeeting as end } from '../../functions/src/meetings/endMeeting';
import { publishMeeting as publish } from '../../functions/src/meetings/publishMeeting';
import { setAgendaStatus as mark } from '../../functions/src/meetings/setAgendaStatus';
import { setRsvp as answer } from '../../functions/src/meetings/setRsvp';
import { startMeeting as start } from '../../functions/src/meetings/startMeeting';

const noonNextWeek = () =>
  Date.parse(`${addDays(dayIn(Date.now(), 'UTC'), 7)}T12:00Z`);

/** A published two-hour meeting of everyone, next week. Times are cut to the minute. */
export async function scheduleMeeting(
  board: TestBoard,
  {
    startAt = noonNextWeek(),
    endAt = startAt + 2 * HOUR,
    rsvpDeadline = null,
    timeZone = 'UTC',
    draft = false,
    ...details
  }: Partial<Meeting> & { draft?: boolean; copyAgendaFrom?: string } = {},
) {
  const { meetingId } = await createMeeting.perform(board.admin.identity, {
    boardId: board.boardId,
    title: 'Board meeting',
    location: null,
    videoUrl: null,
    publish: !draft,
    invitesEveryone: !details.attendeeIds,
    ...details,
    ...wallTimesOf({ startAt, endAt, rsvpDeadline, timeZone }),
  });
  return database.require('meetings', meetingId);
}

const step =
  (action: typeof start) => async (board: TestBoard, meeting: Meeting) => {
    await action.perform(board.admin.identity, { meetingId: meeting.id });
    return database.require('meetings', meeting.id);
  };

export const publishMeeting = step(publish);
export const startMeeting = step(start);
export const endMeeting = step(end);
export const cancelMeeting = step(cancel);

export const setRsvp = (
  board: TestBoard,
  meeting: Meeting,
  person: Person,
  rsvp: Rsvp,
) =>
  answer.perform(board.admin.identity, {
    meetingId: meeting.id,
    userId: person.id,
    rsvp,
  });

export async function addAgendaItem(
  board: TestBoard,
  meeting: Meeting,
  details: Partial<AgendaItem> = {},
) {
  const { agendaItemId } = await add.perform(board.admin.identity, {
    meetingId: meeting.id,
    title: 'Budget',
    minutes: 15,
    ...details,
  });
  return database.require('agendaItems', agendaItemId);
}

export const setAgendaStatus = (
  board: TestBoard,
  item: AgendaItem,
  status: AgendaStatus,
) =>
  mark.perform(board.admin.identity, {
    meetingId: item.meetingId,
    agendaItemId: item.id,
    status,
  });

/** Stands in for time passing: changes a meeting's stored times and tells nobody. */
export const ageMeeting = (
  meeting: Meeting,
  times: Partial<
    Pick<Meeting, 'startAt' | 'endAt' | 'rsvpDeadline' | 'remindAt'>
  >,
) =>
  transact(async work =>
    work.set('meetings', {
      ...(await work.require('meetings', meeting.id)),
      ...times,
    }),
  );
