import { NavigationContainer, ThemeProvider } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { layout } from '../components/common';
import { useSignInStore } from '../data/sign-in';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useNavigationTheme } from '../theme';
import { browserHistory } from './browser-history';
import { MainTabRoutes } from './MainTabRoutes';
import type { Home, StackParams } from './routes';
import { innerScreens } from './screens';
import { navigationRef } from './use-navigation';

const Stack = createStackNavigator<StackParams>();

const homes: Record<Home, () => ComponentType> = {
  SignIn: () => SignInScreen,
  Onboarding: () => OnboardingScreen,
  Tabs: () => MainTabRoutes,
};

function useHome(): Home {
  return useSignInStore(({ token, studio }) => {
    if (token === null) return 'SignIn';
    return studio?.onboarded === false ? 'Onboarding' : 'Tabs';
  });
}

/** Sits above the look's portals, so that sheets can navigate. A new home starts a new history. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer
      key={useHome()}
      ref={navigationRef}
      linking={browserHistory.linking}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}

export function RootRoutes(): ReactElement {
  const home = useHome();
  const routes = { [home]: homes[home], ...(home !== 'SignIn' && innerScreens) };
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: layout.fill }}
        screenListeners={browserHistory.listeners}
      >
        {Object.entries(routes).map(([name, load]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            getComponent={load as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </ThemeProvider>
  );
}
