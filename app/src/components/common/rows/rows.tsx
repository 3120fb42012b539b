import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useTextRoom } from '../../../theme';
import type { Ink } from '../../../theme';
import { breakable } from '../../../utils/format';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from '../layout/layout';
import { PillRow } from './Pill';
import { rowStyles, RowText, spoken } from './RowText';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

interface IconRowProps {
  label: string;
  glyph?: GlyphName;
  detail?: string;
  /** A short current value, on the right. */
  value?: string;
  /** Shows the value as a warning pill. */
  warning?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Takes the chevron's place, and may be a button of its own. */
  trailing?: ReactNode;
}

export function IconRow({
  label,
  glyph,
  detail,
  value,
  warning,
  danger,
  disabled,
  onPress,
  trailing,
}: IconRowProps): ReactElement {
  const { cramped } = useTextRoom();
  const plainValue = value ? (
    <Txt tone="secondary" style={!cramped && styles.value}>
      {value}
    </Txt>
  ) : null;
  const shownValue =
    value && warning ? <PillRow pills={[{ label: value, tone: 'warning' }]} /> : plainValue;
  const content = (
    <>
      {glyph && !cramped && (
        <Glyph name={glyph} tone={danger ? 'danger' : 'accent'} weight="duotone" />
      )}
      <RowText label={label} detail={detail} tone={danger ? 'danger' : 'text'}>
        {cramped && shownValue}
      </RowText>
      {!cramped && shownValue}
      {onPress && trailing === undefined && <Glyph name="chevronRight" tone="muted" size={16} />}
    </>
  );
  return (
    <View style={[layout.row, cramped && styles.tight]}>
      {onPress ? (
        <Touch
          label={spoken(label, detail, value)}
          disabled={disabled}
          onPress={onPress}
          style={[rowStyles.row, styles.main]}
        >
          {content}
        </Touch>
      ) : (
        <View style={[rowStyles.row, styles.main]}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Ink;
  /** Makes the value a link, as for a phone number. */
  onPress?: () => void;
}

/** In text sizes: the margins and label beside a value, and one letter of it. */
const BESIDE_LABEL = 170;
const LETTER_WIDTH = 8.5;
const FEWEST_LETTERS = 12;

export function ValueRow({ label, value, tone, onPress }: ValueRowProps): ReactElement {
  const { width } = useTextRoom();
  // A word too long for its column gets the whole row. A link also wraps at its @.
  const longestWord = Math.max(...value.split(onPress ? /[\s@]/ : /\s/).map((word) => word.length));
  const beside = width - BESIDE_LABEL >= Math.max(longestWord, FEWEST_LETTERS) * LETTER_WIDTH;
  const row = (
    <View style={[styles.pair, beside && styles.beside]}>
      <Txt variant="detail" tone="muted" style={beside && styles.name}>
        {label}
      </Txt>
      <Txt
        selectable={!onPress}
        tone={tone ?? (onPress ? 'accent' : 'text')}
        style={beside && layout.fill}
      >
        {onPress ? breakable(value) : value}
      </Txt>
    </View>
  );
  if (!onPress) return row;
  return (
    <Touch label={spoken(label, value)} onPress={onPress}>
      {row}
    </Touch>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, paddingVertical: space.md },
  tight: { gap: 0 },
  value: { maxWidth: '40%', textAlign: 'right' },
  pair: { minHeight: size.field, paddingVertical: space.md },
  beside: { ...layout.row, alignItems: 'baseline' },
  name: { width: '32%' },
});
