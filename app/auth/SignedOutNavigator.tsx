import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import type { SignedOutParams } from './params';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<SignedOutParams>();

/** Has no links of its own, so that the link which opened the app is followed after sign-in. */
export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
