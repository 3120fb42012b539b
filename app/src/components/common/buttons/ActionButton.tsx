import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { corner, MovingView, size, space, useLook, usePressSpring } from '../../../theme';
import type { Ink } from '../../../theme';
import { AccentGradient } from '../art/AccentGradient';
import type { Action } from './action';
import { Glyph } from '../art/Glyph';
import { layout } from '../layout/layout';
import { Touch } from './Touch';
import { Txt } from '../layout/Txt';

type Kind = 'main' | 'filled' | 'outlined' | 'quiet' | 'danger';

export interface ActionButtonProps extends Action {
  /** `main` is the gradient, for a screen's one main action. */
  kind?: Kind;
  /** A second line: what the action costs, or why it is off. */
  note?: string;
  compact?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const INKS: Record<Kind | 'off', Ink> = {
  main: 'onAccent',
  filled: 'onAccent',
  outlined: 'accent',
  quiet: 'accent',
  danger: 'danger',
  off: 'muted',
};

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, kind = 'filled', glyph, note, compact, busy, disabled, style } = props;
  const { accent, ink, wash, outline, palette } = useLook();
  const { style: spring, ...springHandlers } = usePressSpring();
  const grounds: Record<Kind | 'off', ViewStyle> = {
    main: {},
    filled: { backgroundColor: accent.fill },
    outlined: { borderWidth: 1, borderColor: outline },
    quiet: {},
    danger: { backgroundColor: wash.danger },
    off: kind === 'quiet' ? {} : { backgroundColor: palette.raised },
  };
  const shown = disabled ? 'off' : kind;
  const tone = INKS[shown];

  return (
    <MovingView style={[styles.frame, style, spring]}>
      <Touch
        label={note ? `${label}, ${note}` : label}
        onPress={onPress}
        disabled={disabled || busy}
        aria-busy={busy}
        keepsContrast
        style={[styles.button, compact && styles.compact, grounds[shown]]}
        {...springHandlers}
      >
        {shown === 'main' && <AccentGradient radius={corner.button} />}
        <View style={styles.line}>
          {busy && <ActivityIndicator aria-hidden color={ink[tone]} />}
          {glyph && !busy && (
            <Glyph name={glyph} tone={tone} size={compact ? 16 : 20} weight="bold" />
          )}
          <Txt variant={compact ? 'label' : 'strong'} tone={tone} centred style={layout.shrink}>
            {label}
          </Txt>
        </View>
        {note ? (
          <Txt variant="detail" tone={tone} centred>
            {note}
          </Txt>
        ) : null}
      </Touch>
    </MovingView>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  button: {
    // Matches a taller button beside it.
    flexGrow: 1,
    minHeight: size.field + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.button,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
