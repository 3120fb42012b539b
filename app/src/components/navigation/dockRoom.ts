import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../../theme';

export function useOnTab(): boolean {
  return useContext(TabBarLayoutContext) !== undefined;
}

/** How far above the bottom of the screen the dock floats. */
export function useDockLift(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The height taken at the bottom of this screen by the dock, or else by the home bar. */
export function useBottomEdge(): number {
  const lift = useDockLift();
  const { bottom } = useSafeAreaInsets();
  return useOnTab() ? lift + size.dock : bottom;
}
