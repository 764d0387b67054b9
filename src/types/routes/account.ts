export type AccountRoutes = {
  Notifications: undefined;
  Settings: undefined;
  Profile: undefined;
  NotificationChoices: undefined;
  Deletion: undefined;
  AuditLog: undefined;
};
