import type { Quarter } from '../quarter';
import { database } from '../world';
import { inDays, meetingIn } from './dates';
import { decideInMeeting, type Item } from './decisions';

async function planMeeting(quarter: Quarter, documentId: string) {
  const { boardId, member, leader, byAdmin } = quarter;
  const { meetingId } = await byAdmin('meetings.createMeeting', {
    ...meetingIn(7),
    boardId,
    publish: false,
  });
  const details = {
    minutes: 20,
    presenterUserId: leader.id,
    documentIds: [documentId],
  };
  const items: Item[] = [];
  for (const title of ['Budget', 'Strategy', 'Other business']) {
    const input = { ...details, meetingId, title };
    const { agendaItemId } = await byAdmin('meetings.addAgendaItem', input);
    items.push({ meetingId, agendaItemId });
  }
  const [budget, strategy, other] = items;
  await byAdmin('meetings.publishMeeting', { meetingId });
  await byAdmin('meetings.editMeeting', { ...meetingIn(8), meetingId });
  await byAdmin('meetings.editAgendaItem', {
    ...details,
    ...budget,
    title: 'Next year’s budget',
  });
  await byAdmin('meetings.moveAgendaItem', { ...strategy, position: 1 });
  await byAdmin('meetings.deleteAgendaItem', other);
  await byAdmin('meetings.setRsvp', {
    meetingId,
    userId: member.id,
    rsvp: 'yes',
  });
  await byAdmin('meetings.remindAttendees', { meetingId });
  await byAdmin('documents.remindToRead', { meetingId, userIds: [member.id] });
  return { meetingId, budget, strategy };
}

async function assignAction(quarter: Quarter, source: Item) {
  const { boardId, member, auditor, byAdmin } = quarter;
  const item = {
    ...source,
    title: 'Circulate the forecast',
    details: 'With the downside case.',
    ownerUserId: auditor.id,
    dueDate: inDays(20),
  };
  const { actionItemId } = await byAdmin('meetings.createActionItem', {
    boardId,
    item,
  });
  await byAdmin('meetings.editActionItem', {
    actionItemId,
    item: { ...item, ownerUserId: member.id },
  });
  await byAdmin('meetings.setActionItemStatus', {
    actionItemId,
    status: 'in_progress',
  });
}

async function minute({ byAdmin }: Quarter, { meetingId, agendaItemId }: Item) {
  await byAdmin('decisions.startMinutes', { meetingId });
  await byAdmin('decisions.saveMinutesText', {
    meetingId,
    key: agendaItemId,
    text: 'The board discussed the budget.',
    baseRevision: 0,
  });
  await byAdmin('decisions.circulateMinutes', { meetingId });
  await byAdmin('decisions.checkMinutes', { meetingId });
  const { revision } = await database.require('minutes', meetingId);
  await byAdmin('decisions.approveMinutes', {
    meetingId,
    revision,
    unprintable: '',
  });
  const { documentIds } = await database.require('minutes', meetingId);
  await byAdmin('decisions.exportMinutes', {
    meetingId,
    documentId: documentIds[0],
  });
}

export async function holdMeeting(quarter: Quarter, documentId: string) {
  const { boardId, member, auditor, byAdmin } = quarter;
  const { meetingId, budget, strategy } = await planMeeting(
    quarter,
    documentId,
  );
  const next = {
    ...meetingIn(90),
    boardId,
    invitesEveryone: false,
    attendeeIds: [member.id, auditor.id],
    publish: false,
  };
  await byAdmin('meetings.startMeeting', { meetingId });
  await decideInMeeting(quarter, budget);
  await assignAction(quarter, budget);
  await byAdmin('meetings.setAgendaStatus', {
    ...strategy,
    status: 'deferred',
  });
  await byAdmin('meetings.endMeeting', { meetingId });
  await minute(quarter, budget);
  await byAdmin('meetings.carryAgendaItem', {
    ...(await byAdmin('meetings.createMeeting', next)),
    deferredItemId: strategy.agendaItemId,
  });
  await byAdmin('meetings.createMeeting', {
    ...next,
    ...meetingIn(180),
    copyAgendaFrom: meetingId,
  });
}
