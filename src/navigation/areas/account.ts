import { AuditLogScreen } from '@screens/account/AuditLogScreen';
import { DeletionScreen } from '@screens/account/DeletionScreen';
import { NotificationChoicesScreen } from '@screens/account/NotificationChoicesScreen';
import { NotificationsScreen } from '@screens/account/NotificationsScreen';
import { ProfileScreen } from '@screens/account/ProfileScreen';
import { SettingsScreen } from '@screens/account/SettingsScreen';
import type { AccountRoutes } from '@typings/routes/account';
import type { ScreenTable } from '../screenTable';

export const accountScreens: ScreenTable<AccountRoutes> = {
  Notifications: { component: NotificationsScreen },
  Settings: { component: SettingsScreen, withoutBoard: true },
  Profile: { component: ProfileScreen, withoutBoard: true },
  NotificationChoices: {
    component: NotificationChoicesScreen,
    withoutBoard: true,
  },
  Deletion: { component: DeletionScreen, withoutBoard: true },
  AuditLog: { component: AuditLogScreen },
};
