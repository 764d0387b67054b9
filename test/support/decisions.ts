import { database, transact, type Person, type TestBoard } from './world';
import type { Choice, Decision, Presence } from '@domain/decisions/records';
import { DAY, toWallTime } from '@domain/time';
import { castVote } from '../../functions/src/decisions/castVote';
import { closeVote } from '../../functions/src/decisions/closeVote';
import { declareConflict } from '../../functions/src/decisions/declareConflict';
import { openVote } from '../../functions/src/decisions/openVote';
import { saveInterest } from '../../functions/src/decisions/saveInterest';
import { saveResolution } from '../../functions/src/decisions/saveResolution';
import { takeRollCall } from '../../functions/src/decisions/takeRollCall';

export const markPresence = (
  board: TestBoard,
  meetingId: string,
  people: Person[],
  presence: Presence = 'present',
) =>
  takeRollCall.perform(board.admin.identity, {
    meetingId,
    presence: Object.fromEntries(people.map(({ id }) => [id, presence])),
  });

/** A written resolution, unless the fields name an `agendaItemId`. */
export const resolutionInput = (board: TestBoard, fields = {}) => ({
  boardId: board.boardId,
  title: 'Renew the bank facility',
  text: 'That the facility be renewed for three years.',
  deadline: toWallTime(Date.now() + 7 * DAY, 'UTC').replace(/T.*/, 'T12:00'),
  ...fields,
});

export async function draftResolution(board: TestBoard, fields = {}) {
  const { resolutionId } = await saveResolution.perform(
    board.admin.identity,
    resolutionInput(board, fields),
  );
  return resolutionId;
}

/** On an agenda item, the meeting must be in progress and its roll call taken. */
export async function openResolution(board: TestBoard, fields = {}) {
  const resolutionId = await draftResolution(board, fields);
  await openVote.perform(board.admin.identity, { resolutionId });
  return resolutionId;
}

export const vote = (person: Person, resolutionId: string, choice: Choice) =>
  castVote.perform(person.identity, { resolutionId, choice });

export async function closeResolution(board: TestBoard, resolutionId: string) {
  await closeVote.perform(board.admin.identity, { resolutionId });
  return (await database.require('resolutions', resolutionId)) as Decision;
}

/** The administrator records it, so it also works while the meeting is a draft. */
export const recuse = (
  board: TestBoard,
  person: Person,
  subjectId: string,
  subjectType: 'agendaItem' | 'resolution' = 'agendaItem',
) =>
  declareConflict.perform(board.admin.identity, {
    subjectType,
    subjectId,
    userId: person.id,
    nature: 'Holds shares in the supplier',
  });

export async function addInterest(board: TestBoard, person: Person) {
  const { interestId } = await saveInterest.perform(person.identity, {
    boardId: board.boardId,
    organisation: 'Birch Supplies Ltd',
    nature: 'Shareholder',
  });
  return interestId;
}

export async function passDeadline(resolutionId: string) {
  const deadline = Date.now() - 1000;
  await transact(async work =>
    work.set('resolutions', {
      ...(await work.require('resolutions', resolutionId)),
      deadline,
    }),
  );
  return deadline;
}

/** Each person's choice by user id; null for a vote that is awaited. */
export async function votesBy(resolutionId: string) {
  const votes = await database.list('votes', {
    where: [['resolutionId', '==', resolutionId]],
  });
  return Object.fromEntries(
    votes.map(({ userId, choice }) => [userId, choice]),
  );
}

/** What a person's inbox says about decisions on a resolution or meeting. */
export async function noticesOf(person: Person, linkId: string) {
  const notices = await database.list('notifications', {
    where: [['linkId', '==', linkId]],
  });
  return notices
    .filter(
      ({ userId, topic }) => userId === person.id && topic === 'decisions',
    )
    .map(({ title, body }) => `${title}. ${body}`);
}
