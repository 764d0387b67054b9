import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabStrip } from '@components/common/TabStrip';
import { useTabBadges } from '@hooks/useNotifications';
import { MoreScreen } from '@screens/account/MoreScreen';
import { ActionItemsScreen } from '@screens/actionItems/ActionItemsScreen';
import { DocumentsScreen } from '@screens/documents/DocumentsScreen';
import { HomeScreen } from '@screens/home/HomeScreen';
import { MeetingsScreen } from '@screens/meetings/MeetingsScreen';
import type { TabRoutes } from '@typings/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Home: House,
  Meetings: CalendarDays,
  Documents: FolderOpen,
  ActionItems: ListChecks,
  More: Menu,
};

function BoardTabStrip({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const badges = useTabBadges();
  const tabs = (state.routeNames as (keyof TabRoutes)[]).map((name, index) => ({
    label: t(`common.tabs.${name}`),
    icon: ICONS[name],
    active: index === state.index,
    unread: badges[name] ?? 0,
    onPress: () => navigation.navigate(name),
  }));
  return <TabStrip tabs={tabs} />;
}

const renderStrip = (props: BottomTabBarProps): ReactElement => (
  <BoardTabStrip {...props} />
);

export function BoardTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderStrip} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Meetings" component={MeetingsScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="ActionItems" component={ActionItemsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
