import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { corner, size, space, usePressSpring } from '../../theme';
import { useBottomEdge } from '../navigation/dockRoom';
import { AccentGradient } from './AccentGradient';
import type { Action } from './action';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

export function AddButton({ glyph = 'add', ...action }: Action): ReactElement {
  const { style: spring, ...springHandlers } = usePressSpring();
  const bottom = useBottomEdge() + space.md;
  return (
    <Animated.View style={[styles.float, { bottom }, spring]}>
      <Touch {...action} {...springHandlers} style={styles.button}>
        <AccentGradient radius={corner.row} />
        <Glyph name={glyph} tone="onAccent" size={24} weight="bold" />
      </Touch>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', right: space.lg },
  button: { width: size.add, height: size.add, alignItems: 'center', borderRadius: corner.row },
});
