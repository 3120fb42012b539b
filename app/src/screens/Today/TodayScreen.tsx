import { addDays } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, Screen } from '../../components/common';
import { ActivateNudge } from '../../components/credits/ActivateNudge';
import { CreditPill } from '../../components/credits/CreditPill';
import { CreditWarning } from '../../components/credits/CreditWarning';
import { QueryView } from '../../components/data';
import { MoneyStrip } from '../../components/revenue/MoneyStrip';
import { PublishInvite } from '../../components/publishing/PublishInvite';
import { NextTermNudge } from '../../components/schedule/NextTermNudge';
import { SignupRequestsCard } from '../../components/signups/SignupRequestsCard';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { UnsavedNotice } from '../../components/sync/UnsavedNotice';
import { refreshReads } from '../../data/cache';
import { useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { DayBanner } from './DayBanner';
import { DaySessions } from './DaySessions';
import { UnmarkedRegisters } from './UnmarkedRegisters';

const DAYS_AHEAD = 7;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const week = useSessionsBetween(today, addDays(today, DAYS_AHEAD));
  const comingDays = [...new Set(week.data?.map(({ date }) => date))].filter((day) => day > today);

  return (
    <Screen
      title={t('today.title')}
      help={t('today.help')}
      actions={[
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
    >
      <View style={[layout.wrap, styles.pills]}>
        <CreditPill />
        <SyncIndicator />
      </View>
      <UnsavedNotice />
      <QueryView read={week}>
        {(sessions) => (
          <>
            <DayBanner sessions={sessions.filter(({ date }) => date === today)} />
            <MoneyStrip />
            <DaySessions day={today} sessions={sessions} />
            <UnmarkedRegisters />
            <NextTermNudge />
            <ActivateNudge />
            <CreditWarning />
            <PublishInvite />
            <SignupRequestsCard />
            {comingDays.map((day) => (
              <DaySessions key={day} day={day} sessions={sessions} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { justifyContent: 'space-between', marginVertical: -space.xs },
});
