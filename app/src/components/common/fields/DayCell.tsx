import type { Day } from '@studio/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_FONT_SCALE, corner, space, useLook } from '../../../theme';
import { formatLongDay } from '../../../utils/format';
import { layout } from '../layout/layout';
import { spoken } from '../rows/RowText';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

interface Props {
  day: Day;
  role: 'radio' | 'checkbox';
  selected: boolean;
  isToday?: boolean;
  disabled?: boolean;
  /** Said after the date, for whatever `below` shows. */
  note?: string;
  above?: ReactNode;
  below?: ReactNode;
  onPress: (day: Day) => void;
}

export function DayCell({
  day,
  role,
  selected,
  isToday,
  disabled,
  note,
  above,
  below,
  onPress,
}: Props): ReactElement {
  const { accent } = useLook();
  return (
    <Touch
      role={role}
      label={spoken(formatLongDay(day), note)}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {above}
      <View
        style={[
          layout.centre,
          styles.disc,
          { borderColor: isToday ? accent.text : 'transparent' },
          selected && { backgroundColor: accent.fill, borderColor: accent.fill },
        ]}
      >
        <Txt
          tone={selected ? 'onAccent' : disabled ? 'muted' : 'text'}
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
        >
          {Number(day.slice(8))}
        </Txt>
      </View>
      {below}
    </Touch>
  );
}

export function WeekdayCaption({ name }: { name: string }): ReactElement {
  return (
    <Txt
      variant="caption"
      tone="muted"
      centred
      numberOfLines={1}
      maxFontSizeMultiplier={CHROME_FONT_SCALE}
    >
      {name}
    </Txt>
  );
}

export const weekStyles = StyleSheet.create({
  // Reaches into the page margin, so that seven thumb-sized days fit on the smallest phone.
  wide: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', alignSelf: 'stretch', gap: space.xs },
  disc: { width: 38, height: 38, borderRadius: corner.round, borderWidth: 1.5, overflow: 'hidden' },
});
