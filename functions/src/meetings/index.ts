import type { Area } from '../core/area';
import { addAgendaItem } from './addAgendaItem';
import { cancelMeeting } from './cancelMeeting';
import { carryAgendaItem } from './carryAgendaItem';
import { createMeeting } from './createMeeting';
import { deleteAgendaItem } from './deleteAgendaItem';
import { editAgendaItem } from './editAgendaItem';
import { editMeeting } from './editMeeting';
import { endMeeting } from './endMeeting';
import { moveAgendaItem } from './moveAgendaItem';
import { publishMeeting } from './publishMeeting';
import { remindAttendees } from './remindAttendees';
import { setAgendaStatus } from './setAgendaStatus';
import { setRsvp } from './setRsvp';
import { startMeeting } from './startMeeting';
import { sendDueReminders, startDueMeetings } from './sweeps';

export const meetingsArea: Area = {
  actions: [
    createMeeting,
    editMeeting,
    publishMeeting,
    startMeeting,
    endMeeting,
    cancelMeeting,
    setRsvp,
    remindAttendees,
    addAgendaItem,
    editAgendaItem,
    deleteAgendaItem,
    moveAgendaItem,
    setAgendaStatus,
    carryAgendaItem,
  ],
  sweeps: [startDueMeetings, sendDueReminders],
};
