import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SignInRoutes } from './routes';
import { renderStackScreenLayout } from './screenLayouts';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInPasswordScreen } from '../screens/signIn/SignInPasswordScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackScreenLayout}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="SignInPassword" component={SignInPasswordScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
