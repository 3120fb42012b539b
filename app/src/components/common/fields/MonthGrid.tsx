import type { Day } from '@studio/core';
import moment from 'moment';
import { createContext, useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars';

import { CHROME_FONT_SCALE } from '../../../theme';
import { formatMonth, weekdayName, WEEKDAYS_FROM_MONDAY } from '../../../utils/format';
import { DayCell, WeekdayCaption, weekStyles } from './DayCell';
import { GlyphButton } from '../buttons/GlyphButton';
import { layout } from '../layout/layout';
import { Txt } from '../layout/Txt';

export interface DayLimits {
  min?: Day;
  max?: Day;
}

interface Props extends DayLimits {
  role: 'radio' | 'checkbox';
  selected: readonly Day[];
  onPick: (day: Day) => void;
}

const DAY_FORMAT = 'YYYY-MM-DD';
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The calendar memoises its days, so they read the selection from here and not from props.
const GridContext = createContext<(Props & { today: Day }) | null>(null);

function within(day: Day, { min, max }: DayLimits): Day {
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function MonthGrid(props: Props): ReactElement {
  const { t } = useTranslation();
  const [today] = useState(() => moment().format(DAY_FORMAT));
  const [shown, setShown] = useState(within(props.selected.at(-1) || today, props));
  const step = (months: number): { onPress: () => void; disabled: boolean } => {
    const target = within(moment.utc(shown).add(months, 'months').format(DAY_FORMAT), props);
    return { onPress: () => setShown(target), disabled: target.slice(0, 7) === shown.slice(0, 7) };
  };

  return (
    <View style={weekStyles.wide}>
      <View style={styles.head}>
        <GlyphButton
          repeats
          glyph="jumpBack"
          tone="muted"
          label={t('common.previousYear')}
          {...step(-12)}
        />
        <GlyphButton repeats glyph="chevronLeft" label={t('common.previousMonth')} {...step(-1)} />
        <Txt
          aria-live="polite"
          variant="strong"
          maxFontSizeMultiplier={CHROME_FONT_SCALE}
          centred
          style={layout.fill}
        >
          {formatMonth(shown)}
        </Txt>
        <GlyphButton repeats glyph="chevronRight" label={t('common.nextMonth')} {...step(1)} />
        <GlyphButton
          repeats
          glyph="jumpOn"
          tone="muted"
          label={t('common.nextYear')}
          {...step(12)}
        />
      </View>
      <GridContext value={{ ...props, today }}>
        <Calendar
          key={shown}
          initialDate={shown}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayCaptions}
          dayComponent={GridDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </GridContext>
    </View>
  );
}

function WeekdayCaptions(): ReactElement {
  return (
    <View aria-hidden style={[weekStyles.week, styles.captions]}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <View key={weekday} style={layout.fill}>
          <WeekdayCaption name={weekdayName(weekday, 'short')} />
        </View>
      ))}
    </View>
  );
}

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const grid = useContext(GridContext);
  if (!grid || !date) return null;
  const day = date.dateString;
  return (
    <DayCell
      day={day}
      role={grid.role}
      selected={grid.selected.includes(day)}
      isToday={day === grid.today}
      disabled={within(day, grid) !== day}
      onPress={grid.onPick}
    />
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  captions: { paddingVertical: 6 },
  // Room for six weeks, so the arrows stay under the thumb from month to month.
  calendar: { minHeight: 292, paddingLeft: 0, paddingRight: 0 },
});
