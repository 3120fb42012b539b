import { NavigationContainer, ThemeProvider } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import omit from 'lodash/omit';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { layout } from '../components/common';
import { useSessionStore } from '../data/session';
import { useNavigationTheme } from '../theme';
import { MainTabRoutes } from './MainTabRoutes';
import type { ScreenProps, StackParams } from './routes';
import * as screens from './screens';
import { navigationRef } from './use-navigation';

const Stack = createStackNavigator<StackParams>();

type Home = 'SignIn' | 'Onboarding' | 'Tabs';

const registered: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> } = {
  ...screens,
  Tabs: MainTabRoutes,
};

/** The screens that open over the wizard or the tabs. */
const inner = omit(registered, [
  'SignIn',
  'Onboarding',
  'Tabs',
  'Today',
  'Schedule',
  'Clients',
  'Messages',
]);

function useHome(): Home {
  return useSessionStore(({ token, studio }) => {
    if (token === null) return 'SignIn';
    return studio?.onboarded === false ? 'Onboarding' : 'Tabs';
  });
}

/** Sits above the look's portals, so that sheets can navigate. A new home starts a new history. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer key={useHome()} ref={navigationRef} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

export function RootRoutes(): ReactElement {
  const home = useHome();
  const routes = { [home]: registered[home] ?? MainTabRoutes, ...(home !== 'SignIn' && inner) };
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </ThemeProvider>
  );
}
