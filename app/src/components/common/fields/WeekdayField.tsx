import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, useLook } from '../../../theme';
import { weekdayName, WEEKDAYS_FROM_MONDAY } from '../../../utils/format';
import { weekStyles } from './DayCell';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { layout } from '../layout/layout';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

/** Any larger, and seven names do not fit across a small phone. */
const MOST_GROWTH = 1.15;

export interface WeekdayFieldProps extends FieldProps {
  /** 0 is Sunday. */
  value: number | null;
  onChange: (weekday: number) => void;
}

export function WeekdayField({ value, onChange, ...field }: WeekdayFieldProps): ReactElement {
  const { accent, palette, outline } = useLook();
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={[weekStyles.week, styles.week]}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const chosen = weekday === value;
          const ground = chosen
            ? { backgroundColor: accent.fill, borderColor: accent.fill }
            : { backgroundColor: palette.surface, borderColor: outline };
          return (
            <Touch
              key={weekday}
              role="radio"
              label={weekdayName(weekday)}
              aria-checked={chosen}
              onPress={() => onChange(weekday)}
              style={styles.target}
            >
              <View style={[layout.centre, styles.day, ground]}>
                <Txt
                  variant="detail"
                  tone={chosen ? 'onAccent' : 'text'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MOST_GROWTH}
                >
                  {weekdayName(weekday, 'short')}
                </Txt>
              </View>
            </Touch>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -2, justifyContent: 'center' },
  target: { flex: 1, paddingHorizontal: 2 },
  day: { height: size.field, borderRadius: corner.field, borderWidth: 1 },
});
