import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { corner, MovingView, size, space, usePressSpring } from '../../../theme';
import { useBottomEdge } from '../../navigation/dockRoom';
import { AccentGradient } from '../art/AccentGradient';
import type { Action } from './action';
import { Glyph } from '../art/Glyph';
import { Touch } from './Touch';

const useInView = create(() => ({ count: 0 }));

function countInView(change: number): void {
  useInView.setState(({ count }) => ({ count: count + change }));
}

/** The height that the button takes on the screen in front, for a toast to clear. */
export function useAddButtonRoom(): number {
  return useInView(({ count }) => (count > 0 ? size.add + space.md : 0));
}

export function AddButton({ glyph = 'add', ...action }: Action): ReactElement {
  const { style: spring, ...springHandlers } = usePressSpring();
  const bottom = useBottomEdge() + space.md;
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    countInView(1);
    return (): void => countInView(-1);
  }, [focused]);

  return (
    <MovingView style={[styles.float, { bottom }, spring]}>
      <Touch {...action} {...springHandlers} style={styles.button}>
        <AccentGradient radius={corner.row} />
        <Glyph name={glyph} tone="onAccent" size={24} weight="bold" />
      </Touch>
    </MovingView>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', right: space.lg },
  button: { width: size.add, height: size.add, alignItems: 'center', borderRadius: corner.row },
});
