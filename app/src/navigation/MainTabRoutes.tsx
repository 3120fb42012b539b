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

const tabs: { name: keyof TabParams; glyph: GlyphName; load: () => ComponentType }[] = [
  { name: 'Today', glyph: 'today', load: () => TodayScreen },
  { name: 'Schedule', glyph: 'schedule', load: () => ScheduleScreen },
  { name: 'Clients', glyph: 'clients', load: () => ClientsScreen },
  { name: 'Messages', glyph: 'messages', load: () => MessagesScreen },
];

export function MainTabRoutes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <DockBar {...bar} />}>
      {tabs.map(({ name, glyph, load }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={load}
          options={dockTab(t(`shell.tabs.${name}`), glyph)}
        />
      ))}
    </Tab.Navigator>
  );
}
