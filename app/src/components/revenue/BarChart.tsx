import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoney } from '../../data/sign-in';
import { corner, space, useLook } from '../../theme';
import { Card, layout, Txt } from '../common';
import type { Breakdown } from './wording';

/** Each bar has its name and amount in words, so the chart is also its own table. */
export function BarChart({ title, lines }: Breakdown): ReactElement {
  const money = useMoney();
  const { accent, wash } = useLook();
  const largest = Math.max(0, ...lines.map(({ total }) => Number(total))) || 1;
  return (
    <Card>
      <View role="list" aria-label={title} style={layout.stack}>
        {lines.map(({ label, total }, index) => (
          <View key={index} role="listitem" accessible style={styles.line}>
            <View style={[layout.wrap, styles.words]}>
              <Txt tone="secondary" style={layout.shrink}>
                {label}
              </Txt>
              <Txt variant="strong">{money(total)}</Txt>
            </View>
            <View style={[styles.bar, { backgroundColor: wash.accent }]}>
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor: accent.text,
                    width: `${(Math.max(0, Number(total)) / largest) * 100}%`,
                  },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  words: { justifyContent: 'space-between' },
  bar: { height: 10, borderRadius: corner.round },
});
