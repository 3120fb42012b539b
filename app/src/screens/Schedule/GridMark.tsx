import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph, layout, Txt } from '../../components/common';
import { space, useLook } from '../../theme';
import type { GridCell } from '../../utils/attendance-grid';

const KEYED = ['present', 'absent', 'away', 'unmarked', 'cancelled'] as const;

/** Each state has a shape of its own, so the grid reads without colour. */
export function GridMark({ cell }: { cell: GridCell }): ReactElement | null {
  const { palette, wash } = useLook();
  switch (cell) {
    case 'present':
      return (
        <View style={[layout.centre, styles.disc, { backgroundColor: wash.good }]}>
          <Glyph name="check" tone="good" size={16} weight="bold" />
        </View>
      );
    case 'absent':
      return <Glyph name="close" tone="danger" size={16} weight="bold" />;
    case 'away':
      return <Glyph name="calendarOff" tone="muted" size={16} />;
    case 'unmarked':
      return <View style={[styles.ring, { borderColor: palette.muted }]} />;
    case 'cancelled':
      return <View style={[styles.dash, { backgroundColor: palette.muted }]} />;
    case 'unbooked':
      return null;
  }
}

export function GridKey(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[layout.wrap, styles.key]}>
      {KEYED.map((cell) => (
        <View key={cell} style={styles.entry}>
          <GridMark cell={cell} />
          <Txt variant="caption" tone="secondary">
            {t(`classes.grid.cell.${cell}`)}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 28, height: 28, borderRadius: 14 },
  ring: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  dash: { width: 12, height: 2, borderRadius: 1 },
  key: { justifyContent: 'space-between' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
