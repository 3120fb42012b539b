import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { layout } from '../layout/layout';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  /** Not faded when disabled, for a control that shows that state itself. */
  keepsContrast?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: labelled, thumb-sized, and dimmed while pressed. */
export function Touch({ label, keepsContrast, style, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressable}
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
