import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLook } from '../../../theme';

/** Fills its parent, behind the siblings that follow it. */
export function AccentGradient({ radius }: { radius: number }): ReactElement {
  const { accent } = useLook();
  return (
    <LinearGradient
      colors={accent.gradient}
      locations={[0.1, 0.68, 1]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
