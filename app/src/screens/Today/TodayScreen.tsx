import { addDays } from '@studio/core';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, Screen } from '../../components/common';
import { CreditPill } from '../../components/credits/CreditPill';
import { QueryView } from '../../components/data';
import { MoneyStrip } from '../../components/revenue/MoneyStrip';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { UnsavedNotice } from '../../components/sync/UnsavedNotice';
import { ToDoList } from '../../components/to-do/ToDoList';
import { refreshReads } from '../../data/cache';
import { setAmountsHidden, useAmountsHidden } from '../../data/discretion';
import { useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { DayBanner } from './DayBanner';
import { DaySessions } from './DaySessions';
import { useComingDays } from './useComingDays';
import { useToDos } from './useToDos';

const DAYS_AHEAD = 7;
/** Under the banner, on a tall phone. */
const ROWS_IN_VIEW = 7;

/** Holds the list's many reads, so that they redraw nothing else. */
function ThingsToDo(): ReactElement {
  return <ToDoList toDos={useToDos()} />;
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const hidden = useAmountsHidden();
  const week = useSessionsBetween(today, addDays(today, DAYS_AHEAD));
  // What lies below the first screenful is drawn after the first frame.
  const started = useDeferredValue(true, false);
  const { days, showMore } = useComingDays(today, week.data);

  return (
    <Screen
      title={t('today.title')}
      help={t('today.help')}
      actions={[
        {
          glyph: hidden ? 'hide' : 'show',
          label: t(hidden ? 'today.showAmounts' : 'today.hideAmounts'),
          onPress: () => setAmountsHidden(!hidden),
        },
        {
          glyph: 'revenue',
          label: t('today.revenue'),
          onPress: () => navigation.navigate('Revenue'),
        },
        {
          glyph: 'settings',
          label: t('today.settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      onRefresh={refreshReads}
      onEndNear={showMore}
    >
      <View style={[layout.wrap, styles.pills]}>
        <CreditPill />
        <SyncIndicator />
      </View>
      <UnsavedNotice />
      <QueryView read={week}>
        {(sessions) => (
          <>
            <DayBanner sessions={sessions} />
            {!hidden && <MoneyStrip />}
            <DaySessions
              day={today}
              sessions={sessions}
              most={started ? undefined : ROWS_IN_VIEW}
            />
            {started && <ThingsToDo />}
            {started && days.map((day) => <DaySessions key={day} day={day} sessions={sessions} />)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { justifyContent: 'space-between', marginVertical: -space.xs },
});
