import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MovingView, space, useArrival } from '../../../theme';
import { listKeyboard, useScrolling } from '../layout/scrolling';
import type { Refresh } from '../layout/scrolling';

/** Only the first screenful fades in; rows reached by scrolling are simply there. */
const FIRST_SCREENFUL = 8;
/**
 * Two screens of rows either side of the one in view. Each mounted row slows a tap, but with one
 * screen a quick scroll in a browser can stop short of the last rows.
 */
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
        const arrives = index < FIRST_SCREENFUL && !still;
        return <Row item={item} index={index} renderRow={renderRow} arrives={arrives} />;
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

interface RowProps<Item> extends Pick<Props<Item>, 'renderRow'> {
  item: Item;
  index: number;
  arrives: boolean;
}

function DrawnRow<Item>({ item, index, renderRow, arrives }: RowProps<Item>): ReactElement {
  const Frame = arrives ? ArrivingRow : StillRow;
  return <Frame>{renderRow(item, index)}</Frame>;
}

/** The list asks for every mounted row again whenever scrolling brings in another. */
const Row = memo(DrawnRow) as typeof DrawnRow;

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
