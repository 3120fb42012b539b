import { ON_ACCENT } from '@studio/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, useLook, useTextRoom } from '../../../theme';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { PillRow } from '../rows/Pill';
import type { PillProps } from '../rows/Pill';
import { rowStyles, RowText, spoken } from '../rows/RowText';
import { Touch } from '../buttons/Touch';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  disabled,
  glyph,
}: ToggleProps & { glyph?: GlyphName }): ReactElement {
  const { accent, outline } = useLook();
  const { cramped } = useTextRoom();
  return (
    <Touch
      role="switch"
      label={spoken(label, detail)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      {glyph && !cramped && <Glyph name={glyph} tone="accent" weight="duotone" />}
      <RowText label={label} detail={detail} />
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? accent.fill : outline },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

interface CheckRowProps extends ToggleProps {
  pill?: PillProps;
  /** One of a set from which only one is chosen. */
  radio?: boolean;
}

export function CheckRow({
  label,
  detail,
  value,
  onChange,
  disabled,
  pill,
  radio,
}: CheckRowProps): ReactElement {
  const [on, off] = radio
    ? (['checkCircle', 'circle'] as const)
    : (['checkSquare', 'square'] as const);
  return (
    <Touch
      role={radio ? 'radio' : 'checkbox'}
      label={spoken(label, detail, pill?.label)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <Glyph
        name={value ? on : off}
        size={26}
        tone={value ? 'accent' : 'muted'}
        weight={value ? 'fill' : 'regular'}
      />
      <RowText label={label} detail={detail}>
        {pill && <PillRow pills={[pill]} />}
      </RowText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: corner.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: ON_ACCENT },
});
