import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GlyphName } from '../components/common';
import { DockBar, dockTab } from '../components/navigation/DockBar';
import { ClientsScreen } from '../screens/Clients/ClientsScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const tabs: { name: keyof TabParams; glyph: GlyphName; component: ComponentType }[] = [
  { name: 'Today', glyph: 'today', component: TodayScreen },
  { name: 'Schedule', glyph: 'schedule', component: ScheduleScreen },
  { name: 'Clients', glyph: 'clients', component: ClientsScreen },
  { name: 'Messages', glyph: 'messages', component: MessagesScreen },
];

export function MainTabRoutes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <DockBar {...bar} />}>
      {tabs.map(({ name, glyph, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={dockTab(t(`shell.tabs.${name}`), glyph)}
        />
      ))}
    </Tab.Navigator>
  );
}
