import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { corner, size, space, useLook } from '../../../theme';
import { Glyph } from '../art/Glyph';
import { layout } from '../layout/layout';
import { Txt } from '../layout/Txt';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Highlights a value that needs a second look, and says why. */
  warning?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above an input, and its error, warning or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  warning,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const problem = error || warning;
  const tone = error ? 'danger' : 'warning';
  return (
    <View style={[styles.frame, style]}>
      <Txt variant="label" tone="secondary">
        {label}
      </Txt>
      {children}
      {problem ? (
        <View role={error ? 'alert' : undefined} aria-live="polite" style={styles.problem}>
          <Glyph name={error ? 'alert' : 'warning'} tone={tone} size={18} />
          <Txt variant="detail" tone={tone} style={layout.fill}>
            {problem}
          </Txt>
        </View>
      ) : null}
      {hint && !problem ? (
        <Txt variant="detail" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

/** The outlined box that inputs are drawn in. */
export function useFieldBox(
  { error, warning }: Pick<FieldProps, 'error' | 'warning'>,
  focused = false,
): StyleProp<ViewStyle> {
  const { palette, ink, wash, outline } = useLook();
  const tone = (error && 'danger') || (warning && 'warning') || (focused && 'accent');
  const borderColor = tone ? ink[tone] : outline;
  return [
    styles.box,
    { borderColor, backgroundColor: warning ? wash.warning : palette.surface },
    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  problem: { flexDirection: 'row', gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.field,
    borderRadius: corner.field,
    borderWidth: 1,
  },
});
