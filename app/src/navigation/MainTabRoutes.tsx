import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GlyphName } from '../components/common';
import { DockBar, dockTab } from '../components/navigation/DockBar';
import type { TabParams } from './routes';
import * as screens from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const GLYPHS: [keyof TabParams, GlyphName][] = [
  ['Today', 'today'],
  ['Schedule', 'schedule'],
  ['Clients', 'clients'],
  ['Messages', 'messages'],
];

const registered: Partial<Record<keyof TabParams | 'SignIn', ComponentType>> = screens;

const tabs = GLYPHS.flatMap(([name, glyph]) => {
  const component = registered[name];
  return component === undefined ? [] : [{ name, glyph, component }];
});

export function MainTabRoutes(): ReactElement | null {
  const { t } = useTranslation();
  if (tabs.length === 0) return null;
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
