import type { AccentName } from '@studio/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useAppearance } from './appearance';
import { useCovered } from './layers';
import { paperThemeFor } from './libraryThemes';
import { LookContext, lookFor } from './look';

interface Props {
  accentName?: AccentName;
  children: ReactNode;
}

/** Sheets and prompts are drawn here, so the providers they need belong above this one. */
export function LookProvider({ accentName = 'violet', children }: Props): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useAppearance(({ appearance }) => (appearance === 'system' ? system : appearance));
  const covered = useCovered();
  const look = useMemo(() => lookFor(scheme, accentName), [scheme, accentName]);
  const paperTheme = useMemo(() => paperThemeFor(look), [look]);
  const backgroundColor = look.palette.background;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <LookContext value={look}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View aria-hidden={covered} collapsable={false} style={[styles.app, { backgroundColor }]}>
          {children}
        </View>
      </PaperProvider>
    </LookContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
