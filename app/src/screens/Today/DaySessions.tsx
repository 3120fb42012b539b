import type { Day, Session } from '@studio/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, Card, Glyph, GroupHeading, layout, Txt } from '../../components/common';
import { SessionRow } from '../../components/schedule/SessionRow';
import { useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { dayHeading, dotted } from '../../utils/format';

interface Props {
  day: Day;
  sessions: Session[];
  /** Draws only this many rows for now. */
  most?: number;
}

export const DaySessions = memo(function DaySessions({ day, sessions, most }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = dayHeading(day, useToday());
  const own = sessions.filter(({ date }) => date === day);

  if (own.length === 0) {
    return (
      <Card style={layout.centre}>
        <Glyph name="calendar" tone="accent" size={32} weight="duotone" />
        <Txt role="heading" variant="heading">
          {t('today.empty')}
        </Txt>
        <ActionButton
          compact
          glyph="add"
          label={t('today.addClass')}
          onPress={() => navigation.navigate('ClassEditor')}
        />
      </Card>
    );
  }
  const cancelled = own.filter(({ status }) => status === 'cancelled').length;
  const running = own.length - cancelled;
  const count = dotted(
    running > 0 && t('common.classes', { count: running }),
    cancelled > 0 && t('today.cancelled', { count: cancelled }),
  );
  return (
    <View role="group" aria-label={title} style={styles.day}>
      <GroupHeading title={title} count={count} />
      {own.slice(0, most).map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => navigation.navigate('Register', { sessionId: session.id })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ day: { gap: space.sm } });
