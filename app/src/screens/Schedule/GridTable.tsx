import { type Session } from '@studio/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chrome, layout, Touch, Txt } from '../../components/common';
import { useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { CHROME_FONT_SCALE, size, space, useLook, useTextRoom } from '../../theme';
import type { GridRow } from '../../utils/attendance-grid';
import { shownName } from '../../utils/clients';
import { formatDay, formatMonth } from '../../utils/format';
import { GridMark } from './GridMark';

/** The grid opens with this many sessions before the next one in view. */
const RECENT_SESSIONS = 4;

/** Room for a name on two lines, over its count. */
const ROW_HEIGHT = 60;

interface Props {
  sessions: readonly Session[];
  rows: readonly GridRow[];
}

/** Names stay put while the weeks scroll sideways, and dates while the clients scroll down. */
export function GridTable({ sessions, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { palette, wash } = useLook();
  const scale = Math.min(useTextRoom().scale, CHROME_FONT_SCALE);
  const dates = useRef<ScrollView>(null);
  const weeks = useRef<ScrollView>(null);
  const line = { height: ROW_HEIGHT * scale, borderBottomWidth: 1, borderColor: palette.border };
  const column = { width: size.target * scale };
  const names = [styles.names, { backgroundColor: palette.surface, borderColor: palette.border }];
  const past = sessions.filter(({ date }) => date < today).length;
  const tint = (index: number): { backgroundColor: string } | false =>
    sessions[index]?.date === today && { backgroundColor: wash.accent };
  const tally = ({ attended, marked }: Pick<GridRow, 'attended' | 'marked'>): string =>
    marked > 0 ? t('classes.grid.attended', { attended, marked }) : t('classes.grid.noMarks');

  return (
    <Chrome>
      <View style={[styles.across, styles.head, line]}>
        <View style={[names, styles.name]}>
          <Txt variant="label" tone="secondary">
            {t('classes.grid.client')}
          </Txt>
        </View>
        <ScrollView
          ref={dates}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          {sessions.map(({ id, date }, index) => (
            <Touch
              key={id}
              label={t('classes.grid.openRegister', { day: formatDay(date) })}
              onPress={() => navigation.navigate('Register', { sessionId: id })}
              style={[layout.centre, column, tint(index)]}
            >
              <Txt variant="strong" tone="accent">
                {Number(date.slice(8))}
              </Txt>
              <Txt variant="caption" tone="secondary">
                {formatMonth(date, 'short')}
              </Txt>
            </Touch>
          ))}
        </ScrollView>
      </View>
      <ScrollView contentContainerStyle={styles.across}>
        <View style={names}>
          {rows.map(({ client, ...counts }) => (
            <Touch
              key={client.id}
              label={`${shownName(client)}, ${tally(counts)}`}
              onPress={() => navigation.navigate('Client', { clientId: client.id })}
              style={[styles.name, line]}
            >
              <Txt variant="detail" numberOfLines={2}>
                {shownName(client)}
              </Txt>
              <Txt variant="caption" tone="muted">
                {tally(counts)}
              </Txt>
            </Touch>
          ))}
        </View>
        <ScrollView
          ref={weeks}
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            dates.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
          }
          onContentSizeChange={() =>
            weeks.current?.scrollTo({
              x: Math.max(0, past - RECENT_SESSIONS) * column.width,
              animated: false,
            })
          }
        >
          <View>
            {rows.map(({ client, cells }) => (
              <View key={client.id} style={[styles.across, line]}>
                {sessions.map(({ id, date }, index) => {
                  const cell = cells[index] ?? 'unbooked';
                  const state = t(`classes.grid.cell.${cell}`);
                  return (
                    <View
                      key={id}
                      accessible
                      role="img"
                      aria-label={`${shownName(client)}, ${formatDay(date)}, ${state}`}
                      style={[layout.centre, column, tint(index)]}
                    >
                      <GridMark cell={cell} />
                    </View>
                  );
                })}
              </View>
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </Chrome>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  head: { borderTopWidth: 1 },
  names: { width: '42%', maxWidth: 240, borderRightWidth: 1 },
  name: { justifyContent: 'center', paddingLeft: space.lg, paddingRight: space.xs },
});
