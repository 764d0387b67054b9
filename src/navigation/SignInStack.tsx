import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '@screens/signIn/ForgotPasswordScreen';
import { JoinScreen } from '@screens/signIn/JoinScreen';
import { NewAccountScreen } from '@screens/signIn/NewAccountScreen';
import { NewPasswordScreen } from '@screens/signIn/NewPasswordScreen';
import { SignInScreen } from '@screens/signIn/SignInScreen';
import type { SignInRoutes } from '@typings/routes/people';

const Steps = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactElement {
  return (
    <Steps.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Steps.Screen name="SignIn" component={SignInScreen} />
      <Steps.Screen name="Join" component={JoinScreen} />
      <Steps.Screen name="NewAccount" component={NewAccountScreen} />
      <Steps.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Steps.Screen name="NewPassword" component={NewPasswordScreen} />
    </Steps.Navigator>
  );
}
