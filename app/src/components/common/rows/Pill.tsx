import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, useLook } from '../../../theme';
import type { Tone } from '../../../theme';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from '../layout/layout';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

export interface PillProps {
  label: string;
  tone?: Tone;
  glyph?: GlyphName;
  onPress?: () => void;
  /** What a screen reader says for a pressable pill, where the label alone is too little. */
  spokenLabel?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  glyph,
  onPress,
  spokenLabel,
}: PillProps): ReactElement {
  const { wash } = useLook();
  const pill = (
    <View style={[styles.pill, { backgroundColor: wash[tone] }]}>
      {glyph && <Glyph name={glyph} tone={tone} size={14} weight="bold" />}
      {label !== '' && (
        <Txt variant="label" tone={tone} style={layout.shrink}>
          {label}
        </Txt>
      )}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touch label={spokenLabel ?? label} onPress={onPress}>
      {pill}
    </Touch>
  );
}

/** Pills side by side, wrapping onto more lines. */
export function PillRow({ pills }: { pills: readonly PillProps[] }): ReactElement {
  return (
    <View style={[layout.wrap, styles.row]}>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.card,
  },
  row: { rowGap: space.xs, flexShrink: 1 },
});
