import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH, useShieldedTap } from './double-taps';

/** An unseen patch over everything else, which takes the second tap of a double tap. */
export function TapShield(): ReactElement | null {
  const { tap } = useShieldedTap();
  const { width } = useWindowDimensions();

  // Timed from when it is drawn, since a slow phone delivers the second tap only then.
  useEffect(() => {
    if (tap === null) return;
    const timer = setTimeout(() => useShieldedTap.setState({ tap: null }), DOUBLE_TAP_MS);
    return (): void => clearTimeout(timer);
  }, [tap]);

  if (tap === null) return null;
  // Placed from the middle, because in a wide browser the app is a centred column.
  const place = { top: tap.y - DOUBLE_TAP_REACH, marginLeft: tap.x - DOUBLE_TAP_REACH - width / 2 };
  return <View aria-hidden collapsable={false} style={[styles.patch, place]} />;
}

const styles = StyleSheet.create({
  patch: {
    position: 'absolute',
    left: '50%',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
  },
});
