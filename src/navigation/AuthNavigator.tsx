import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useNavigationTheme } from './useNavigationTheme';
import { useAuthState } from '../hooks/runtime';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { UserSwitchScreen } from '../screens/auth/UserSwitchScreen';
import type { AuthScreenParams } from '../types/navigation';

const Stack = createNativeStackNavigator<AuthScreenParams>();

function createSignedOutQueryClient(): QueryClient {
  // gcTime 0 drops a mutation's variables, which hold the password, as soon as its screen closes.
  const options = { networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function AuthNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createSignedOutQueryClient);
  const hasSharedAccounts = useAuthState(state => state.sharedAccounts.length > 0);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasSharedAccounts && <Stack.Screen name="UserSwitch" component={UserSwitchScreen} />}
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Activation" component={ActivationScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
