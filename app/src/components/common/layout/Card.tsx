import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { corner, space, useLook } from '../../../theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: Props): ReactElement {
  const { palette } = useLook();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** Rows in one card, with a line between each. */
export function RowGroup({ style, children }: Props): ReactElement {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: corner.card, borderWidth: 1 },
  group: { gap: 0, paddingVertical: 0 },
});
