import { addDays, mondayOf, weekdayOf } from '@studio/core';
import type { Day } from '@studio/core';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_FONT_SCALE, space } from '../../../theme';
import { formatMonth, weekdayName } from '../../../utils/format';
import { DayCell, WeekdayCaption, weekStyles } from './DayCell';
import { GlyphButton } from '../buttons/GlyphButton';
import { layout } from '../layout/layout';
import { Pill } from '../rows/Pill';
import { Txt } from '../layout/Txt';

const MOST_DOTS = 4;

interface Props {
  /** The chosen day. Its week is the one shown. */
  value: Day;
  onChange: (day: Day) => void;
  today: Day;
  /** One colour for each class on a day. */
  dots: Partial<Record<Day, readonly string[]>>;
}

export function WeekStrip({ value, onChange, today, dots }: Props): ReactElement {
  const { t } = useTranslation();
  const days = range(7).map((offset) => addDays(mondayOf(value), offset));
  return (
    <View style={weekStyles.wide}>
      <View style={styles.head}>
        <Txt variant="strong" maxFontSizeMultiplier={CHROME_FONT_SCALE} style={layout.fill}>
          {formatMonth(value)}
        </Txt>
        {value !== today && (
          <Pill tone="accent" label={t('common.today')} onPress={() => onChange(today)} />
        )}
        <GlyphButton
          repeats
          glyph="chevronLeft"
          label={t('common.previousWeek')}
          onPress={() => onChange(addDays(value, -7))}
        />
        <GlyphButton
          repeats
          glyph="chevronRight"
          label={t('common.nextWeek')}
          onPress={() => onChange(addDays(value, 7))}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(value)} style={weekStyles.week}>
        {days.map((day) => {
          const colours = dots[day] ?? [];
          return (
            <View key={day} style={layout.fill}>
              <DayCell
                role="radio"
                day={day}
                selected={day === value}
                isToday={day === today}
                note={
                  colours.length > 0 ? t('common.classes', { count: colours.length }) : undefined
                }
                onPress={onChange}
                above={<WeekdayCaption name={weekdayName(weekdayOf(day), 'short')} />}
                below={
                  <View style={styles.dots}>
                    {colours.slice(0, MOST_DOTS).map((backgroundColor, index) => (
                      <View key={index} style={[styles.dot, { backgroundColor }]} />
                    ))}
                  </View>
                }
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  dots: { flexDirection: 'row', gap: 2, height: space.sm },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
