import { z } from 'zod';
import { contract } from '../contract';
import {
  idList,
  recordId,
  requiredText,
  TEXT_LIMITS,
  wholeNumber,
} from '../fields';
import { AGENDA_LIMITS } from './agenda';
import { meetingDetails } from './details';
import { AGENDA_STATUSES, RSVPS } from './records';

const ofMeeting = z.object({ meetingId: recordId });
const ofItem = ofMeeting.extend({ agendaItemId: recordId });

export const createMeeting = contract(
  'meetings.createMeeting',
  meetingDetails.safeExtend({
    boardId: recordId,
    /** False keeps it a draft. */
    publish: z.boolean(),
    copyAgendaFrom: recordId.optional(),
  }),
).returning<{ meetingId: string }>();

export const editMeeting = contract(
  'meetings.editMeeting',
  meetingDetails.safeExtend({
    meetingId: recordId,
    /** Clears every answer, for a meeting that has moved. */
    askAgain: z.boolean().default(false),
  }),
);

export const publishMeeting = contract('meetings.publishMeeting', ofMeeting);
export const startMeeting = contract('meetings.startMeeting', ofMeeting);
export const endMeeting = contract('meetings.endMeeting', ofMeeting);
export const cancelMeeting = contract('meetings.cancelMeeting', ofMeeting);

export const setRsvp = contract(
  'meetings.setRsvp',
  ofMeeting.extend({ userId: recordId, rsvp: z.enum(RSVPS) }),
);

export const remindAttendees = contract('meetings.remindAttendees', ofMeeting);

export const agendaItemDetails = z.object({
  title: requiredText(TEXT_LIMITS.title),
  presenterUserId: recordId.nullable().default(null),
  minutes: wholeNumber(1, AGENDA_LIMITS.minutes),
  documentIds: idList(AGENDA_LIMITS.papers).default([]),
});

export const addAgendaItem = contract(
  'meetings.addAgendaItem',
  ofMeeting.extend(agendaItemDetails.shape),
).returning<{ agendaItemId: string }>();

export const editAgendaItem = contract(
  'meetings.editAgendaItem',
  ofItem.extend(agendaItemDetails.shape),
);

export const deleteAgendaItem = contract('meetings.deleteAgendaItem', ofItem);

export const moveAgendaItem = contract(
  'meetings.moveAgendaItem',
  ofItem.extend({ position: wholeNumber(1, AGENDA_LIMITS.items) }),
);

export const setAgendaStatus = contract(
  'meetings.setAgendaStatus',
  ofItem.extend({ status: z.enum(AGENDA_STATUSES) }),
);

export const carryAgendaItem = contract(
  'meetings.carryAgendaItem',
  ofMeeting.extend({ deferredItemId: recordId }),
);
