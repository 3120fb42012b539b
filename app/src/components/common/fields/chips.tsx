import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PressableProps } from 'react-native';

import { corner, space, useLook } from '../../../theme';
import type { Action } from '../buttons/action';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from '../layout/layout';
import type { Option } from './option';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

interface ChipProps extends Action {
  /** Given, the chip is a checkbox (or a radio); left out, it is a button. */
  selected?: boolean;
  role?: PressableProps['role'];
  /** After the label: `chevronDown` opens a menu, `close` removes. */
  endGlyph?: GlyphName;
  spokenLabel?: string;
}

export function Chip({
  label,
  glyph,
  endGlyph,
  selected,
  role,
  spokenLabel,
  ...press
}: ChipProps): ReactElement {
  const { accent, palette } = useLook();
  const tone = selected ? 'onAccent' : 'secondary';
  const startGlyph = selected ? 'check' : glyph;
  const ground = selected
    ? { backgroundColor: accent.fill, borderColor: accent.fill }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Touch
      {...press}
      label={spokenLabel ?? label}
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, ground]}>
        {startGlyph && <Glyph name={startGlyph} tone={tone} size={14} weight="bold" />}
        <Txt variant="label" tone={tone} style={layout.shrink}>
          {label}
        </Txt>
        {endGlyph && <Glyph name={endGlyph} tone={tone} size={14} weight="bold" />}
      </View>
    </Touch>
  );
}

interface OneOfProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of several, on a line that scrolls sideways or, with `wrap`, on several lines. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: OneOfProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, !wrap && styles.line]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          glyph={option.glyph}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>): ReactElement {
  const { accent, palette } = useLook();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onAccent' : 'secondary';
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: accent.fill }]}
          >
            {option.glyph && <Glyph name={option.glyph} tone={tone} size={16} />}
            <Txt variant="label" tone={tone} centred style={layout.shrink}>
              {option.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.button,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { flexWrap: 'nowrap', paddingHorizontal: space.lg },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corner.button + 3,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.button,
  },
});
