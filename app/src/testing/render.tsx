import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { Studio } from '@studio/core';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OverlayHost } from '../components/common';
import { useInterruptions } from '../components/common/overlays/interruptions';
import { queryClient } from '../data/cache';
import { forgetAccount, completeSignIn } from '../data/sign-in';
import { navigationRef } from '../navigation/use-navigation';
import { LookProvider } from '../theme';
import { aStudio } from './samples';

export const TOKEN = 'test-token';

// Timers that collect unused reads would keep Jest running.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await forgetAccount();
  await AsyncStorage.clear();
  useInterruptions.setState({ questions: [], toast: null });
  onlineManager.setOnline(true);
});

export async function signIn(studio = aStudio()): Promise<Studio> {
  await completeSignIn({ token: TOKEN, studio });
  return studio;
}

/** The app's providers, as a `wrapper` for `render` or `renderHook`. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef}>
        <LookProvider>
          {children}
          <OverlayHost />
        </LookProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

const Stack = createStackNavigator();

/** Signs in and opens `element` as a screen, over an empty one that it can go back to. */
export async function renderScreen(element: ReactElement, studio?: Studio): Promise<void> {
  await signIn(studio);
  render(
    <Stack.Navigator
      initialRouteName="Tabs"
      screenOptions={{ headerShown: false, animation: 'none' }}
    >
      <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      <Stack.Screen name="Settings">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    { wrapper: Providers },
  );
  await act(async () => {
    navigationRef.navigate('Settings');
    await Promise.resolve();
  });
}
