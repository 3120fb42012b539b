import { createContext, useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, RefreshControl, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { space, useLook } from '../../../theme';
import { layout } from './layout';

/** The room a screen's scrolling body leaves at its end, for whatever floats there. */
export const EndRoom = createContext<number>(space.lg);

/** iOS makes room for the keyboard under a list; on Android, dragging the list puts it away. */
export const listKeyboard = Platform.select<
  Pick<ScrollViewProps, 'automaticallyAdjustKeyboardInsets' | 'keyboardDismissMode'>
>({
  ios: { automaticallyAdjustKeyboardInsets: true },
  android: { keyboardDismissMode: 'on-drag' },
});

export type Refresh = () => Promise<unknown>;

/** The paddings, keyboard handling and pull to refresh that every scrolling body shares. */
export function useScrolling(
  onRefresh?: Refresh,
): Pick<ScrollViewProps, 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'> {
  const { accent, palette } = useLook();
  const paddingBottom = useContext(EndRoom);
  const [refreshing, setRefreshing] = useState(false);

  const pullControl = (refresh: Refresh): ReactElement<RefreshControl['props']> => (
    <RefreshControl
      refreshing={refreshing}
      tintColor={accent.text}
      colors={[accent.text]}
      progressBackgroundColor={palette.raised}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );

  return {
    contentContainerStyle: [layout.column, styles.content, { paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && pullControl(onRefresh),
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
});
