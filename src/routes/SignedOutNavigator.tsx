import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {EnterCodeScreen} from '@screens/auth/EnterCodeScreen/EnterCodeScreen';
import {RequestCodeScreen} from '@screens/auth/RequestCodeScreen/RequestCodeScreen';
import {SignInScreen} from '@screens/auth/SignInScreen/SignInScreen';

import type {SignedOutRoutes} from './routeTypes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
    </Stack.Navigator>
  );
}
