import { addDays } from '@studio/core';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, RowList, Screen } from '../../components/common';
import { CreditPill } from '../../components/credits/CreditPill';
import { LastUpdated, QueryView } from '../../components/data';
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
  const sessions = week.data;
  // What lies below the first screenful is drawn after the first frame.
  const started = useDeferredValue(true, false);
  const comingDays = [...new Set(sessions?.map(({ date }) => date))].filter((day) => day > today);

  const header = (
    <>
      <View style={[layout.wrap, styles.pills]}>
        <CreditPill />
        <SyncIndicator />
      </View>
      <UnsavedNotice />
      {sessions && (
        <>
          <LastUpdated read={week} />
          <DayBanner sessions={sessions} />
          {!hidden && <MoneyStrip />}
          <DaySessions day={today} sessions={sessions} most={started ? undefined : ROWS_IN_VIEW} />
          {started && <ThingsToDo />}
        </>
      )}
    </>
  );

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
      scroll={false}
    >
      <RowList
        header={header}
        items={started ? comingDays : []}
        keyOf={String}
        renderRow={(day) => (
          <View style={styles.day}>
            <DaySessions day={day} sessions={sessions ?? []} />
          </View>
        )}
        empty={sessions ? undefined : <QueryView read={week}>{() => null}</QueryView>}
        screenful={1}
        spareScreens={1}
        still
        onRefresh={refreshReads}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { justifyContent: 'space-between', marginVertical: -space.xs },
  day: { paddingBottom: space.xs },
});
