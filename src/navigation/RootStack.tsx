import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { NavyBackdrop } from '@components/common/NavyBackdrop';
import { MembershipContext, useLanding, useSession } from '@hooks/useSession';
import { NotificationWatcher } from '@screens/account/NotificationWatcher';
import { RefusedRsvpWatcher } from '@screens/meetings/rsvp/RefusedRsvpWatcher';
import { SavedCopiesWatcher } from '@screens/reader/SavedCopiesWatcher';
import { useColors } from '@theme/ThemeProvider';
import type { Routes } from '@typings/routes';
import { screens } from './areas';
import { BoardTabs } from './BoardTabs';
import { SignInStack } from './SignInStack';

const Root = createNativeStackNavigator<Routes>();

export function RootStack(): ReactElement {
  const colors = useColors();
  const { status, userId, memberships, activeBoardId } = useSession();
  const landing = useLanding();
  const membership =
    memberships?.find(({ boardId }) => boardId === activeBoardId) ?? null;
  if (status === 'starting') return <NavyBackdrop />;

  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  const offered = userId
    ? Object.entries(screens).filter(
        ([, screen]) => membership || screen.withoutBoard,
      )
    : [];
  const first = membership ? 'Tabs' : userId ? 'BoardSwitcher' : 'SignInFlow';

  return (
    <MembershipContext value={membership}>
      {/* A new key closes every screen of a board that was left or lost. */}
      <NavigationContainer
        key={`${userId}/${activeBoardId}`}
        theme={theme}
        documentTitle={{ enabled: false }}
        initialState={
          landing ? { routes: [{ name: first }, landing] } : undefined
        }
      >
        <Root.Navigator
          initialRouteName={first}
          screenOptions={{ headerShown: false }}
        >
          {!userId && <Root.Screen name="SignInFlow" component={SignInStack} />}
          {membership && <Root.Screen name="Tabs" component={BoardTabs} />}
          {offered.map(([name, { component, rises }]) => (
            <Root.Screen
              key={name}
              name={name as keyof Routes}
              component={component as ComponentType}
              options={{
                animation: rises ? 'slide_from_bottom' : 'slide_from_right',
              }}
            />
          ))}
        </Root.Navigator>
        {userId && <NotificationWatcher />}
        {userId && <RefusedRsvpWatcher />}
        {userId && <SavedCopiesWatcher />}
      </NavigationContainer>
    </MembershipContext>
  );
}
