export type MeetingsRoutes = {
  Meeting: { meetingId: string };
  MeetingEditor: { meetingId?: string };
  Agenda: { meetingId: string };
  AgendaItem: { meetingId: string; agendaItemId: string };
};
