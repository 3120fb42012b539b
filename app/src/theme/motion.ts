import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import type { ViewStyle } from 'react-native';

import { ARRIVAL_MS, PRESSED_SCALE } from './tokens';

/** The view that takes the styles below. */
export const MovingView = Animated.View;

const ARRIVAL = { duration: ARRIVAL_MS, reduceMotion: ReduceMotion.System };
const SPRING = { damping: 18, stiffness: 380, mass: 0.6, reduceMotion: ReduceMotion.System };

/** Fades a view in when it mounts, rising by `rise` points. */
export function useArrival(rise = 0): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, ARRIVAL));
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
}

interface PressSpring {
  style: AnimatedStyle<ViewStyle>;
  onPressIn: () => void;
  onPressOut: () => void;
}

export function usePressSpring(): PressSpring {
  const scale = useSharedValue(1);
  return {
    style: useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] })),
    onPressIn: () => scale.set(withSpring(PRESSED_SCALE, SPRING)),
    onPressOut: () => scale.set(withSpring(1, SPRING)),
  };
}
