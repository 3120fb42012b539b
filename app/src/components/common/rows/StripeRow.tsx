import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space, useLook, useTextRoom } from '../../../theme';
import type { Ink } from '../../../theme';
import { layout } from '../layout/layout';
import { Pill, PillRow } from './Pill';
import type { PillProps } from './Pill';
import { RowText, spoken } from './RowText';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

type StillPill = Omit<PillProps, 'onPress'>;

interface Props {
  title: string;
  detail?: string;
  /** A colour, usually `classColour(name)`. */
  stripe?: string;
  /** The status, on the right. */
  pill?: StillPill;
  /** Further facts, under the detail line. */
  pills?: readonly StillPill[];
  /** A figure on the right, such as an amount. */
  value?: string;
  valueTone?: Ink;
  onPress?: () => void;
  /** Makes the whole row a checkbox; show the state in `leading`. */
  checked?: boolean;
  leading?: ReactNode;
  /** Outside the row's own target, so it may hold buttons. */
  trailing?: ReactNode;
  /** `trailing` holds so much that on a small phone it goes under the row. */
  crowded?: boolean;
  /** The points that `leading` and `trailing` take. Rather than split a word, `trailing` goes under. */
  controlsWidth?: number;
  /** Under the row and outside its target, so it may hold buttons. */
  children?: ReactNode;
}

/** Below this width, counted in text sizes, a status pill would squeeze the title. */
const ROOMY_WIDTH = 350;
/** Likewise in text sizes: the page's and the card's margins, a pill, and a letter of the title. */
const MARGINS = 62;
const PILL_WIDTH = 130;
const LETTER_WIDTH = 10;

function longestWord(text: string): number {
  return Math.max(...text.split(/[\s-]/).map((word) => word.length + 1));
}

export function StripeRow(props: Props): ReactElement {
  const { title, detail, stripe, pill, pills = [], value, valueTone, onPress, checked } = props;
  const { palette, wash, ink } = useLook();
  const { width, cramped } = useTextRoom();
  const spare = width - MARGINS - longestWord(title) * LETTER_WIDTH;
  const pillBeside = pill !== undefined && width >= ROOMY_WIDTH && spare >= PILL_WIDTH;
  const squeezed = props.controlsWidth !== undefined && spare < props.controlsWidth;
  const stacked = cramped || squeezed || (props.crowded && width < ROOMY_WIDTH);
  const valueBelow = cramped || (Boolean(props.trailing) && width < ROOMY_WIDTH);
  const allPills = pill ? [pill, ...pills] : pills;
  const pillsBelow = pillBeside ? pills : allPills;
  const ground = checked
    ? { backgroundColor: wash.good, borderColor: ink.good }
    : { backgroundColor: palette.surface, borderColor: palette.border };

  const main = [layout.row, styles.main, stacked && styles.whole];
  const figure = value ? (
    <Txt variant="strong" tone={valueTone}>
      {value}
    </Txt>
  ) : null;

  const content = (
    <>
      {stripe ? <View style={[styles.stripe, { backgroundColor: stripe }]} /> : null}
      {props.leading}
      <RowText label={title} detail={detail}>
        {valueBelow && figure}
        {pillsBelow.length > 0 && (
          <View style={styles.pills}>
            <PillRow pills={pillsBelow} />
          </View>
        )}
      </RowText>
      {!valueBelow && (figure || pillBeside) && (
        <View style={styles.end}>
          {figure}
          {pillBeside && <Pill {...pill} />}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.card, ground]}>
      <View style={[styles.line, stacked && styles.wrapped]}>
        {onPress ? (
          <Touch
            role={checked === undefined ? 'button' : 'checkbox'}
            aria-checked={checked}
            label={spoken(title, detail, value, ...allPills.map(({ label }) => label))}
            onPress={onPress}
            style={main}
          >
            {content}
          </Touch>
        ) : (
          <View style={main}>{content}</View>
        )}
        {props.trailing ? (
          <View style={stacked ? styles.under : styles.trailing}>{props.trailing}</View>
        ) : null}
      </View>
      {props.children ? <View style={styles.below}>{props.children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.row, borderWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  whole: { flexBasis: '100%' },
  under: {
    ...layout.wrap,
    flexShrink: 1,
    justifyContent: 'flex-end',
    padding: space.sm,
    paddingTop: 0,
  },
  main: { flex: 1, minHeight: size.row, paddingHorizontal: 14, paddingVertical: space.md },
  stripe: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
  pills: { marginTop: space.xs },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '45%' },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '55%', paddingRight: space.sm },
  below: { gap: space.sm, paddingHorizontal: 14, paddingBottom: space.md },
});
