import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../../../theme';
import type { Ink } from '../../../theme';
import { Txt } from '../layout/Txt';

interface Props {
  label: string;
  detail?: string;
  tone?: Ink;
  children?: ReactNode;
}

/** The middle of a row: a label over an optional detail line. */
export function RowText({ label, detail, tone, children }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <Txt variant="strong" tone={tone}>
        {label}
      </Txt>
      {detail ? (
        <Txt variant="detail" tone="secondary">
          {detail}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

/** What a screen reader says for a row made of several texts. */
export function spoken(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingVertical: space.sm,
  },
});

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
