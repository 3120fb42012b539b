import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../../theme';
import type { Ink } from '../../theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { layout } from './layout';
import { rowStyles, RowText, spoken } from './RowText';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface IconRowProps {
  label: string;
  glyph?: GlyphName;
  detail?: string;
  /** A short current value, on the right. */
  value?: string;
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
  danger,
  disabled,
  onPress,
  trailing,
}: IconRowProps): ReactElement {
  const content = (
    <>
      {glyph && <Glyph name={glyph} tone={danger ? 'danger' : 'accent'} weight="duotone" />}
      <RowText label={label} detail={detail} tone={danger ? 'danger' : 'text'} />
      {value ? (
        <Txt tone="secondary" style={styles.value}>
          {value}
        </Txt>
      ) : null}
      {onPress && trailing === undefined && <Glyph name="chevronRight" tone="muted" size={16} />}
    </>
  );
  return (
    <View style={layout.row}>
      {onPress ? (
        <Touch
          label={spoken(label, detail, value)}
          disabled={disabled}
          onPress={onPress}
          style={[layout.fill, rowStyles.row]}
        >
          {content}
        </Touch>
      ) : (
        <View style={[layout.fill, rowStyles.row]}>{content}</View>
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

export function ValueRow({ label, value, tone, onPress }: ValueRowProps): ReactElement {
  const row = (
    <View style={[layout.row, styles.pair]}>
      <Txt variant="detail" tone="muted" style={styles.name}>
        {label}
      </Txt>
      <Txt selectable={!onPress} tone={tone ?? (onPress ? 'accent' : 'text')} style={layout.fill}>
        {value}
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
  value: { maxWidth: '40%', textAlign: 'right' },
  pair: { minHeight: size.field, paddingVertical: space.md, alignItems: 'baseline' },
  name: { width: '32%' },
});
