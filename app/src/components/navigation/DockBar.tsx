import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, FLOATING_SHADOW, size, space, useLook } from '../../theme';
import { Glyph } from '../common/art/Glyph';
import type { GlyphName } from '../common/art/glyphs';
import { layout } from '../common/layout/layout';
import { Touch } from '../common/buttons/Touch';
import { Txt } from '../common/layout/Txt';
import { useDockLift } from './dockRoom';

/** The route options that put a tab in the dock. */
export function dockTab(title: string, glyph: GlyphName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Glyph
        name={glyph}
        size={24}
        tone={focused ? 'accent' : 'secondary'}
        weight={focused ? 'duotone' : 'regular'}
      />
    ),
  };
}

export function DockBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { palette, scheme, wash, ink } = useLook();
  const bottom = useDockLift();

  return (
    <View style={[styles.float, { bottom }]}>
      <View role="tablist" style={[layout.column, styles.dock, { borderColor: palette.border }]}>
        <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
        <View
          style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: palette.surface }]}
        />
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touch
              key={route.key}
              role="tab"
              label={title}
              aria-selected={focused}
              onPress={open}
              style={styles.tab}
            >
              <View
                style={[styles.icon, { backgroundColor: focused ? wash.accent : 'transparent' }]}
              >
                {tabBarIcon?.({ focused, color: ink.accent, size: 24 })}
              </View>
              <Txt
                variant="label"
                tone={focused ? 'accent' : 'secondary'}
                // As in the phones' own tab bars, four labels have no room to grow.
                maxFontSizeMultiplier={1}
                style={styles.title}
              >
                {title}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', left: space.lg, right: space.lg },
  dock: {
    flexDirection: 'row',
    height: size.dock,
    borderRadius: corner.banner,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
  // Keeps the labels readable over any content, and where the platform draws no blur.
  veil: { opacity: 0.88 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: {
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  title: { fontSize: 11, lineHeight: 16 },
});
