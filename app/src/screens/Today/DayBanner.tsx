import { addMs, MINUTE_MS, type Session, type WallTime } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph, layout, SummaryBanner, Touch, Txt } from '../../components/common';
import { spoken } from '../../components/common/rows/RowText';
import { useNow, useStudio, useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { dayHeading, dotted, formatDay, formatWallTime, wallTimeIn } from '../../utils/format';

function partOfDay(time: WallTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** Greets her, and leads to the register of the class that is on or next among `sessions`. */
export function DayBanner({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const greeting = t(`today.greeting.${partOfDay(wallTimeIn(now, useStudio().timezone))}`);
  const title = dotted(greeting, formatDay(today));
  // By the phone's clock, since a status saved on the phone may be hours old.
  const next = sessions.find(
    ({ status, starts_at, duration_min }) =>
      status !== 'cancelled' && now < addMs(starts_at, duration_min * MINUTE_MS),
  );
  if (next === undefined) {
    return <SummaryBanner title={title} figures={[{ value: 0, label: t('today.noneAhead') }]} />;
  }

  const time = formatWallTime(next.start_time);
  const when = next.starts_at <= now ? t('today.onNow') : dayHeading(next.date, today);
  return (
    <Touch
      label={spoken(t('today.openRegister'), next.name, when, time)}
      onPress={() => navigation.navigate('Register', { sessionId: next.id })}
    >
      <SummaryBanner
        title={title}
        figures={[
          { value: time, label: when },
          { value: next.booked_count, label: t('today.bookedIn') },
        ]}
      >
        <View style={[layout.row, styles.name]}>
          <Txt variant="title" tone="onAccent" style={layout.fill}>
            {next.name}
          </Txt>
          <Glyph name="chevronRight" tone="onAccent" weight="bold" />
        </View>
      </SummaryBanner>
    </Touch>
  );
}

const styles = StyleSheet.create({ name: { marginBottom: -space.xs } });
