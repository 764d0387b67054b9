export type ActionItemsRoutes = {
  ActionItem: { actionItemId: string };
  ActionItemEditor: {
    actionItemId?: string;
    meetingId?: string;
    agendaItemId?: string;
  };
};
