import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, useLook, useTextRoom } from '../../../theme';
import type { Ink, Tone } from '../../../theme';
import { AccentGradient } from '../art/AccentGradient';
import { Card } from './Card';
import { layout } from './layout';
import { spoken } from '../rows/RowText';
import { Touch } from '../buttons/Touch';
import { Txt } from './Txt';

interface Figure {
  label: string;
  value: string | number;
}

const BANNER_MARGINS = 2 * (space.lg + space.xl);
const FIGURE_DIGIT_WIDTH = 24;

/** Figures too long for the largest type, such as a year's takings, get the next size down. */
export function SummaryBanner({
  title,
  figures,
  children,
}: {
  title: string;
  figures: readonly Figure[];
  /** Between the title and the figures. */
  children?: ReactNode;
}): ReactElement {
  const { width, scale, cramped } = useTextRoom();
  const across = cramped ? 1 : figures.length;
  const room = (width * scale - BANNER_MARGINS) / across;
  const long = figures.some(({ value }) => String(value).length * FIGURE_DIGIT_WIDTH > room);
  return (
    <View style={styles.banner}>
      <AccentGradient radius={corner.banner} />
      <Txt tone="onAccent">{title}</Txt>
      {children}
      <View style={!cramped && styles.figures}>
        {figures.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={cramped ? styles.line : [styles.big, index > 0 && styles.bigAfter]}
          >
            <Txt variant={long ? 'title' : 'figure'} tone="onAccent">
              {value}
            </Txt>
            <Txt variant="label" tone="onAccent">
              {label}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

interface FigureStripProps {
  figures: readonly (Figure & { tone?: Ink })[];
  onPress?: () => void;
}

export function FigureStrip({ figures, onPress }: FigureStripProps): ReactElement {
  const { palette } = useLook();
  const { cramped } = useTextRoom();
  const strip = (
    <Card style={!cramped && styles.strip}>
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          style={
            cramped
              ? [styles.line, styles.spread]
              : [styles.small, index > 0 && styles.smallAfter, { borderColor: palette.border }]
          }
        >
          <Txt variant="detail" tone="secondary" centred>
            {label}
          </Txt>
          <Txt variant="heading" tone={tone} centred>
            {value}
          </Txt>
        </View>
      ))}
    </Card>
  );
  if (!onPress) return strip;
  return (
    <Touch
      label={spoken(...figures.map(({ label, value }) => `${label} ${value}`))}
      onPress={onPress}
    >
      {strip}
    </Touch>
  );
}

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function Meter({ label, share, tone = 'accent' }: MeterProps): ReactElement {
  const { ink, palette } = useLook();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.meter, { backgroundColor: palette.border }]}
    >
      <View style={[layout.fill, { width: `${percent}%`, backgroundColor: ink[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.xl },
  figures: { flexDirection: 'row', gap: space.lg },
  line: { ...layout.wrap, alignItems: 'baseline' },
  spread: { justifyContent: 'space-between' },
  big: { flex: 1 },
  bigAfter: { paddingLeft: space.lg, borderLeftWidth: 1, borderColor: 'rgba(255, 255, 255, 0.3)' },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
  },
  small: { flexGrow: 1, minWidth: '30%', gap: 2, paddingHorizontal: space.sm },
  smallAfter: { borderLeftWidth: 1 },
  meter: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
