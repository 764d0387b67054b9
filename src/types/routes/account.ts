export type AccountRoutes = {
  Notifications: undefined;
  Settings: undefined;
  AuditLog: undefined;
};
