import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MovingView, space, useArrival } from '../../../theme';
import { listKeyboard, useScrolling } from '../layout/scrolling';
import type { Refresh } from '../layout/scrolling';

/** Only the first screenful fades in; rows reached by scrolling are simply there. */
const FIRST_SCREENFUL = 10;
/** Two screens of rows either side of the one in view. Each mounted row slows a tap. */
const MOUNTED_SCREENS = 5;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows when there are none. */
  empty?: ReactElement;
  onRefresh?: Refresh;
  onEndReached?: () => void;
  /** No row fades in, as for results that change at every key. */
  still?: boolean;
}

export function RowList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  still,
}: Props<Item>): ReactElement {
  const scrolling = useScrolling(onRefresh);
  return (
    <FlatList
      {...scrolling}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const Row = index < FIRST_SCREENFUL && !still ? ArrivingRow : StillRow;
        return <Row>{renderRow(item, index)}</Row>;
      }}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      initialNumToRender={FIRST_SCREENFUL}
      windowSize={MOUNTED_SCREENS}
      {...listKeyboard}
    />
  );
}

function ArrivingRow({ children }: { children: ReactNode }): ReactElement {
  const arrival = useArrival(space.sm);
  return <MovingView style={[styles.row, arrival]}>{children}</MovingView>;
}

function StillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  block: { gap: space.md, paddingBottom: space.md },
});
