import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';

import { layout } from '../layout/layout';
import { admitTap, shieldLatestTap } from './double-taps';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  /** Not faded when disabled, for a control that shows that state itself. */
  keepsContrast?: boolean;
  /** Every tap counts, however quick, as on an arrow that steps through months. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of everything tappable: labelled, thumb-sized, and dimmed while pressed. A button
 * acts once on a double tap. A checkbox, switch, radio or tab takes every tap.
 */
export function Touch(props: Props): ReactElement {
  const { label, role = 'button', keepsContrast, repeats, style, onPress, ...pressable } = props;

  function press(event: GestureResponderEvent): void {
    if (!admitTap(event)) return;
    if (role === 'button' && !repeats) shieldLatestTap();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressable}
      onPress={press}
      style={({ pressed }) => [
        layout.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && !keepsContrast && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
