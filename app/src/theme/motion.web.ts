import memoize from 'lodash/memoize';
import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { ARRIVAL_MS, PRESSED_SCALE } from './tokens';

// A browser runs CSS animations without the page's scripts, which a slow phone needs for the tap.
export { View as MovingView } from 'react-native';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** React Native's types lack the CSS properties that its web version passes on. */
function css(style: object): ViewStyle {
  return StyleSheet.create({ style }).style;
}

const arrival = memoize((rise: number) =>
  css({
    animationDuration: `${ARRIVAL_MS}ms`,
    animationKeyframes: { from: { opacity: 0, transform: `translateY(${rise}px)` } },
  }),
);

const released = css({ transitionProperty: 'transform', transitionDuration: '120ms' });
const pressedIn = [released, css({ transform: `scale(${PRESSED_SCALE})` })];

export function useArrival(rise = 0): ViewStyle | undefined {
  return reducedMotion.matches ? undefined : arrival(rise);
}

export function usePressSpring(): {
  style: ViewStyle | ViewStyle[];
  onPressIn: () => void;
  onPressOut: () => void;
} {
  const [pressed, setPressed] = useState(false);
  return {
    style: pressed ? pressedIn : released,
    onPressIn: () => setPressed(!reducedMotion.matches),
    onPressOut: () => setPressed(false),
  };
}
