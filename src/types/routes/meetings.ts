export type MeetingsRoutes = {
  Meeting: { meetingId: string };
  MeetingEditor: { meetingId?: string; duplicateOf?: string };
  Attendees: { meetingId: string };
  Agenda: { meetingId: string };
  AgendaItem: { meetingId: string; agendaItemId: string };
  AgendaItemEditor: { meetingId: string; agendaItemId?: string };
};
