import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '@screens/signIn/SignInScreen';
import type { SignInRoutes } from '@typings/routes/people';

const Steps = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactElement {
  return (
    <Steps.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Steps.Screen name="SignIn" component={SignInScreen} />
    </Steps.Navigator>
  );
}
