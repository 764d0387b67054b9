import { AgendaItemEditorScreen } from '@screens/meetings/agenda/AgendaItemEditorScreen';
import { AgendaItemScreen } from '@screens/meetings/agenda/AgendaItemScreen';
import { AgendaScreen } from '@screens/meetings/agenda/AgendaScreen';
import { MeetingEditorScreen } from '@screens/meetings/editor/MeetingEditorScreen';
import { MeetingScreen } from '@screens/meetings/MeetingScreen';
import { AttendeesScreen } from '@screens/meetings/rsvp/AttendeesScreen';
import type { MeetingsRoutes } from '@typings/routes/meetings';
import type { ScreenTable } from '../screenTable';

export const meetingsScreens: ScreenTable<MeetingsRoutes> = {
  Meeting: { component: MeetingScreen },
  MeetingEditor: { component: MeetingEditorScreen, rises: true },
  Attendees: { component: AttendeesScreen },
  Agenda: { component: AgendaScreen },
  AgendaItem: { component: AgendaItemScreen },
  AgendaItemEditor: { component: AgendaItemEditorScreen, rises: true },
};
