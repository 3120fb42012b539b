import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Phones count two taps up to 300 ms apart as one gesture. */
export const DOUBLE_TAP_MS = 400;
/** How far from the first tap a second may land. Less than a row, so the next row stays live. */
export const DOUBLE_TAP_REACH = 32;

interface Tap {
  x: number;
  y: number;
  at: number;
}

/** The spot that takes no tap for a moment, whatever appears there. `TapShield` draws it. */
export const useShieldedTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

let latest: Tap | null = null;

/** A keyboard or a screen reader presses at no particular spot. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y, at: performance.now() } : null;
}

/**
 * Notes a tap, and says whether to act on it. A phone picks a tap's target before a busy app has
 * drawn the shield, so the spot is checked here as well.
 */
export function admitTap(event: GestureResponderEvent | undefined): boolean {
  const tap = tapOf(event);
  const shielded = useShieldedTap.getState().tap;
  const distance =
    tap && shielded
      ? Math.max(Math.abs(tap.x - shielded.x), Math.abs(tap.y - shielded.y))
      : Infinity;
  if (distance < DOUBLE_TAP_REACH) return false;
  latest = tap;
  return true;
}

/** Call when what lies under the finger is about to change. */
export function shieldLatestTap(): void {
  if (latest && performance.now() - latest.at < DOUBLE_TAP_MS) {
    useShieldedTap.setState({ tap: latest });
  }
  latest = null;
}
